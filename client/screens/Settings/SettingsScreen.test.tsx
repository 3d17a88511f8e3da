import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { countActivities } from '@/features/activities/cache/activityReads';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { buildFakeWorkout } from '@test/fakeBuilders';
import { openTab, renderApp } from '@test/renderApp';

async function openSettings(): Promise<TestServices> {
  const services = createTestServices({ workouts: [buildFakeWorkout()] });
  await renderApp(services);
  await openTab('Settings');
  await screen.findByText('Reading 1 workout');
  return services;
}

it('applies miles to the list', async () => {
  await openSettings();

  await userEvent.press(screen.getByRole('radio', { name: 'Miles' }));
  await openTab('Activities');

  expect(await screen.findByRole('button', { name: /6\.21\smi/ })).toBeOnTheScreen();
});

it('shows a permission that changed while the app was in the background', async () => {
  const services = await openSettings();

  act(() => focusManager.setFocused(false));
  services.health.access = 'denied';
  act(() => focusManager.setFocused(true));

  expect(await screen.findByText('Not allowed, so no workouts can be shown')).toBeOnTheScreen();
});

it('shows an error when a setting cannot be saved', async () => {
  const services = await openSettings();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  await userEvent.press(screen.getByRole('radio', { name: 'Miles' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Please try again/);
});

it.each([
  ['that a messenger may keep the card', /may still show the card after you unshare/],
  ['that the host serves the page that decrypts', /serves the page that decrypts/],
])('says in the privacy summary %s', async (_topic, expectedText) => {
  await openSettings();

  await userEvent.press(screen.getByRole('button', { name: /^What leaves your phone/ }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('Delete all local data', () => {
  it('empties the cache and returns to Welcome', async () => {
    const services = await openSettings();

    await userEvent.press(screen.getByRole('button', { name: /^Delete all local data/ }));
    await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
    expect(await countActivities(services)).toBe(0);
  });

  it('deletes nothing when canceled', async () => {
    const services = await openSettings();

    await userEvent.press(screen.getByRole('button', { name: /^Delete all local data/ }));
    await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(await countActivities(services)).toBe(1);
  });
});
