import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createTestServices } from '@test/createTestServices';
import { buildFakeAsset } from '@test/fakeBuilders';
import { renderWithProviders } from '@test/renderApp';

import { AssetImage } from './AssetImage';

async function renderAssetImage({ isInCloud }: { isInCloud: boolean }) {
  const services = createTestServices({ assets: [buildFakeAsset({ isInCloud })] });
  await renderWithProviders(<AssetImage assetId="asset-1" />, services);
  return services;
}

function getImage() {
  return screen.UNSAFE_getByType(Image);
}

test('never caches a copy on disk', async () => {
  await renderAssetImage({ isInCloud: false });

  expect(getImage().props.cachePolicy).toBe('memory');
});

test('a local asset that fails to load is shown as missing', async () => {
  await renderAssetImage({ isInCloud: false });

  fireEvent(getImage(), 'error');

  expect(await screen.findByText('No longer in your library')).toBeOnTheScreen();
});

test('an original in iCloud shows progress until it has loaded', async () => {
  await renderAssetImage({ isInCloud: true });
  await screen.findByText('Downloading from iCloud');

  fireEvent(getImage(), 'load');

  expect(screen.queryByText('Downloading from iCloud')).toBeNull();
});

test('an original in iCloud that failed offline is loaded again once online', async () => {
  const { connectivity } = await renderAssetImage({ isInCloud: true });
  act(() => connectivity.setOnline(false));
  await screen.findByText('In iCloud. Needs a connection');
  fireEvent(getImage(), 'error');

  act(() => connectivity.setOnline(true));

  expect(await screen.findByText('Downloading from iCloud')).toBeOnTheScreen();
});
