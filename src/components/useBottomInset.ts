import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, TAB_BAR_HEIGHT } from '../theme/tokens';

/** True inside a screen that the floating tab bar overlaps. */
export const HasTabBarContext = createContext(false);

/** Returns the distance from the screen's bottom edge to the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, space.md);
}

/** Returns the height at the screen's bottom that the tab bar or home indicator covers. */
export function useBottomInset(): number {
  const hasTabBar = useContext(HasTabBarContext);
  const tabBarOffset = useTabBarOffset();
  const insets = useSafeAreaInsets();
  return hasTabBar ? tabBarOffset + TAB_BAR_HEIGHT : insets.bottom;
}
