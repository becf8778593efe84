export const diary = {
  addSession: 'Add session',
  checkIn: 'Check in',
  goToDate: 'Go to a date',
  onNow: 'On now',
  upNext: 'Next',
  published: 'Published',
  scheduleClass: 'Schedule a class',
  offline:
    'This phone keeps two weeks either side of today. Other dates load when you are back online.',
  attended: '{{count}} attended',
  booked: '{{count}} booked',
  minutes: '{{count}} min',
  sessions_one: '{{count}} session',
  sessions_other: '{{count}} sessions',
  view: { day: 'Day', week: 'Week' },
  previous: { day: 'Previous day', week: 'Previous week', month: 'Previous month' },
  next: { day: 'Next day', week: 'Next week', month: 'Next month' },
  status: { live: 'Live', closed: 'Closed', cancelled: 'Cancelled' },
  empty: {
    newStudio: 'No sessions yet – create a template',
    newStudioMessage: 'Describe a class once, then put a whole term in the diary.',
    createTemplate: 'Create a template',
    day: 'No sessions on this day',
    week: 'No sessions this week',
    owner: 'Tap + to add one, or schedule weeks at a time from a template.',
    assistant: 'Sessions appear here when the owner adds them.',
  },
  help: {
    title: 'Using the Diary',
    checkIn: {
      title: 'Check people in',
      text: 'The top card opens the class that is on now or next. Tap any session to open its register.',
    },
    places: {
      title: 'What 6/12 means',
      text: 'Six of twelve places are taken by people who have booked or are checked in.',
    },
    offline: {
      title: 'No signal needed',
      text: 'Two weeks either side of today are kept on this phone.',
    },
    plan: {
      title: 'Plan a term',
      text: 'Tap + for one session or a weekly repeat, or Schedule on a template. To move or cancel a session, open it and use its menu.',
    },
    timeOff: {
      title: 'Take time off',
      text: 'Time off, in the menu, cancels every session between two dates. You can restore any of them.',
    },
  },
};
