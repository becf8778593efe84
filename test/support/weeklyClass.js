import sortBy from 'lodash/sortBy';
import { buildClassTemplate } from '../../dev/writeBuilders';

/** Monday noon. The clocks in London go forward on 28 March, before the last of TUESDAYS. */
export const NOW = '2027-03-08T12:00:00.000Z';
/** The last two are beyond the cached window. */
export const TUESDAYS = ['2027-03-09', '2027-03-16', '2027-03-23', '2027-03-30'];

/** Creates the template of a class on Tuesdays at 19:00 and returns its id. */
export function createTuesdayTemplate(owner, fields = {}) {
  return owner.applyWrite(buildClassTemplate({ weekday: 2, startTime: '19:00', ...fields }));
}

export function scheduleDates(owner, templateId, dates, options = {}) {
  return owner.post(`/schedule/templates/${templateId}/sessions`, {
    dates,
    time: '19:00',
    ...options,
  });
}

/** Fetches the sessions of `range` in order of start. */
export async function fetchSessions(owner, range = { from: '2027-01-01', to: '2027-12-31' }) {
  const { records } = await owner.get('/schedule/sessions', range);
  return sortBy(records.sessions, 'startsAt');
}

export async function fetchSessionValues(owner, fieldName) {
  return (await fetchSessions(owner)).map((session) => session[fieldName]);
}

/** Creates the Tuesday template with one session on each of `dates`. */
export async function createWeeklyClass(owner, dates = TUESDAYS) {
  const templateId = await createTuesdayTemplate(owner);
  await scheduleDates(owner, templateId, dates);
  return { templateId, sessionIds: await fetchSessionValues(owner, 'id') };
}
