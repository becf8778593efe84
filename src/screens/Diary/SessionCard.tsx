import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countRoster, type RosterCounts } from '../../../domain/diary';
import type { Instant, Session } from '../../../domain/records';
import { getSessionStatus, listRegulars } from '../../../domain/sessions';
import { Card } from '../../components/Card';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../store/hooks';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { SessionStatusPill } from './SessionStatusPill';

interface Props {
  session: Session;
  now: Instant;
  /** Whether the session is in the cached window, where the phone holds its whole roster. */
  isCached: boolean;
  /** The counts of a session outside that window, once they have loaded. */
  serverCounts?: RosterCounts;
}

export const SessionCard = memo(function SessionCard({
  session,
  now,
  isCached,
  serverCounts,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormat();
  const navigation = useNavigation();
  const status = useRecords((records) => getSessionStatus(records, session, now));
  const counts = useRecords((records) =>
    isCached ? countRoster(records, session.id) : serverCounts,
  );
  // Regulars hold no place, so a class that expects them would otherwise look empty.
  const isAwaitingPeople = counts?.placesTaken === 0 && status !== 'closed';
  const regularCount = useRecords((records) =>
    isAwaitingPeople ? listRegulars(records, session.templateId).length : 0,
  );
  const isCancelled = status === 'cancelled';
  const hasCounts = counts !== undefined && !isCancelled;

  return (
    <Card
      testID="session-card"
      edgeColor={isCancelled ? colors.border : session.colour}
      onPress={() => navigation.navigate('CheckIn', { sessionId: session.id })}
      style={styles.card}
    >
      <Row align="flex-start">
        <Fill>
          <Text
            variant="subheading"
            color={isCancelled ? 'muted' : 'text'}
            style={isCancelled && styles.cancelledTitle}
          >
            {session.title}
          </Text>
        </Fill>
        <SessionStatusPill status={status} />
        {hasCounts && (
          <Text variant="subheading">{`${counts.placesTaken}/${session.capacity}`}</Text>
        )}
      </Row>
      <Row align="flex-start" gap="md">
        <Fill>
          <Text variant="caption">
            {joinDetails(
              formatTime(session.startsAt),
              t('diary.minutes', { count: session.durationMin }),
              session.location,
              session.published && !isCancelled && t('diary.published'),
            )}
          </Text>
        </Fill>
        {hasCounts && (
          <Text variant="caption" color="muted" align="right">
            {compact([
              counts.attendedCount > 0 && t('diary.attended', { count: counts.attendedCount }),
              counts.bookedCount > 0 && t('diary.booked', { count: counts.bookedCount }),
              regularCount > 0 && t('templates.regulars.count', { count: regularCount }),
            ]).join('\n')}
          </Text>
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs },
  cancelledTitle: { textDecorationLine: 'line-through' },
});
