import NetInfo from '@react-native-community/netinfo';
import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { localBilling } from '../../dev/app/localBilling';
import { ApiError } from '../../src/api/apiClient';
import { FloatingTabBar } from '../../src/navigation/FloatingTabBar';
import { createExampleStudio, NOW } from './exampleStudio';
import { advanceSeconds, getTabNavigation, navigateTo, pressButton, renderApp } from './renderApp';

const { api, memberId, templateId, sessionId, nextSessionId, cardTemplateId, cardId } =
  createExampleStudio();

/** Each route's params, and a text that appears only once its content has loaded. */
const SCREENS = {
  BookingSettings: { expectedText: 'https://example.org/b/flow-room' },
  CardFeed: { expectedText: /Aisha Rahman/ },
  CardHolders: { params: { templateId: cardTemplateId }, expectedText: /Aisha Rahman/ },
  CardRenewals: { expectedText: /Ben Okafor/ },
  CardTemplateEditor: { params: { templateId: cardTemplateId }, expectedText: /10-class card/ },
  CheckIn: { params: { sessionId }, expectedText: /Ben Okafor/ },
  ClassHistory: {
    params: { range: { from: '2027-01-01', to: '2027-01-31' } },
    expectedText: /Vinyasa 60/,
  },
  ClassTemplateEditor: { params: { templateId }, expectedText: '18:00' },
  DeleteStudio: { expectedText: /Flow Room/ },
  Diary: { expectedText: /Vinyasa 60/ },
  ExportData: { expectedText: /Payments/ },
  ExtendCards: { params: { dayCount: 7 }, expectedText: /Aisha Rahman/ },
  ImportMembers: { expectedText: 'Choose a file' },
  Insights: { expectedText: /£72/ },
  LapsedMembers: { expectedText: /Chloé Martin/ },
  LegacyCardEditor: { params: { memberId }, expectedText: /Aisha Rahman/ },
  MemberEditor: { params: { memberId }, expectedText: /Vinyasa 60/ },
  MemberProfile: { params: { memberId }, expectedText: 'aisha@example.org' },
  Members: { expectedText: /Ben Okafor/ },
  MergeMembers: { params: { memberId }, expectedText: /Ben Okafor/ },
  NeedsAttention: { expectedText: /Aisha Rahman/ },
  Plan: { expectedText: /Monthly supporter/ },
  ScheduleTemplate: { params: { templateId }, expectedText: /21 Jan/ },
  SessionBookings: { params: { sessionId: nextSessionId }, expectedText: /Ben Okafor/ },
  SessionEditor: { params: { sessionId: nextSessionId }, expectedText: /14 Jan/ },
  SignInAgain: { needsExpiredToken: true, expectedText: 'Send code' },
  StampCard: { params: { cardId }, expectedText: /10-class card/ },
  StoredData: { expectedText: 'On this phone' },
  Studio: { expectedText: /Flow Room/ },
  StudioDetails: { expectedText: /Europe\/London/ },
  Takings: { params: {}, expectedText: /£78/ },
  Team: { expectedText: /assistant@example.org/ },
  Templates: { expectedText: /Thursdays 18:00/ },
  TimeOff: { params: { date: '2027-01-14' }, expectedText: /Vinyasa 60/ },
};

/** A screen, and the buttons that lead from it to a sheet. */
const SHEETS = [
  ['BookingSettings', [/^Link name/]],
  ['BookingSettings', [/^Booking cut-off/]],
  ['CheckIn', [/^Payment for Aisha/]],
  ['CheckIn', ['More actions']],
  ['ClassTemplateEditor', [/^Regulars/]],
  ['DeleteStudio', ['Continue to delete']],
  ['Diary', ['Go to a date']],
  ['Diary', ['Help']],
  ['Insights', [/^Period/]],
  ['MemberProfile', ['Sell stamp card']],
  ['MemberProfile', [/^Settle/]],
  ['MemberProfile', ['More actions', /^Delete/]],
  ['MergeMembers', [/Ben Okafor/]],
  ['SessionBookings', ['Book in a member']],
  ['StampCard', ['Adjust stamps']],
  ['StampCard', ['Extend']],
  ['StampCard', ['Void sale']],
  ['StudioDetails', [/^Time zone/]],
  ['Team', ['Invite an assistant']],
];

beforeEach(() => {
  jest.setSystemTime(new Date(NOW));
  api.error = null;
});

function listRouteNames() {
  const navigation = getTabNavigation();
  return [navigation, navigation.getParent()]
    .flatMap((navigator) => navigator.getState().routeNames)
    .filter((name) => name !== 'Tabs');
}

function getFocusedRouteName() {
  const navigation = getTabNavigation();
  const { routes, index } = (
    navigation.isFocused() ? navigation : navigation.getParent()
  ).getState();
  return routes[index].name;
}

/** Makes the next sync fail with `error`. */
async function failSync(error) {
  api.error = error;
  const [reportNetwork] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => reportNetwork({ isConnected: true }));
  await advanceSeconds(1);
}

async function openScreen(name, services) {
  const { params, needsExpiredToken } = SCREENS[name];
  await renderApp({ api, billing: localBilling, ...services });
  if (needsExpiredToken) await failSync(new ApiError(401, 'unauthorized'));
  await navigateTo(name, params);
}

test('the table of screens lists every route', async () => {
  await renderApp({ api });
  expect(Object.keys(SCREENS).sort()).toEqual(listRouteNames().sort());
});

test.each(Object.keys(SCREENS))('%s shows its content', async (name) => {
  await openScreen(name);
  expect(getFocusedRouteName()).toBe(name);
  expect(screen.queryAllByText(SCREENS[name].expectedText)).not.toHaveLength(0);
});

test.each(SHEETS)('%s opens a sheet through %p', async (name, buttonNames) => {
  await openScreen(name);
  for (const buttonName of buttonNames) await pressButton(buttonName);
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

test('closing a session shows its summary', async () => {
  // This test writes, so it does not use the shared studio.
  const studio = createExampleStudio();
  await renderApp({ api: studio.api });
  await navigateTo('CheckIn', { sessionId: studio.sessionId });
  await pressButton('Close session');
  // The confirmation dialog's button has the same name.
  await pressButton('Close session');
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

test('ImportMembers previews a picked file', async () => {
  const bytes = new TextEncoder().encode('Name\nDan Whitlock');
  const file = { name: 'members.csv', sizeBytes: bytes.length, readBytes: async () => bytes };
  await openScreen('ImportMembers', { files: { pickFile: async () => file } });
  await pressButton('Choose a file');
  expect(screen.getAllByText('Dan Whitlock')).not.toHaveLength(0);
});

test('a removed assistant sees that access has ended', async () => {
  await renderApp({ api, role: 'assistant' });
  await failSync(new ApiError(403, 'no_studio'));
  expect(screen.getByText('Your access has ended')).toBeOnTheScreen();
});

test.each([
  ['owner', ['Diary', 'Members', 'Templates', 'Insights', 'Studio']],
  ['assistant', ['Diary', 'Members', 'Studio']],
])('an %s has the tabs %p', async (role, expectedNames) => {
  await renderApp({ role });
  const tabs = within(screen.UNSAFE_getByType(FloatingTabBar)).getAllByRole('tab');
  expect(tabs.map((tab) => tab.props.accessibilityLabel)).toEqual(expectedNames);
});

describe('a sheet with an invalid entry', () => {
  const testOnIos = Platform.OS === 'ios' ? test : test.skip;
  const testOnAndroid = Platform.OS === 'android' ? test : test.skip;
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

  beforeEach(async () => {
    await openScreen('Team');
    await pressButton('Invite an assistant');
    fireEvent.changeText(screen.getByLabelText(/e-mail/i), 'sam@');
  });

  test('is hidden from screen readers while a dialog covers it', async () => {
    await pressButton('Close');
    expect(isHiddenFromAccessibility(screen.getByDisplayValue('sam@', { hidden: true }))).toBe(
      true,
    );
  });

  testOnAndroid('asks before the back button discards it', async () => {
    // Android calls the most recent listener first.
    const [, handleBackPress] = addBackListener.mock.lastCall;
    await act(async () => handleBackPress());
    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  testOnIos('announces its error to VoiceOver', async () => {
    await pressButton(/^Send/);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      expect.stringContaining(screen.getByRole('alert').props.children),
      { queue: true },
    );
  });
});
