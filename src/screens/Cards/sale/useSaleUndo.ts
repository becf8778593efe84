import { useTranslation } from 'react-i18next';
import { getRosterEntry, type RosterEntry } from '../../../../domain/checkIn/roster';
import { buildUndoWrite } from '../../../../domain/checkIn/undo';
import { useSubmitWrite } from '../../../hooks/useSubmitWrite';
import { useWriteSnackbar } from '../../../hooks/useWriteSnackbar';
import { useGetRecords } from '../../../store/hooks';

interface Sale {
  cardId: string;
  memberId: string;
  /** The session that the sale stamps. */
  stampSessionId?: string;
}

/** Returns a function that creates a sale's undo action. Call it before the sale is submitted. */
export function useSaleUndo(): (sale: Sale) => () => void {
  const { t } = useTranslation();
  const getRecords = useGetRecords();
  const submitWrite = useSubmitWrite();
  const showSnackbar = useWriteSnackbar();

  function getStampedEntry({ memberId, stampSessionId }: Sale): RosterEntry | undefined {
    const records = getRecords();
    const session = records.get('sessions', stampSessionId ?? null);
    return session && getRosterEntry(records, session, memberId);
  }

  function undoSale(sale: Sale, before: RosterEntry | undefined): void {
    const after = getStampedEntry(sale);
    // A card cannot be voided while a class holds one of its stamps.
    if (before && after?.payment?.method === 'stamp') {
      const action = { before, after, isNewMember: false };
      if (!submitWrite(buildUndoWrite(getRecords(), action, false))) return;
    }
    if (submitWrite({ type: 'stampCards.update', docId: sale.cardId, payload: { voided: true } })) {
      showSnackbar({ message: t('cards.sell.undone') });
    }
  }

  return (sale) => {
    const before = getStampedEntry(sale);
    return () => undoSale(sale, before);
  };
}
