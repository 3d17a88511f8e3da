import { runInNewContext } from 'node:vm';

import {
  buildEmptyMap,
  buildLoop,
  buildMedia,
  buildTestStory,
  buildViewport,
} from '@test/storyBuilders';

import { computeCamera } from './camera';
import { computeFrame } from './frame';
import { computeLabelOpacity } from './labelLayers';
import { layoutStory } from './layout';
import { computeLayerTransform, computeRouteLayerOpacity } from './mapLayers';
import { computeEdgeOpacity, getMarkerCenter } from './markers';
import { computeMapDimming, computeMediaAnimation, computePinOpacity } from './mediaAnimation';
import { buildRoutePaths } from './routePaths';
import { advancePosition, getScrubPositionS } from './timeline';

/** The properties that the worklets Babel plugin adds to a function. */
interface Worklet {
  __closure: Record<string, unknown>;
  __initData?: { code: string };
}

/**
 * Rebuilds a function as the UI thread of a phone does: from its source text and a copy of its
 * closure, in a runtime that shares nothing with this one.
 */
function copyToUiRuntime<Value>(value: Value, name: string): Value {
  if (value === undefined) throw new Error(`${name} is captured before its definition`);
  if (typeof value !== 'function') return JSON.parse(JSON.stringify(value));
  const { __closure, __initData } = value as unknown as Worklet;
  if (!__initData) throw new Error(`${name} is not a worklet`);
  const entries = Object.entries(__closure).map(([key, captured]) => [
    key,
    copyToUiRuntime(captured, key),
  ]);
  return runInNewContext(`(${__initData.code})`).bind({ __closure: Object.fromEntries(entries) });
}

const route = buildLoop(1500);
const map = buildEmptyMap(route);
const story = buildTestStory({ route, map, media: [buildMedia(1800)] });
const viewport = buildViewport();
const { cameraPath, routeLayer, pins, collages } = layoutStory(story, map, viewport);
const frame = computeFrame(story, 16);
const camera = computeCamera(cameraPath, 16);
const target = {
  segmentIndex: 0,
  rect: collages[0].rect,
  pinCenter: camera,
  pinSize: 40,
  isMotionReduced: false,
};

function defineCase<Arguments extends unknown[]>(
  worklet: (...args: Arguments) => unknown,
  ...args: Arguments
) {
  const run = (): unknown =>
    copyToUiRuntime(worklet, worklet.name)(...copyToUiRuntime(args, 'arguments'));
  return { name: worklet.name, run, expected: worklet(...args) };
}

describe('on the UI thread', () => {
  it.each([
    defineCase(advancePosition, story, 1, 0.016, 2),
    defineCase(getScrubPositionS, story, 0.7),
    defineCase(computeFrame, story, 16),
    defineCase(computeCamera, cameraPath, -1),
    defineCase(computeLayerTransform, routeLayer, camera),
    defineCase(computeRouteLayerOpacity, routeLayer, camera, viewport),
    defineCase(computeLabelOpacity, { shot: 'follow', scale: 0.2 }, frame, camera, false),
    defineCase(buildRoutePaths, story.keyframes, 0, 0.5, camera, viewport),
    defineCase(getMarkerCenter, camera, pins[0]),
    defineCase(computeEdgeOpacity, camera, pins[0], viewport.stage),
    defineCase(computeMediaAnimation, frame, target),
    defineCase(computeMapDimming, story, frame),
    defineCase(computePinOpacity, frame, 0),
  ])('$name gives the same result', ({ run, expected }) => {
    expect(run()).toEqual(expected);
  });
});
