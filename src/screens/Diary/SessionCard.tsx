import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { summarizeSession } from '../../../domain/diary';
import type { Instant, Session } from '../../../domain/records';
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
  /** False while the phone may hold only part of the roster, whose counts would be wrong. */
  hasRoster: boolean;
}

export const SessionCard = memo(function SessionCard({ session, now, hasRoster }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormat();
  const navigation = useNavigation();
  const { status, placesTaken, bookedCount, attendedCount } = useRecords((records) =>
    summarizeSession(records, session, now),
  );
  const isCancelled = status === 'cancelled';
  const hasCounts = hasRoster && !isCancelled;
  const counts = [
    attendedCount > 0 && t('diary.attended', { count: attendedCount }),
    bookedCount > 0 && t('diary.booked', { count: bookedCount }),
  ].filter(Boolean);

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
        {hasCounts && <Text variant="subheading">{`${placesTaken}/${session.capacity}`}</Text>}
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
        {hasCounts && counts.length > 0 && (
          <Text variant="caption" color="muted" align="right">
            {counts.join('\n')}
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
