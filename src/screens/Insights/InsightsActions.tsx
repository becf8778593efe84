import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { DateRange } from '../../../domain/time';
import { HelpButton } from '../../components/HelpButton';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { useExport } from '../Transfer/useExport';

const HELP_TOPICS = {
  revenue: 'cash',
  stamps: 'stamp',
  fill: 'members',
  comparison: 'trendUp',
  export: 'share',
} as const;

export const InsightsActions = memo(function InsightsActions({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { isExporting, shareExport } = useExport();
  return (
    <>
      <IconButton
        icon="cash"
        label={t('insights.takings.today')}
        onPress={() => navigation.navigate('Takings', {})}
      />
      {isExporting ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accentText}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon="share"
          label={t('insights.exportPayments')}
          onPress={() => shareExport({ kind: 'payments', range })}
        />
      )}
      <HelpButton
        title={t('insights.help.title')}
        topics={HELP_TOPICS}
        texts={t('insights.help', { returnObjects: true })}
      />
    </>
  );
});

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE },
});
