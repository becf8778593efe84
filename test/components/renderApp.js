import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { FloatingTabBar } from '../../src/navigation/FloatingTabBar';
import { FakeApi } from '../support/fakeApi';
import { createMemoryKeyValueStore, createMemoryTokenStore } from '../support/memoryStorage';

configure({ asyncUtilTimeout: 15_000 });

// React reports missing keys, invalid props and updates outside act() only through console.error.
const consoleError = jest.spyOn(console, 'error');
beforeEach(() => consoleError.mockClear());
afterEach(() => expect(consoleError).not.toHaveBeenCalled());

function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  if (!node || node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(listStringsOutsideText);
}

/** Advances by one second at a time, so that effects can set the next timer in between. */
export async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
    // A browser and the test renderer accept such a string, but a phone cannot draw it.
    expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
  }
}

/** Presses the first button that matches `name`, and waits for transitions and requests. */
export async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name })[0]));
  await advanceSeconds(1);
}

export function getTabNavigation() {
  return screen.UNSAFE_getByType(FloatingTabBar).props.navigation;
}

export async function navigateTo(routeName, params) {
  await act(async () => getTabNavigation().navigate(routeName, params));
  await advanceSeconds(2);
}

export async function renderRoot(element) {
  render(element);
  await advanceSeconds(2);
}

function createMockReminders() {
  return {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    openSystemSettings: jest.fn(async () => undefined),
    replaceAll: jest.fn(async () => undefined),
    subscribeToTaps: jest.fn(() => jest.fn()),
  };
}

/** Renders the whole app on the fake API. A null `role` starts signed out. */
export async function renderApp({ api = new FakeApi(), role = 'owner', ...overrides } = {}) {
  const services = {
    api,
    keyValueStore: createMemoryKeyValueStore(),
    tokenStore: createMemoryTokenStore(role && api.getCredentials(role)),
    DateTimePicker: () => null,
    files: { pickFile: jest.fn(), shareFile: jest.fn(), shareText: jest.fn() },
    reminders: createMockReminders(),
    ...overrides,
  };
  await renderRoot(<App {...services} />);
  return services;
}
