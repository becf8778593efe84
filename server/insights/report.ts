import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import type {
  ClassFigures,
  InsightsReport,
  PeriodFigures,
  RangeTotals,
  TimeSlot,
} from '../../domain/api/insights';
import {
  getMoneyTotals,
  isRevenue,
  sumByKind,
  sumByMethod,
} from '../../domain/insights/moneyTotals';
import { getComparison, getTrendUnit, splitRange } from '../../domain/insights/periods';
import type { PaymentMethod } from '../../domain/records';
import {
  getStartOfDay,
  getWeekday,
  toInstant,
  toLocalDate,
  toWallTime,
  type DateRange,
} from '../../domain/time';
import type { StudioRead } from '../studios/readStudio';
import {
  sumAttendance,
  sumDebts,
  sumPayments,
  type AttendanceTotals,
  type ClassTotals,
  type PaymentTotals,
  type StartTotals,
} from './reportRepository';

interface PeriodTotals extends AttendanceTotals {
  range: DateRange;
  buckets: DateRange[];
  payments: PaymentTotals[];
}

/** An early check-in to a session after the last of `buckets` counts in that bucket. */
async function loadPeriod(
  read: StudioRead,
  range: DateRange,
  buckets: DateRange[],
): Promise<PeriodTotals> {
  const bucketStarts = buckets.map(({ from }) => getStartOfDay(from, read.studio.timeZone));
  const attendance = await sumAttendance(read, range, bucketStarts);
  const payments = await sumPayments(read, range, bucketStarts);
  return { range, buckets, payments, ...attendance };
}

function getAverageFill(classes: readonly ClassTotals[] = []): number {
  return classes.length === 0 ? 0 : sumBy(classes, 'attendance') / sumBy(classes, 'capacity');
}

function buildTrend({ buckets, starts, payments }: PeriodTotals): RangeTotals[] {
  const startsByBucket = groupBy(starts, 'bucketIndex');
  const paymentsByBucket = groupBy(payments, 'bucketIndex');
  return buckets.map((bucket, index) => ({
    ...bucket,
    attendance: sumBy(startsByBucket[index], 'attendance'),
    ...getMoneyTotals(paymentsByBucket[index] ?? []),
  }));
}

function buildPeriodFigures(period: PeriodTotals): PeriodFigures {
  const { range, classes, payments, memberCount } = period;
  const revenuePayments = payments.filter(isRevenue);
  const paymentsByMethod = groupBy(payments, 'method');
  const countCheckIns = (method: PaymentMethod) =>
    sumBy(paymentsByMethod[method], 'attendanceCount');
  return {
    ...range,
    attendance: sumBy(classes, 'attendance'),
    ...getMoneyTotals(payments),
    memberCount,
    sessionCount: sumBy(classes, 'sessionCount'),
    averageFill: getAverageFill(classes),
    revenueByMethod: sumByMethod(revenuePayments),
    revenueByKind: sumByKind(revenuePayments),
    countByMethod: {
      stamp: countCheckIns('stamp'),
      free: countCheckIns('free'),
      due: countCheckIns('due'),
    },
    trend: buildTrend(period),
  };
}

function listBusiestTimes(starts: readonly StartTotals[], timeZone: string): TimeSlot[] {
  const getCachedWeekday = memoize(getWeekday);
  const slots = new Map<string, TimeSlot>();
  for (const { epochMs, attendance } of starts) {
    const { date, time } = toWallTime(toInstant(epochMs), timeZone);
    const weekday = getCachedWeekday(date);
    const hour = Number(time.slice(0, 2));
    const key = `${weekday}/${hour}`;
    slots.set(key, { weekday, hour, attendance: attendance + (slots.get(key)?.attendance ?? 0) });
  }
  return orderBy([...slots.values()], ['attendance', 'weekday', 'hour'], ['desc']);
}

function compareClasses(current: ClassTotals[], previous: ClassTotals[]): ClassFigures[] {
  const previousByKey = groupBy(previous, 'key');
  const classes = current.map((totals) => {
    const { capacity, ...figures } = totals;
    return {
      ...figures,
      averageFill: getAverageFill([totals]),
      previousAverageFill: getAverageFill(previousByKey[totals.key]),
    };
  });
  return orderBy(classes, ['averageFill', 'title', 'key'], ['desc']);
}

export async function buildReport(read: StudioRead, range: DateRange): Promise<InsightsReport> {
  const { now } = read;
  const { timeZone } = read.studio;
  const comparison = getComparison(range, toLocalDate(now, timeZone));
  const trendUnit = getTrendUnit(comparison.elapsed);
  const current = await loadPeriod(read, range, splitRange(comparison.elapsed, trendUnit));
  const previous = await loadPeriod(
    read,
    comparison.previous,
    splitRange(comparison.previous, trendUnit),
  );
  return {
    computedAt: now,
    isRunning: comparison.isRunning,
    trendUnit,
    current: buildPeriodFigures(current),
    previous: buildPeriodFigures(previous),
    owed: await sumDebts(read),
    busiestTimes: listBusiestTimes(current.starts, timeZone),
    classes: compareClasses(current.classes, previous.classes),
  };
}
