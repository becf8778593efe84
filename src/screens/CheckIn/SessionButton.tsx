import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SessionStatus } from '../../../domain/records';
import { Button } from '../../components/Button';
import { useCheckIn } from './checkInContext';
import { useCloseSession } from './useCloseSession';

interface Props {
  status: SessionStatus;
  onShowSummary: () => void;
}

/** The footer's action for the session's status. */
export function SessionButton({ status, onShowSummary }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, isOwner } = useCheckIn();
  const closeSession = useCloseSession(session, onShowSummary);

  if (status === 'live') {
    return <Button fill label={t('checkIn.close.action')} onPress={() => void closeSession()} />;
  }
  if (status === 'closed') {
    return (
      <Button
        fill
        variant="tonal"
        icon="receipt"
        label={t('checkIn.footer.summary')}
        onPress={onShowSummary}
      />
    );
  }
  if (!isOwner) return null;
  return (
    <Button
      fill
      variant="outline"
      label={t(status === 'cancelled' ? 'checkIn.menu.restore' : 'checkIn.menu.edit')}
      onPress={() => navigation.navigate('SessionEditor', { sessionId: session.id })}
    />
  );
}
