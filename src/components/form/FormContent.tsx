import type { PropsWithChildren } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '../../theme/tokens';
import { ACTION_BAR_HEIGHT } from '../ActionBar';
import { useScrollProps } from '../useScrollProps';

/** Scrolls the focused field and its error clear of the keyboard and the action bar above it. */
export function FormContent({ children }: PropsWithChildren) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ACTION_BAR_HEIGHT + 2 * space.xxl}
      {...useScrollProps(space.md)}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
