/**
 * A member has lapsed after `absenceWeeks` without a visit, if within `historyMonths` they made
 * `minVisitCount` visits, or made one and are assigned to a class.
 */
export const LAPSE_RULE = { absenceWeeks: 3, historyMonths: 6, minVisitCount: 3 };
