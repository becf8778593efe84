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

const HELP_TOPICS = [
  { name: 'revenue', icon: 'cash' },
  { name: 'stamps', icon: 'stamp' },
  { name: 'fill', icon: 'members' },
  { name: 'comparison', icon: 'trendUp' },
  { name: 'export', icon: 'share' },
] as const;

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
        tips={HELP_TOPICS.map(({ name, icon }) => ({
          icon,
          title: t(`insights.help.${name}.title`),
          text: t(`insights.help.${name}.text`),
        }))}
      />
    </>
  );
});

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE },
});
