import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function sumMoney(payments, kinds, methods = ['cash', 'card']) {
  return sumBy(
    payments.filter(({ kind, method }) => kinds.includes(kind) && methods.includes(method)),
    'amount',
  );
}

/** Recounts the figures of Insights record by record. It shares no code with the product. */
export class InsightsRecount {
  constructor(records, timeZone, now) {
    Object.assign(this, { records, timeZone, now });
  }

  getDate(instant) {
    return new Date(instant).toLocaleDateString('sv', { timeZone: this.timeZone });
  }

  isWithin(instant, { from, to }) {
    const date = this.getDate(instant);
    return date >= from && date <= to;
  }

  listVisits(sessions) {
    return sessions.flatMap((session) =>
      this.records.attendances
        .filter(({ sessionId, attended }) => sessionId === session.id && attended)
        .map(({ memberId }) => ({ memberId, startsAt: session.startsAt })),
    );
  }

  listHeldSessions(range) {
    return this.records.sessions.filter(
      (session) =>
        this.isWithin(session.startsAt, range) &&
        session.status !== 'cancelled' &&
        (session.startsAt <= this.now || this.listVisits([session]).length > 0),
    );
  }

  listPayments(range) {
    return this.records.payments.filter(({ createdAt }) => this.isWithin(createdAt, range));
  }

  getFill(sessions) {
    return sessions.length > 0 ? this.listVisits(sessions).length / sumBy(sessions, 'capacity') : 0;
  }

  getTotals(range) {
    const payments = this.listPayments(range);
    return {
      attendance: this.listVisits(this.listHeldSessions(range)).length,
      revenue: sumMoney(payments, ['class', 'cardSale']),
      duesCollected: sumMoney(payments, ['settlement']),
      totalReceived: sumMoney(payments, ['class', 'cardSale', 'settlement']),
    };
  }

  getFigures(range) {
    const sessions = this.listHeldSessions(range);
    const payments = this.listPayments(range);
    const checkInPayments = payments.filter(({ attendanceId }) => attendanceId !== null);
    const { stamp = 0, free = 0, due = 0 } = countBy(checkInPayments, 'method');
    return {
      ...this.getTotals(range),
      memberCount: new Set(this.listVisits(sessions).map(({ memberId }) => memberId)).size,
      sessionCount: sessions.length,
      averageFill: this.getFill(sessions),
      revenueByMethod: {
        cash: sumMoney(payments, ['class', 'cardSale'], ['cash']),
        card: sumMoney(payments, ['class', 'cardSale'], ['card']),
      },
      revenueByKind: {
        class: sumMoney(payments, ['class']),
        cardSale: sumMoney(payments, ['cardSale']),
      },
      countByMethod: { stamp, free, due },
    };
  }

  getOwed() {
    const debts = Object.values(groupBy(this.records.payments, 'memberId'))
      .map(
        (payments) =>
          sumMoney(payments, ['class', 'cardSale'], ['due']) - sumMoney(payments, ['settlement']),
      )
      .filter((balance) => balance > 0);
    return { amount: sumBy(debts), memberCount: debts.length };
  }

  /** Returns attendance keyed by "<weekday>/<hour>". */
  countByTimeSlot(range) {
    const { timeZone } = this;
    return countBy(this.listVisits(this.listHeldSessions(range)), ({ startsAt }) => {
      const start = new Date(startsAt);
      const weekdayName = start.toLocaleDateString('en', { timeZone, weekday: 'short' });
      const hour = parseInt(start.toLocaleTimeString('sv', { timeZone }), 10);
      return `${WEEKDAY_NAMES.indexOf(weekdayName)}/${hour}`;
    });
  }

  getClassesByTitle(range, previousRange) {
    const previousByTitle = groupBy(this.listHeldSessions(previousRange), 'title');
    return mapValues(groupBy(this.listHeldSessions(range), 'title'), (sessions, title) => ({
      sessionCount: sessions.length,
      attendance: this.listVisits(sessions).length,
      averageFill: this.getFill(sessions),
      previousAverageFill: this.getFill(previousByTitle[title] ?? []),
    }));
  }

  listHistory(range) {
    const paymentsBySession = groupBy(this.records.payments, 'sessionId');
    return this.listHeldSessions(range).map((session) => ({
      id: session.id,
      startsAt: session.startsAt,
      capacity: session.capacity,
      attendance: this.listVisits([session]).length,
      takings: sumMoney(paymentsBySession[session.id] ?? [], ['class']),
    }));
  }
}
