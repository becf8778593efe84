import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { combineHistory, listHistoryEntries } from '../../../../domain/memberHistory';
import type { Payment } from '../../../../domain/records';
import { useQueryStatus } from '../../../api/useQueryStatus';
import { Button } from '../../../components/Button';
import { EmptyView } from '../../../components/EmptyView';
import { LoadStatus } from '../../../components/LoadStatus';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { useIsOnline, useRecords } from '../../../store/hooks';
import { ActionNotice } from '../ActionNotice';
import { useMemberHistoryInfiniteQuery, type HistoryRequest } from '../membersApi';
import { useRefetchOnSync } from '../useRefetchOnSync';
import { AttendanceRow } from './AttendanceRow';
import { PaymentRow } from './PaymentRow';
import { VoidPaymentSheet } from './VoidPaymentSheet';

/** Shows the cached and unsent entries at once, and adds the server's pages to them. */
export function MemberHistory({ memberId, kind }: HistoryRequest) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [selectedPayment, setSelectedPayment] = useState<Payment | null>(null);
  const cachedEntries = useRecords((records) => listHistoryEntries(records, memberId, kind));
  const query = useMemberHistoryInfiniteQuery({ memberId, kind });
  const { status, retry } = useQueryStatus(query);
  useRefetchOnSync(query, memberId);
  const entries = combineHistory(cachedEntries, query.currentData?.pages ?? []);
  const isComplete = status === 'ready' && !query.hasNextPage;

  function renderLoadControl() {
    const loadMore = status === 'ready' ? () => void query.fetchNextPage() : retry;
    if (!isOnline)
      return <Notice tone="neutral" icon="offline" message={t('members.history.offline')} />;
    if (status === 'loading') return <LoadStatus status={status} retry={retry} />;
    if (query.isError && !query.isFetching) {
      return (
        <ActionNotice
          icon="warning"
          message={t('members.history.failed')}
          action={{ label: t('common.retry'), onPress: loadMore }}
        />
      );
    }
    return (
      <Button
        variant="outline"
        label={t('common.showMore')}
        loading={query.isFetching}
        onPress={loadMore}
      />
    );
  }

  return (
    <>
      {entries.length > 0 && (
        <RowGroup>
          {entries.map((entry) =>
            entry.kind === 'payments' ? (
              <PaymentRow
                key={entry.id}
                payment={entry.payment}
                onSelectVoidable={setSelectedPayment}
              />
            ) : (
              <AttendanceRow
                key={entry.id}
                sessionId={entry.id}
                title={entry.title}
                startsAt={entry.at}
                payment={entry.payment}
              />
            ),
          )}
        </RowGroup>
      )}
      {isComplete && entries.length === 0 && (
        <EmptyView
          icon={kind === 'payments' ? 'receipt' : 'calendarCheck'}
          title={t(`members.history.empty.${kind}.title`)}
          message={t(`members.history.empty.${kind}.message`)}
        />
      )}
      {!isComplete && renderLoadControl()}
      {selectedPayment && (
        <VoidPaymentSheet payment={selectedPayment} onClose={() => setSelectedPayment(null)} />
      )}
    </>
  );
}
