import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { getImportedMapStore, listImportedMaps } from '@/features/maps/importedMapStore';
import { getQueryClient } from '@/queryClient';
import { addBundledMaps } from '@test/bundledMaps';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { readArchiveBytes, replaceHeaderByte, replaceMetadata } from '@test/mapArchives';
import { renderWithProviders } from '@test/renderApp';

import { StreetMapsScreen } from './StreetMapsScreen';

const MAP_BYTES = readArchiveBytes('liechtenstein');

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
  addBundledMaps(services.files.bundledAssets);
});

async function waitForPreviews(): Promise<void> {
  await waitFor(() => expect(getQueryClient(services).isFetching()).toBe(0));
}

async function renderScreen(): Promise<void> {
  await renderWithProviders(<StreetMapsScreen />, services);
  await screen.findByText('Montevideo');
  await waitForPreviews();
}

async function addFile(bytes: Uint8Array): Promise<void> {
  const name = 'Alps.pmtiles';
  services.documentPicker.nextDocument = {
    name,
    uri: await services.files.writeTemporaryFile(name, bytes),
  };
  fireEvent.press(screen.getByRole('button', { name: 'Add a street map' }));
}

it('lists the bundled regions without a way to remove them', async () => {
  await renderScreen();

  expect(screen.getByText('Liechtenstein')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});

it('shows an added map with its size', async () => {
  await renderScreen();

  await addFile(MAP_BYTES);

  expect(await screen.findByText('Alps')).toBeOnTheScreen();
  await waitForPreviews();
  expect(screen.getByText(/ · 0\.4 MB$/)).toBeOnTheScreen();
});

it.each([
  ['a text file', /isn’t a PMTiles map/, strToU8('Not a map')],
  ['a truncated map', /incomplete/, MAP_BYTES.slice(0, 200_000)],
  ['a raster map', /made of pictures/, replaceHeaderByte('tileType', 2)],
  ['another schema', /different layers/, replaceMetadata({ vector_layers: [] })],
])('names the cause when it refuses %s', async (_description, expectedMessage, bytes) => {
  await renderScreen();

  await addFile(bytes);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('removes a map after confirmation', async () => {
  await renderScreen();
  await addFile(MAP_BYTES);

  fireEvent.press(await screen.findByRole('button', { name: 'Remove Alps' }));
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  await screen.findByText('Alps removed');
  expect(screen.queryByText('Alps')).toBeNull();
});

it('keeps a map when the removal is cancelled', async () => {
  await renderScreen();
  await addFile(MAP_BYTES);

  fireEvent.press(await screen.findByRole('button', { name: 'Remove Alps' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  await waitForPreviews();
  expect(await listImportedMaps(services)).toHaveLength(1);
});

it('says when an added map has gone missing', async () => {
  await getImportedMapStore(services).set('map-1', { name: 'Alps', sizeBytes: 1, importedAt: 1 });

  await renderScreen();

  expect(screen.getByText(/missing or damaged/)).toBeOnTheScreen();
});

it('offers a retry when the maps cannot be read', async () => {
  jest.spyOn(services.files, 'openBundledAsset').mockRejectedValueOnce(new Error('EIO'));
  await renderWithProviders(<StreetMapsScreen />, services);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Montevideo')).toBeOnTheScreen();
  await waitForPreviews();
});
