import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '@/components/toast';
import { createTestServices } from '@test/createTestServices';
import { renderApp, renderFirstLaunch } from '@test/renderApp';

afterEach(() => jest.restoreAllMocks());

it('recovers from an error during launch with Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices();
  const getItem = jest
    .spyOn(services.keyValueStore, 'getItem')
    .mockRejectedValue(new Error('locked'));
  await renderFirstLaunch(services);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  getItem.mockRestore();

  await userEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

it('reports a corrupt record', async () => {
  const services = createTestServices();
  await services.keyValueStore.setItem('settings/current', '{"version":1,');

  await renderFirstLaunch(services);

  expect(await screen.findByRole('alert')).toHaveTextContent(/One saved item was damaged/);
});

it('announces a toast to screen readers', async () => {
  await renderApp(createTestServices());

  act(() => showToast('Saved'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});
