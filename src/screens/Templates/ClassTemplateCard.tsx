import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ClassTemplate, Instant } from '../../../domain/records';
import { getScheduleEnd } from '../../../domain/schedule/templateSchedule';
import { listRegulars } from '../../../domain/sessions';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { useStudio } from '../../hooks/useStudio';
import { useRecords } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { describeTemplate } from './describeTemplate';

interface Props {
  template: ClassTemplate;
  now: Instant;
}

/** Shows how far the class is scheduled, and warns when a weekly class is about to end. */
function ScheduleEndPill({ template: { scheduledUntil, weekday }, now }: Props) {
  const { t } = useTranslation();
  const { timeZone } = useStudio();
  const { formatDate, toDate } = useFormat();
  if (scheduledUntil === null) return <Pill tone="neutral" label={t('templates.end.none')} />;
  const end = getScheduleEnd(scheduledUntil, now, timeZone);
  const date = formatDate(toDate(scheduledUntil));
  if (end === 'later' || weekday === null)
    return <Pill label={t('templates.end.later', { date })} />;
  return <Pill tone="warning" label={t(`templates.end.${end}`, { date })} />;
}

export const ClassTemplateCard = memo(function ClassTemplateCard({ template, now }: Props) {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormat();
  const navigation = useNavigation();
  const { id: templateId, title } = template;
  const regularCount = useRecords((records) => listRegulars(records, templateId).length);
  const action = t(template.scheduledUntil === null ? 'templates.schedule' : 'templates.extend');

  return (
    <Card testID="class-template-card" edgeColor={template.colour} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('ClassTemplateEditor', { templateId })}
        style={styles.summary}
      >
        <Fill>
          <Text variant="subheading">{title}</Text>
          <Text variant="caption">{describeTemplate(template, t)}</Text>
        </Fill>
        <Text variant="heading">{formatShortMoney(template.price)}</Text>
      </Touchable>
      <Row>
        <Row wrap style={styles.facts}>
          <ScheduleEndPill template={template} now={now} />
          {regularCount > 0 && (
            <Text variant="caption" color="muted">
              {t('templates.regulars.count', { count: regularCount })}
            </Text>
          )}
        </Row>
        <Button
          variant="text"
          label={action}
          aria-label={t('templates.actionOn', { action, title })}
          onPress={() => navigation.navigate('ScheduleTemplate', { templateId })}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: space.xs, paddingRight: space.sm },
  summary: {
    paddingTop: space.md,
    paddingRight: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  facts: { flex: 1, paddingVertical: space.sm },
});
