import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { combineHistory, listHistoryEntries } from '../../../../domain/memberHistory';
import type { Payment } from '../../../../domain/records';
import { EmptyView } from '../../../components/EmptyView';
import { RowGroup } from '../../../components/RowGroup';
import { useRecords } from '../../../store/hooks';
import { PagingFooter } from '../../../components/PagingFooter';
import { usePaging } from '../../../api/usePaging';
import { useMemberHistoryInfiniteQuery, type HistoryRequest } from '../membersApi';
import { useRefetchOnMemberChange } from '../useRefetchOnMemberChange';
import { AttendanceRow } from './AttendanceRow';
import { PaymentRow } from './PaymentRow';
import { VoidPaymentSheet } from './VoidPaymentSheet';

/** Shows the cached and unsent entries at once, and adds the server's pages to them. */
export function MemberHistory({ memberId, kind }: HistoryRequest) {
  const { t } = useTranslation();
  const [selectedPayment, setSelectedPayment] = useState<Payment | null>(null);
  const cachedEntries = useRecords((records) => listHistoryEntries(records, memberId, kind));
  const query = useMemberHistoryInfiniteQuery({ memberId, kind });
  const paging = usePaging(query);
  useRefetchOnMemberChange(query, memberId);
  const entries = combineHistory(cachedEntries, query.currentData?.pages ?? []);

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
      {paging.status === 'ready' && entries.length === 0 && (
        <EmptyView
          icon={kind === 'payments' ? 'receipt' : 'calendarCheck'}
          title={t(`members.history.empty.${kind}.title`)}
          message={t(`members.history.empty.${kind}.message`)}
        />
      )}
      <PagingFooter {...paging} />
      {selectedPayment && (
        <VoidPaymentSheet payment={selectedPayment} onClose={() => setSelectedPayment(null)} />
      )}
    </>
  );
}
