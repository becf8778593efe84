import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Session, SessionStatus } from '../../../domain/records';
import { MenuButton } from '../../components/MenuButton';
import { useIsOwner } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { SessionStatusPill } from '../Diary/SessionStatusPill';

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
      <View style={[styles.status, !isOwner && styles.lastAction]}>
        <SessionStatusPill status={status} />
      </View>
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
  // The first check-in adds the "Live" pill, which must not rewrap the title and move the rows.
  status: { minWidth: 56, alignItems: 'flex-end' },
  lastAction: { marginRight: space.md },
});
