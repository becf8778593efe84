import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { expect, test } from 'vitest';
import { RecordDraft } from '../../domain/store/recordDraft';
import { RecordStore } from '../../domain/store/recordStore';

const MEMBER_IDS = ['a', 'b', 'c'];

/** A null `memberId` deletes the payment. The batches are large enough to compact a LayeredMap. */
const editBatches = fc.array(
  fc.array(
    fc.record({ id: fc.nat(400).map(String), memberId: fc.constantFrom(...MEMBER_IDS, null) }),
    { maxLength: 150, size: 'max' },
  ),
  { minLength: 4, maxLength: 8 },
);

function expectContents(reader, paymentsById) {
  const payments = sortBy(
    [...paymentsById.values()].filter(({ memberId }) => memberId),
    'id',
  );
  expect(sortBy(reader.list('payments'), 'id')).toEqual(payments);
  for (const memberId of MEMBER_IDS) {
    expect(sortBy(reader.listBy('paymentsByMember', memberId), 'id')).toEqual(
      payments.filter((payment) => payment.memberId === memberId),
    );
  }
}

test('a draft and every version of a store agree with a plain map', () => {
  fc.assert(
    fc.property(editBatches, (batches) => {
      const versions = [{ store: RecordStore.create(), expected: new Map() }];
      for (const edits of batches) {
        const previous = versions.at(-1);
        const draft = new RecordDraft(previous.store);
        const expected = new Map(previous.expected);
        expectContents(draft, expected);
        for (const payment of edits) {
          if (payment.memberId) draft.put('payments', payment);
          else draft.delete('payments', payment.id);
          expected.set(payment.id, payment);
        }
        expectContents(draft, expected);
        versions.push({ store: previous.store.applyChanges(draft.toChangeSet()), expected });
      }
      for (const { store, expected } of versions) expectContents(store, expected);
    }),
    { numRuns: 20 },
  );
});

test('an index group that a change does not touch keeps its identity', () => {
  const store = RecordStore.create({ payments: [{ id: '1', memberId: 'a' }] });
  const group = store.listBy('paymentsByMember', 'a');
  const changed = store.applyChanges({
    changes: { payments: [{ id: '2', memberId: 'b' }] },
    deleted: {},
  });
  expect(changed.listBy('paymentsByMember', 'a')).toBe(group);
});
