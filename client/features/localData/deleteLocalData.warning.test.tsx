import { screen, userEvent } from '@testing-library/react-native';

import { openTab, renderApp } from '@test/renderApp';
import { createActiveShare, createShareFixture } from '@test/shares/shareFixture';

jest.mock('expo-crypto', () => jest.requireActual('@test/shares/mockExpoCrypto'));
jest.mock('expo-image-manipulator', () => jest.requireActual('@test/shares/mockImageManipulator'));

it('warns that an active link will keep working', async () => {
  const fixture = await createShareFixture();
  await createActiveShare(fixture);
  await renderApp(fixture.services);

  await openTab('Settings');
  await userEvent.press(await screen.findByRole('button', { name: /^Delete all local data/ }));

  expect(await screen.findByText(/1 link is still active.*Unshare it first/)).toBeOnTheScreen();
});
