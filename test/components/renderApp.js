import { configure, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { FakeApi } from '../support/fakeApi';
import { createMemoryKeyValueStore, createMemoryTokenStore } from '../support/memoryStorage';

configure({ asyncUtilTimeout: 15_000 });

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
  render(<App {...services} />);
  if (role) await screen.findByRole('tab', { name: 'Diary' });
  return services;
}
