import * as writes from '../../dev/writeBuilders';
import { addMilliseconds, DAY_MS } from '../../domain/time';

/** Cash: £8 class, £70 card sale, £8 old debt. Card: £8 class. All are taken at `at`. */
export function buildTakingsExample(at) {
  const members = ['Aisha', 'Ben', 'Chloé', 'Dan'].map((firstName) =>
    writes.buildMember({ firstName, lastName: null }),
  );
  const [aishaId, benId, chloeId, danId] = members.map(({ docId }) => docId);
  const owedSince = addMilliseconds(at, -90 * DAY_MS);
  const oldSession = writes.buildSession(owedSince);
  const session = writes.buildSession(at);
  return [
    ...members,
    oldSession,
    session,
    { ...writes.buildPaidCheckIn(oldSession.docId, danId, 'due', 800), at: owedSince },
    { ...writes.buildPaidCheckIn(session.docId, aishaId, 'cash', 800), at },
    { ...writes.buildPaidCheckIn(session.docId, benId, 'card', 800), at },
    { ...writes.buildCardSale(chloeId, { payment: { method: 'cash', amount: 7000 } }), at },
    { ...writes.buildSettlement(danId, 800, 'cash'), at },
  ];
}
