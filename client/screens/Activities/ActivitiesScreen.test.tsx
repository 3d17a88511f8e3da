import { act, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { DAY_MS, START } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { buildFakeAsset, buildFakeWorkout } from '@test/fakeBuilders';
import { renderApp, renderFirstLaunch } from '@test/renderApp';

import { FakeHealthSource } from '../../../dev/fakes/FakeHealthSource';

function buildRun(distanceM: number, daysEarlier: number) {
  const totals = { distanceM, ascentM: null, avgHrBpm: null, maxHrBpm: null };
  return buildFakeWorkout({
    id: `run-${daysEarlier}`,
    start: START - daysEarlier * DAY_MS,
    totals,
  });
}

async function findRunDistances(): Promise<string[]> {
  const rows = await screen.findAllByRole('button', { name: /Morning run/ });
  return rows.map((row) => row.props.accessibilityLabel.match(/([\d.]+)\skm/)[1]);
}

it('acceptance check 1: a fresh install with three runs lists exactly those, with their distances', async () => {
  const workouts = [buildRun(10_020, 1), buildRun(5210, 0), buildRun(21_100, 2)];
  await renderFirstLaunch(
    createTestServices({ health: new FakeHealthSource({ workouts, access: 'undetermined' }) }),
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Continue' }));

  expect(await findRunDistances()).toEqual(['5.21', '10.0', '21.1']);
});

it('acceptance check 2: denied health access shows the empty state with a Settings button', async () => {
  const services = createTestServices({
    health: new FakeHealthSource({ workouts: [buildRun(5000, 0)], access: 'denied' }),
  });
  await renderApp(services);

  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(screen.getByText('No workouts found.')).toBeOnTheScreen();
  expect(services.systemSettings.openedPages).toEqual(['health']);
});

it('offers to install Health Connect when it is missing', async () => {
  const services = createTestServices({
    health: new FakeHealthSource({ storeName: 'healthConnect', access: 'updateRequired' }),
  });
  await renderApp(services);

  await userEvent.press(await screen.findByRole('button', { name: 'Get Health Connect' }));

  expect(services.systemSettings.openedPages).toEqual(['healthStoreListing']);
});

it('describes a workout by place, sport, date, distance, duration and photo count', async () => {
  const workouts = [buildFakeWorkout({ placeName: 'Vaduz' })];
  await renderApp(createTestServices({ workouts, assets: [buildFakeAsset()] }));

  const name = 'Latest, Vaduz, Run, Sat 14 Jun, 10:00, 10.0 km, 1:00:00, 1 photo';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('lists only the selected sport', async () => {
  await renderApp(
    createTestServices({ workouts: [buildRun(5000, 0), buildFakeWorkout({ sport: 'ride' })] }),
  );
  await findRunDistances();

  await userEvent.press(screen.getByRole('radio', { name: 'Ride' }));

  expect(await screen.findByRole('button', { name: /^Latest, Morning ride/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Morning run/ })).toBeNull();
});

it('leads from a sport with no workouts back to all sports', async () => {
  await renderApp(createTestServices({ workouts: [buildRun(5000, 0)] }));
  await findRunDistances();
  await userEvent.press(screen.getByRole('radio', { name: 'Snow' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Show all sports' }));

  expect(await findRunDistances()).toEqual(['5.00']);
});

it('imports a new workout on pull to refresh', async () => {
  const services = createTestServices({ workouts: [buildRun(5000, 1)] });
  await renderApp(services);
  await findRunDistances();
  services.health.workouts.push(buildRun(8000, 0));

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByRole('button', { name: /^Latest.*8\.00/ })).toBeOnTheScreen();
});
