import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

const TAB_NAMES = ['Diary', 'Members', 'Templates', 'Insights', 'Studio'];

function listVisibleTabs() {
  return TAB_NAMES.filter((name) => screen.queryByRole('tab', { name }));
}

test('an owner has five tabs', async () => {
  await renderApp({ role: 'owner' });
  expect(listVisibleTabs()).toEqual(TAB_NAMES);
});

test('an assistant has no Templates or Insights tab', async () => {
  await renderApp({ role: 'assistant' });
  expect(listVisibleTabs()).toEqual(['Diary', 'Members', 'Studio']);
});
