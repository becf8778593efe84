import type { PropsWithChildren, ReactNode } from 'react';
import { useTheme } from '../theme/ThemeProvider';
import { ActionBar } from './ActionBar';
import { Fill } from './Row';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SyncBanner } from './SyncBanner';

interface Props extends PropsWithChildren, ScreenHeaderProps {
  /** The content of the pinned action bar. */
  footer?: ReactNode;
}

/** The frame of every screen inside a studio. */
export function Screen({ children, footer, ...headerProps }: Props) {
  const { colors } = useTheme();
  return (
    <Fill style={{ backgroundColor: colors.ground }}>
      <ScreenHeader {...headerProps} />
      <SyncBanner />
      <Fill>{children}</Fill>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </Fill>
  );
}
