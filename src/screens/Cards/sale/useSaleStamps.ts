import { useState } from 'react';
import {
  getClassStampOffer,
  listUnpaidClasses,
  type CardOffer,
} from '../../../../domain/cards/sales';
import { getSaleExpiry } from '../../../../domain/stampCards';
import { useNow } from '../../../hooks/useNow';
import { useStudio } from '../../../hooks/useStudio';
import { useRecords } from '../../../store/hooks';

export type SaleStamps = ReturnType<typeof useSaleStamps>;

/** Holds which classes the card being sold pays for: the current one and earlier unpaid ones. */
export function useSaleStamps(offer: CardOffer, memberId: string, sessionId: string | undefined) {
  const expiresAt = getSaleExpiry(useNow(), offer.validDays, useStudio().timeZone);
  const classOffer = useRecords((records) =>
    sessionId ? getClassStampOffer(records, sessionId, memberId, expiresAt) : null,
  );
  const seenPaymentId = classOffer?.payment?.id ?? null;
  // The choice applies to the payment that was shown. If a sync changes it, the default returns.
  const [choice, setChoice] = useState<{ seenPaymentId: string | null; isStamped: boolean }>();
  const isClassStamped =
    classOffer !== null &&
    (choice?.seenPaymentId === seenPaymentId ? choice.isStamped : classOffer.isDefault);

  const [areUnpaidCovered, setAreUnpaidCovered] = useState(false);
  const unpaidClasses = useRecords((records) => listUnpaidClasses(records, memberId))
    .filter((due) => due.sessionId !== sessionId)
    .slice(0, isClassStamped ? offer.stamps - 1 : offer.stamps);

  return {
    classOffer,
    isClassStamped,
    toggleClass: () => setChoice({ seenPaymentId, isStamped: !isClassStamped }),
    unpaidClasses,
    areUnpaidCovered,
    toggleUnpaid: () => setAreUnpaidCovered(!areUnpaidCovered),
    /** The fields that these choices add to the sale's payload. */
    saleFields: {
      ...(isClassStamped && { stampSessionId: sessionId, seenPaymentId }),
      coverPaymentIds: areUnpaidCovered ? unpaidClasses.map((due) => due.id) : [],
    },
  };
}
