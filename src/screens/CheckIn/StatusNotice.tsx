import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SessionStatus } from '../../../domain/records';
import { Notice } from '../../components/Notice';
import { space } from '../../theme/tokens';
import { useCheckIn } from './checkInContext';

export function StatusNotice({ status }: { status: SessionStatus }) {
  const { t } = useTranslation();
  const { canEdit, isEarlierDay } = useCheckIn();
  const isClosed = status === 'closed';
  const message = compact([
    status === 'cancelled' && t('checkIn.notice.cancelled'),
    isClosed && t(canEdit ? 'checkIn.notice.closedForOwner' : 'checkIn.notice.closedForAssistant'),
    canEdit && isEarlierDay && t('checkIn.notice.earlierDay'),
  ]).join(' ');
  if (message === '') return null;
  return (
    <Notice
      tone="neutral"
      icon={isClosed ? 'lock' : 'info'}
      message={message}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: space.md, marginHorizontal: space.md, paddingVertical: space.sm },
});
