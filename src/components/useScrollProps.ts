import type { ScrollViewProps } from 'react-native';
import { ADD_BUTTON_SIZE, space } from '../theme/tokens';
import { useBottomInset } from './useBottomInset';

/** Pads scrolling content so that it clears the tab bar, the add button and the home indicator. */
export function useScrollProps(gap: number, hasAddButton = false) {
  const paddingBottom =
    useBottomInset() + space.lg + (hasAddButton ? ADD_BUTTON_SIZE + space.lg : 0);
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { flexGrow: 1, padding: space.lg, paddingBottom, gap },
  } satisfies ScrollViewProps;
}
