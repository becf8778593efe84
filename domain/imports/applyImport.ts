import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import type { ImportRow } from '../api/imports';
import type { ChangeSet, Instant } from '../records';
import { MAX_CARD_STAMPS } from '../schemas/fields';
import { MAX_NOTES_LENGTH } from '../schemas/member';
import { getExpiryInstant } from '../stampCards';
import { RecordDraft } from '../store/recordDraft';
import type { RecordReader } from '../store/recordReader';
import { requireMember, type Author, type WriteContext } from '../writes/context';
import { createStampCard } from '../writes/handlers/cardCreation';
import { setMember, updateMember } from '../writes/handlers/members';
import { addPayment } from '../writes/paymentLedger';
import { getOpeningRecordId, type OpeningCollection } from './people';
import type { PlannedPerson } from './plan';

const CARD_NAME = 'Imported card';

interface ImportContext {
  author: Author;
  now: Instant;
  timeZone: string;
  createId: () => string;
}

/** Fills details that the member lacks and never overwrites one. */
function addMissingDetails(context: WriteContext, memberId: string, row: ImportRow): void {
  const member = requireMember(context, memberId);
  const joinedNotes = `${member.notes}\n${row.notes}`.trim();
  const hasNewNotes = !member.notes.includes(row.notes) && joinedNotes.length <= MAX_NOTES_LENGTH;
  const email = member.email ?? row.email;
  const phone = member.phone ?? row.phone;
  if (hasNewNotes || email !== member.email || phone !== member.phone) {
    updateMember(context, memberId, {
      email,
      phone,
      notes: hasNewNotes ? joinedNotes : member.notes,
    });
  }
}

function splitIntoCards(stampCount: number): number[] {
  return range(0, stampCount, MAX_CARD_STAMPS).map((offset) =>
    Math.min(MAX_CARD_STAMPS, stampCount - offset),
  );
}

/** Creates members, legacy cards and dues. None of these is revenue. */
export function applyImport(
  records: RecordReader,
  people: readonly PlannedPerson[],
  { author, now, timeZone, createId }: ImportContext,
): ChangeSet {
  const context: WriteContext = {
    draft: new RecordDraft(records),
    author,
    writeId: createId(),
    at: now,
    now,
  };
  for (const { rows, member, addsCards, addsDebt } of people) {
    const memberId = member?.id ?? createId();
    const createRecordId = (collection: OpeningCollection) => {
      const openingId = getOpeningRecordId(collection, rows[0]);
      return context.draft.get(collection, openingId) ? createId() : openingId;
    };
    if (!member) {
      const { firstName, lastName, archived } = rows[0];
      const credit = sumBy(rows, (row) => row.credit ?? 0);
      setMember(context, memberId, { firstName, lastName, archived });
      // An opening credit has no settlement, which would count as money received today.
      if (credit) context.draft.patch('members', memberId, { dueBalance: -credit });
    }
    for (const row of rows) {
      addMissingDetails(context, memberId, row);
      for (const total of splitIntoCards(addsCards ? (row.stampsLeft ?? 0) : 0)) {
        const expiresAt = row.expiresOn && getExpiryInstant(row.expiresOn, timeZone);
        createStampCard(context, createRecordId('stampCards'), {
          memberId,
          legacy: true,
          name: CARD_NAME,
          total,
          remaining: total,
          expiresAt,
        });
      }
      if (addsDebt && row.owed) {
        addPayment(context, {
          id: createRecordId('payments'),
          memberId,
          kind: 'class',
          method: 'due',
          amount: row.owed,
        });
      }
    }
  }
  return context.draft.toChangeSet();
}
