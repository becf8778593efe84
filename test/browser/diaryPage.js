import {
  addDays,
  formatLocalDate,
  fromWallTime,
  getMonthRange,
  getWeekday,
  toLocalDate,
} from '../../domain/time';
import { STUDIO_DETAILS } from '../support/testServer';
import { buildClassTemplate } from '../../dev/writeBuilders';
import { fetchSessions, scheduleDates } from '../support/weeklyClass';
import { getButton } from './fixtures';

const { timeZone } = STUDIO_DETAILS;

/** Returns the studio's date `dayOffset` days from today. */
export function getDate(dayOffset) {
  return addDays(toLocalDate(new Date().toISOString(), timeZone), dayOffset);
}

export function getStart(dayOffset, time = '19:00') {
  return fromWallTime({ date: getDate(dayOffset), time }, timeZone);
}

/** Creates a template at 19:00 on tomorrow's weekday, with a session at each of `dayOffsets`. */
export async function createClass(owner, dayOffsets = []) {
  const template = buildClassTemplate({ weekday: getWeekday(getDate(1)), startTime: '19:00' });
  const templateId = await owner.applyWrite(template);
  if (dayOffsets.length > 0) await scheduleDates(owner, templateId, dayOffsets.map(getDate));
  return templateId;
}

/** Fetches one field of each session from today on, in order of start. */
export async function fetchUpcoming(owner, fieldName) {
  const sessions = await fetchSessions(owner, { from: getDate(0), to: getDate(365) });
  return sessions.map((session) => session[fieldName]);
}

export function getSessionCards(page) {
  return page.getByTestId('session-card');
}

export function answerDialog(page, buttonName) {
  return getButton(page.getByRole('dialog'), buttonName).click();
}

export async function chooseMenuItem(page, name) {
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Opens the editor of tomorrow's only session, starting from today's Diary. */
export async function editTomorrowsSession(page) {
  await getButton(page, 'Next day').click();
  await editListedSession(page);
}

export async function editListedSession(page) {
  await getSessionCards(page).click();
  await page.getByRole('heading', { name: 'Vinyasa 60' }).waitFor();
  await chooseMenuItem(page, 'Edit');
}

/** Picks a later date in the month picker, starting from today's Diary. */
export async function goToDate(page, date) {
  await getButton(page, 'Go to a date').click();
  const picker = page.getByRole('dialog');
  for (
    let month = getMonthRange(getDate(0));
    month.to < date;
    month = getMonthRange(addDays(month.to, 1))
  ) {
    await getButton(picker, 'Next month').click();
  }
  await getDay(picker, date).click();
}

export function getDay(scope, date) {
  return scope.getByRole('radio', { name: formatLocalDate(date, 'dddd D MMMM YYYY') });
}
