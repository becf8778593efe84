import { randomUUID } from 'node:crypto';
import uniq from 'lodash/uniq';
import type { SchedulePreview, ScheduleRequest, ScheduleResult } from '../../domain/api/schedule';
import type { LocalDate, LocalTime } from '../../domain/records';
import { buildSessionCreations } from '../../domain/schedule/sessionWrites';
import {
  checkScheduleDates,
  findSeriesToContinue,
  pickClassDetails,
} from '../../domain/schedule/templateSchedule';
import { listWeeklyDates } from '../../domain/schedule/weeklyRepeat';
import { MAX_WEEK_COUNT } from '../../domain/schemas/classes';
import type { WallTime } from '../../domain/time';
import type { Author } from '../../domain/writes/context';
import { requireRecord } from '../../domain/writes/refusal';
import type { StudioRead } from '../studios/readStudio';
import type { StudioChange } from '../sync/changeStudio';
import { executeWrites } from '../sync/push';
import {
  loadClassSessions,
  loadRecentTemplateSessions,
  loadTemplateWithRegulars,
} from './scheduleRepository';

/** Loads the template with its regulars and checks `dates`, which must not be empty. */
async function loadSchedule(
  read: StudioRead,
  templateId: string,
  dates: LocalDate[],
  time: LocalTime,
) {
  const records = await loadTemplateWithRegulars(read, templateId);
  const template = requireRecord(records.get('classTemplates', templateId));
  const sessions = await loadClassSessions(read, template, {
    from: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    to: dates.reduce((latest, date) => (date > latest ? date : latest)),
  });
  const checkedDates = checkScheduleDates(
    template,
    sessions,
    { dates, time },
    read.studio.timeZone,
  );
  return { records, template, checkedDates };
}

export async function previewSchedule(
  read: StudioRead,
  templateId: string,
  { date, time }: WallTime,
): Promise<SchedulePreview> {
  const dates = listWeeklyDates(date, MAX_WEEK_COUNT);
  return { dates: (await loadSchedule(read, templateId, dates, time)).checkedDates };
}

/** Checks the dates under the studio's lock, so that concurrent requests create no duplicate. */
export async function scheduleTemplate(
  change: StudioChange,
  author: Author,
  templateId: string,
  request: ScheduleRequest,
): Promise<ScheduleResult> {
  const { timeZone } = change.studio;
  const { time } = request;
  const { records, template, checkedDates } = await loadSchedule(
    change,
    templateId,
    uniq(request.dates),
    time,
  );
  const dates = checkedDates.filter(({ status }) => status === 'available').map(({ date }) => date);
  const [firstDate] = dates;
  if (firstDate) {
    const recentSessions = await loadRecentTemplateSessions(change, templateId);
    const seriesId =
      findSeriesToContinue(template, recentSessions, { date: firstDate, time }, timeZone) ??
      randomUUID();
    const sessions = { ...request, ...pickClassDetails(template), dates, templateId, seriesId };
    await executeWrites(
      change,
      author,
      buildSessionCreations({ records, timeZone }, sessions, randomUUID),
    );
  }
  return { createdCount: dates.length, skippedCount: checkedDates.length - dates.length };
}
