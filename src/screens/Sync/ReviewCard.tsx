import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getFullName } from '../../../domain/members';
import type { Review, ReviewKind } from '../../../domain/records';
import { canRestoreReview } from '../../../domain/reviews';
import type { IconName } from '../../components/Icon';
import { joinDetails, useFormat } from '../../hooks/useFormat';
import { useStaffName } from '../../hooks/useStaffName';
import { useStudio } from '../../hooks/useStudio';
import { describeError } from '../../i18n/describeError';
import { useRecords } from '../../store/hooks';
import { AttentionCard } from './AttentionCard';
import { describePayment } from './describeEntry';
import { PaymentRow } from './PaymentRow';
import { ReviewActions } from './ReviewActions';

const KIND_ICONS: Record<ReviewKind, IconName> = {
  paymentReplaced: 'devices',
  paymentRefused: 'warning',
  settledDueChanged: 'settle',
  stampUnavailable: 'stamp',
  sessionRestored: 'calendarCheck',
  mergeOverlap: 'merge',
};

const ENTRY_TITLE_KEYS: Partial<Record<ReviewKind, 'due' | 'overlap'>> = {
  settledDueChanged: 'due',
  mergeOverlap: 'overlap',
};

export function ReviewCard({ review }: { review: Review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useStudio();
  const { formatDateTime } = useFormat();
  const getStaffName = useStaffName();
  const { kind, memberId, sessionId, sessionStartsAt, payment, replacement, refusalCode } = review;
  const member = useRecords((records) => records.get('members', memberId));
  const canRestore = useRecords((records) => canRestoreReview(records, review));

  const name = member ? getFullName(member) : t('sync.review.deletedMember');
  const replacementKey = kind === 'mergeOverlap' ? 'kept' : 'replacement';
  const describeOrigin = ({ createdBy, createdAt }: Pick<Review, 'createdBy' | 'createdAt'>) =>
    joinDetails(formatDateTime(createdAt), getStaffName(createdBy));
  // The general text for this code addresses an assistant.
  const describeRefusal = (code: string) =>
    code === 'session_closed' ? t('sync.review.afterClosing') : describeError({ code });

  function getOpenAction() {
    const concernsProfile = kind === 'settledDueChanged' || kind === 'mergeOverlap';
    if (sessionId && !concernsProfile) return () => navigation.navigate('CheckIn', { sessionId });
    return memberId ? () => navigation.navigate('MemberProfile', { memberId }) : undefined;
  }

  return (
    <AttentionCard
      icon={KIND_ICONS[kind]}
      title={t(`sync.review.${kind}.title`, { name })}
      subject={joinDetails(review.title, sessionStartsAt && formatDateTime(sessionStartsAt))}
      explanation={[
        refusalCode && describeRefusal(refusalCode),
        t(`sync.review.${kind}.message`, { name }),
        kind === 'mergeOverlap' && payment && t(`sync.review.surplus.${payment.method}`),
        kind === 'paymentReplaced' &&
          canRestore &&
          payment &&
          t('sync.review.choice', { payment: describePayment(payment, currency) }),
      ]}
      actions={<ReviewActions review={review} canRestore={canRestore} />}
      onOpen={getOpenAction()}
    >
      {payment && (
        <PaymentRow
          title={t(`sync.review.entry.${ENTRY_TITLE_KEYS[kind] ?? 'removed'}`)}
          subtitle={describeOrigin(payment)}
          payment={payment}
          currency={currency}
        />
      )}
      {kind !== 'paymentRefused' && kind !== 'sessionRestored' && (
        <PaymentRow
          isCounted
          title={t(replacement ? `sync.review.entry.${replacementKey}` : 'sync.review.noPayment')}
          subtitle={describeOrigin(replacement ?? review)}
          payment={replacement}
          currency={currency}
        />
      )}
    </AttentionCard>
  );
}
