import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findCurrentOrNextSession } from '../../../domain/diary';
import type { Instant } from '../../../domain/records';
import { countPlacesTaken, getSessionStatus } from '../../../domain/sessions';
import { Button } from '../../components/Button';
import { GlowPanel } from '../../components/GlowPanel';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { SessionStatusPill } from './SessionStatusPill';

/** The Diary's top card, which opens the current or next session in one tap. */
export function NextSessionPanel({ now }: { now: Instant }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const navigation = useNavigation();
  const session = useRecords((records) => findCurrentOrNextSession(records, now));
  const summary = useRecords(
    (records) =>
      session && {
        status: getSessionStatus(records, session, now),
        placesTaken: countPlacesTaken(records, session.id),
      },
  );
  if (!session || !summary) return null;

  const timing =
    session.startsAt <= now
      ? t('diary.onNow')
      : joinDetails(t('diary.upNext'), formatDateTime(session.startsAt));
  return (
    <GlowPanel testID="next-session">
      <View style={styles.summary}>
        <Row>
          <Fill>
            <Text variant="caption" numberOfLines={2}>
              {joinDetails(timing, session.location)}
            </Text>
          </Fill>
          <SessionStatusPill status={summary.status} />
        </Row>
        <Row gap="md">
          <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.title}>
            {session.title}
          </Text>
          <Text variant="figure" maxFontSizeMultiplier={1.4}>
            {summary.placesTaken}
            <Text variant="subheading" color="secondary">{`/${session.capacity}`}</Text>
          </Text>
        </Row>
      </View>
      <Button
        icon="checkCircle"
        label={t('diary.checkIn')}
        onPress={() => navigation.navigate('CheckIn', { sessionId: session.id })}
      />
    </GlowPanel>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs },
  title: { flex: 1, fontSize: 21, lineHeight: 28 },
});
