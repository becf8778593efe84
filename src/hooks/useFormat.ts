import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney, formatShortMoney } from '../../domain/money';
import type { Instant, LocalDate, Money } from '../../domain/records';
import {
  countDaysBetween,
  formatLocalDate,
  toInstant,
  toLocalDate,
  toWallTime,
} from '../../domain/time';
import { useStudio } from './useStudio';

const RELATIVE_DAY_KEYS = new Map([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
] as [number, `common.${'yesterday' | 'today' | 'tomorrow'}`][]);

function createFormatters(currency: string, timeZone: string, t: TFunction) {
  const toDate = (instant: Instant) => toLocalDate(instant, timeZone);
  const getToday = () => toDate(toInstant(Date.now()));
  const formatTime = (instant: Instant) => toWallTime(instant, timeZone).time;

  const formatDate = (date: LocalDate, pattern = 'D MMM') => {
    const isThisYear = date.slice(0, 4) === getToday().slice(0, 4);
    return formatLocalDate(date, isThisYear ? pattern : `${pattern} YYYY`);
  };
  const formatDay = (date: LocalDate) => {
    const key = RELATIVE_DAY_KEYS.get(countDaysBetween(getToday(), date));
    return key ? t(key) : formatDate(date, 'ddd D MMM');
  };

  return {
    /** The studio's calendar date of an instant. */
    toDate,
    /** "18:00" */
    formatTime,
    /** "2 Dec", with the year if it is not the current one. */
    formatDate,
    /** "Today", "Tomorrow", "Yesterday" or "Thu 14 Jan". */
    formatDay,
    /** "Today 18:00" */
    formatDateTime: (instant: Instant) => `${formatDay(toDate(instant))} ${formatTime(instant)}`,
    /** "£8.00" */
    formatMoney: (amount: Money) => formatMoney(amount, currency),
    /** "£8" */
    formatShortMoney: (amount: Money) => formatShortMoney(amount, currency),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Returns formatters for the studio's currency and time zone. */
export function useFormat(): Formatters {
  const { currency, timeZone } = useStudio();
  const { t } = useTranslation();
  return useMemo(() => createFormatters(currency, timeZone, t), [currency, timeZone, t]);
}

/** Joins the parts that are present: "18:00 · 60 min · Main hall". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
