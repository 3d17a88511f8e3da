import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRoute, HOUR_MS, START } from './builders';
import { addBundledMaps } from './bundledMaps';
import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from './createTestServices';
import { buildFakeWorkout } from './fakeBuilders';
import { renderApp } from './renderApp';
import type { FakeWorkout } from '../dev/fakes/FakeHealthSource';

/** The steps of the slider, whose value is the route's progress. */
const SLIDER_STEP_COUNT = 500;
const FRAME_DURATION_MS = 20;

/** A 10 km run of one hour named "Lakeside", with a route. */
export function buildStoryWorkout(overrides: Partial<FakeWorkout> = {}): FakeWorkout {
  return buildFakeWorkout({
    start: START,
    end: START + HOUR_MS,
    placeName: 'Lakeside',
    route: buildRoute(),
    ...overrides,
  });
}

export function createStoryServices(options: TestServicesOptions = {}): TestServices {
  const services = createTestServices({ workouts: [buildStoryWorkout()], ...options });
  addBundledMaps(services.files.bundledAssets);
  return services;
}

/** Opens the latest story in the whole app. Requires fake timers. */
export async function renderStory(services: TestServices): Promise<void> {
  await renderApp(services);
  fireEvent.press(await screen.findByRole('button', { name: /^Latest/ }));
  await screen.findByRole('button', { name: 'Pause' });
}

/** Lets React render after every frame, as it would on a phone. */
export async function advanceClock(durationS: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationS * 1000; elapsedMs += FRAME_DURATION_MS) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
  }
}

export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

export async function scrubTo(progress: number): Promise<void> {
  const slider = screen.getByLabelText('Story position');
  fireEvent(slider, 'slidingStart', 0);
  fireEvent(slider, 'slidingComplete', progress * SLIDER_STEP_COUNT);
  await advanceClock(0.3);
}

/** Returns the reading of a counter, such as "5.00 km" for "Distance". */
export function getReading(label: string): string {
  const counter = screen.getByRole('group', { name: new RegExp(`^${label} `) });
  return counter.props['aria-label'].slice(label.length + 1).replace(/\s/g, ' ');
}
