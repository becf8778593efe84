import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import range from 'lodash/range';
import { CardList } from '../../src/components/CardList';
import { AttendanceToggle } from '../../src/screens/CheckIn/AttendanceToggle';
import { CheckInStudio } from '../support/checkInStudio';
import { FakeApi } from '../support/fakeApi';
import { renderApp } from './renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
// These two spies count renders. Neither component is memoized, so each renders with its parent.
jest.mock('../../src/components/CardList', () => ({
  CardList: jest.fn(jest.requireActual('../../src/components/CardList').CardList),
}));
jest.mock('../../src/screens/CheckIn/AttendanceToggle', () => ({
  AttendanceToggle: jest.fn(
    jest.requireActual('../../src/screens/CheckIn/AttendanceToggle').AttendanceToggle,
  ),
}));

beforeEach(() => jest.clearAllMocks());

async function openRoster(memberCount, now = '2027-01-07T18:05:00.000Z') {
  jest.setSystemTime(new Date(now));
  const studio = new CheckInStudio({ capacity: 200 });
  studio.fixedNow = now;
  range(memberCount).forEach((index) => studio.addRegular(`Regular ${100 + index}`));
  await renderApp({ api: new FakeApi(studio) });
  fireEvent.press(await screen.findByLabelText('Check in'));
  await screen.findByText('0 of 200 in');
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test('a tap on a roster of 200 renders one row and no list', async () => {
  await openRoster(200);
  jest.clearAllMocks();

  fireEvent.press(screen.getByLabelText('Take cash £8: Regular 103'));

  expect(screen.getByLabelText('Payment for Regular 103: Cash £8')).toBeOnTheScreen();
  expect(AttendanceToggle.mock.calls.map(([{ entry }]) => entry.member.lastName)).toEqual(['103']);
  expect(CardList).not.toHaveBeenCalled();
});

test('a double tap on a name checks in once, with one light haptic', async () => {
  await openRoster(1);

  fireEvent.press(screen.getByText('Regular 100'));
  fireEvent.press(screen.getByText('Regular 100'));

  expect(screen.getByText('1 of 200 in')).toBeOnTheScreen();
  expect(impactAsync.mock.calls).toEqual([['light']]);
});

test('the screen stays awake during the class', async () => {
  await openRoster(1);
  expect(useKeepAwake).toHaveBeenCalled();
});

test('the screen may sleep before the class', async () => {
  await openRoster(1, '2027-01-07T12:00:00.000Z');
  expect(useKeepAwake).not.toHaveBeenCalled();
});
