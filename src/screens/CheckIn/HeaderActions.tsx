import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Session, SessionStatus } from '../../../domain/records';
import { MenuButton } from '../../components/MenuButton';
import { Pill } from '../../components/Pill';
import { useIsOwner } from '../../store/hooks';
import type { Tone } from '../../theme/colors';
import { space } from '../../theme/tokens';

const STATUS_TONES: Record<SessionStatus, Tone> = {
  scheduled: 'neutral',
  live: 'accent',
  closed: 'neutral',
  cancelled: 'due',
};

interface Props {
  session: Session;
  status: SessionStatus;
  onShowSummary: () => void;
}

export function HeaderActions({ session, status, onShowSummary }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const params = { sessionId: session.id };
  return (
    <>
      <Pill
        label={t(`checkIn.status.${status}`)}
        tone={STATUS_TONES[status]}
        style={!isOwner && styles.lastAction}
      />
      {isOwner && (
        <MenuButton
          title={session.title}
          items={[
            status === 'closed' && {
              icon: 'receipt',
              title: t('checkIn.menu.summary'),
              onPress: onShowSummary,
            },
            {
              icon: 'calendarCheck',
              title: t('checkIn.menu.bookings'),
              onPress: () => navigation.navigate('SessionBookings', params),
            },
            {
              icon: 'edit',
              title: t('checkIn.menu.edit'),
              subtitle: t(
                status === 'cancelled' ? 'checkIn.menu.restore' : 'checkIn.menu.editHint',
              ),
              onPress: () => navigation.navigate('SessionEditor', params),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lastAction: { marginRight: space.md },
});
