import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import { updateSettings } from '@/features/settings/settingsStore';
import type { RecordedWeather } from '@core/activity/types';
import type { UnitSystem } from '@core/format/units';
import { buildActivity, buildRoute } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { buildWeatherResponse, FakeWeatherApi } from '@test/FakeWeatherApi';
import { renderWithProviders } from '@test/renderApp';

import { useWeatherQuery } from './queries';
import { WeatherChip } from './WeatherChip';

const route = buildRoute();

interface StoryWeatherChipProps {
  recordedWeather?: RecordedWeather;
  onOpen?: () => void;
}

function StoryWeatherChip({ recordedWeather, onOpen }: StoryWeatherChipProps) {
  const activity = buildActivity({ recordedWeather: recordedWeather ?? null });
  const { data, isFetching } = useWeatherQuery(activity, route);
  return (
    <View testID="header" aria-busy={isFetching}>
      <WeatherChip weather={data} onOpen={onOpen} />
    </View>
  );
}

async function renderChip({
  api = new FakeWeatherApi(),
  units = 'km',
  ...props
}: StoryWeatherChipProps & { api?: FakeWeatherApi; units?: UnitSystem } = {}) {
  const services = createTestServices({ api });
  await updateSettings(services, { units });
  await renderWithProviders(<StoryWeatherChip {...props} />, services);
}

function waitUntilLoaded() {
  return waitFor(() => expect(screen.getByTestId('header')).not.toBeBusy());
}

function findChip() {
  return screen.findByRole('button', { name: /^Weather: / });
}

it('labels climate data as typical', async () => {
  await renderChip();

  expect(await findChip()).toHaveAccessibleName('Weather: Typically 12° · Partly cloudy · 17 km/h');
});

it('shows °F and mph in miles mode', async () => {
  await renderChip({ units: 'mi' });

  expect(await findChip()).toHaveAccessibleName('Weather: Typically 54°F · Partly cloudy · 11 mph');
});

it('shows and labels what the watch recorded', async () => {
  await renderChip({ recordedWeather: { tempC: 3, condition: 'rain' } });

  expect(await findChip()).toHaveAccessibleName('Weather: Recorded 3° · Rain · Typically 17 km/h');
});

it('is hidden when the request fails', async () => {
  const api = new FakeWeatherApi();
  api.mode = 'failing';

  await renderChip({ api });

  await waitUntilLoaded();
  expect(screen.queryByRole('button')).toBeNull();
});

it('appears when the story is reopened after being offline', async () => {
  const services = createTestServices({ api: new FakeWeatherApi() });
  services.connectivity.setOnline(false);
  await renderWithProviders(<StoryWeatherChip />, services);
  await waitUntilLoaded();
  screen.unmount();
  services.connectivity.setOnline(true);

  await renderWithProviders(<StoryWeatherChip />, services);

  expect(await findChip()).toBeOnTheScreen();
});

it('shows the attribution on a tap', async () => {
  await renderChip();

  fireEvent.press(await findChip());

  expect(screen.getByText(buildWeatherResponse().attribution)).toBeOnTheScreen();
});

it('hides the attribution on Done', async () => {
  await renderChip();
  fireEvent.press(await findChip());

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(screen.queryByText(buildWeatherResponse().attribution)).toBeNull();
});

it('calls onOpen on a tap', async () => {
  const onOpen = jest.fn();
  await renderChip({ onOpen });

  fireEvent.press(await findChip());

  expect(onOpen).toHaveBeenCalledTimes(1);
});
