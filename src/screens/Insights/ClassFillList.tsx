import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClassFigures } from '../../../domain/api/insights';
import { getChange, toPercent } from '../../../domain/insights/percentages';
import type { DateRange } from '../../../domain/time';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { LoadStatus } from '../../components/LoadStatus';
import { Fill, Row } from '../../components/Row';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { Text } from '../../components/Text';
import { joinDetails } from '../../hooks/useFormat';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { ChangePill } from './ChangePill';
import { EmptyHistory } from './EmptyHistory';
import { ReportNotices } from './ReportNotices';
import { useInsightsFormat } from './useInsightsFormat';
import { useReport } from './useReport';

function ClassFillCard({ figures }: { figures: ClassFigures }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, colour, sessionCount, attendance, averageFill, previousAverageFill } = figures;
  const percent = toPercent(averageFill);
  return (
    <Card testID="class-fill" edgeColor={colour} style={styles.stack}>
      <Row>
        <Fill>
          <Text variant="subheading">{title}</Text>
        </Fill>
        <Text variant="subheading">{t('insights.history.fill', { value: percent })}</Text>
      </Row>
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.raised }]}>
        <View
          style={[styles.bar, { width: `${Math.min(percent, 100)}%`, backgroundColor: colour }]}
        />
      </View>
      <Row>
        <Fill>
          <Text variant="caption">
            {joinDetails(
              t('insights.history.sessionCount', { count: sessionCount }),
              t('insights.history.checkInCount', { count: attendance }),
              previousAverageFill > 0 &&
                t('insights.history.previousFill', { value: toPercent(previousAverageFill) }),
            )}
          </Text>
        </Fill>
        <ChangePill change={getChange(averageFill, previousAverageFill)} plain />
      </Row>
    </Card>
  );
}

export function ClassFillList({ range }: { range: DateRange }) {
  const { formatComparison } = useInsightsFormat();
  const reportState = useReport(range);
  const { report, status, retry } = reportState;
  if (!report) return <LoadStatus status={status} retry={retry} />;
  return (
    <CardList
      data={report.classes}
      renderItem={({ item }) => <ClassFillCard figures={item} />}
      refreshControl={<SyncRefreshControl onSynced={retry} />}
      // The cards hold no control, so a keyboard needs the list itself to scroll it.
      tabIndex={0}
      ListHeaderComponent={
        <View style={styles.stack}>
          <ReportNotices {...reportState} />
          {report.classes.length > 0 && <Text variant="caption">{formatComparison(report)}</Text>}
        </View>
      }
      ListEmptyComponent={<EmptyHistory />}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  bar: { height: 6, borderRadius: radius.pill },
});
