import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getClosedReason } from '../../../domain/booking/availability';
import { listUnbookedRegulars } from '../../../domain/booking/sessionBookings';
import type { Instant, Session } from '../../../domain/records';
import { countPlacesTaken } from '../../../domain/sessions';
import { Button } from '../../components/Button';
import { GlowPanel } from '../../components/GlowPanel';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useStudio } from '../../hooks/useStudio';
import { useRecords } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { useBookMembers } from './useBookMembers';

interface Props {
  session: Session;
  now: Instant;
  canBook: boolean;
}

export function PlacesPanel({ session, now, canBook }: Props) {
  const { t } = useTranslation();
  const studio = useStudio();
  const bookMembers = useBookMembers(session);
  const { capacity } = session;
  const { taken, closedReason, regulars } = useRecords((records) => ({
    taken: countPlacesTaken(records, session.id),
    closedReason: getClosedReason(records, studio, session, now),
    regulars: listUnbookedRegulars(records, session),
  }));
  const availability = closedReason ?? (taken < capacity ? 'open' : 'class_full');

  return (
    <GlowPanel testID="booking-places" style={styles.panel}>
      <Row wrap style={styles.summary}>
        <View
          accessible
          role="group"
          aria-label={t('booking.session.placesLabel', { taken, capacity })}
        >
          <Text variant="caption">{t('booking.session.placesTaken')}</Text>
          <Text variant="figure" color={taken > capacity ? 'warning' : 'text'}>
            {taken}
            <Text variant="heading" color="secondary">{`/${capacity}`}</Text>
          </Text>
        </View>
        <Pill
          icon="booking"
          tone={availability === 'open' ? 'paid' : 'neutral'}
          label={t(`booking.session.availability.${availability}`)}
        />
      </Row>
      {canBook && regulars.length > 0 && (
        <Button
          variant="tonal"
          icon="members"
          label={t('booking.add.regulars', { count: regulars.length })}
          onPress={() => bookMembers(regulars)}
        />
      )}
    </GlowPanel>
  );
}

const styles = StyleSheet.create({
  panel: { marginBottom: space.xs },
  summary: { justifyContent: 'space-between' },
});
