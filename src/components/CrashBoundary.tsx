import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../theme/ThemeProvider';
import { Button } from './Button';
import { EmptyView } from './EmptyView';
import { Fill } from './Row';

export function CrashView({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Fill style={{ backgroundColor: colors.ground }}>
      <EmptyView icon="warning" title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button label={t('common.crash.action')} onPress={onRestart} />
      </EmptyView>
    </Fill>
  );
}

/** Catches render errors. The store is outside the boundary, so the queue is unaffected. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashView onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
