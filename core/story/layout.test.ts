import type { Activity, RoutePoint } from '@core/activity/types';
import { computeBounds } from '@core/geo/bounds';
import type { Point } from '@core/geo/types';
import { buildActivityForRoute } from '@test/routeBuilders';
import {
  buildEmptyMap,
  buildFerryRide,
  buildLoop,
  buildMedia,
  buildMediaList,
  buildTestStory,
  buildViewport,
} from '@test/storyBuilders';

import { computeCamera, fitCamera, projectToScreen } from './camera';
import { computeFrame } from './frame';
import { layoutLabelLayers } from './labelLayers';
import { layoutStory } from './layout';
import { computeRouteLayerOpacity, MAX_BITMAP_SIDE_PX } from './mapLayers';
import { computeEdgeOpacity, getLeader, getMarkerCenter } from './markers';
import { getEndPositionS, START_POSITION_S } from './timeline';
import type { Rect } from './types';

function buildRecording(route: RoutePoint[]): { route: RoutePoint[]; activity: Activity } {
  return { route, activity: buildActivityForRoute(route) };
}

const RECORDINGS = {
  loop: buildRecording(buildLoop(1500)),
  track: buildRecording(buildLoop(64, 25)),
  ferry: buildFerryRide(),
};
const VIEWPORTS = [
  buildViewport(320, 568),
  buildViewport(430, 932),
  buildViewport(1440, 800, { pixelRatio: 2 }),
];

function prepareStory(
  name: keyof typeof RECORDINGS,
  viewport = buildViewport(),
  media = [buildMedia(200)],
) {
  const map = buildEmptyMap(RECORDINGS[name].route);
  const story = buildTestStory({ ...RECORDINGS[name], map, media });
  const layout = layoutStory(story, map, viewport);
  const positionsS = Array.from({ length: story.durationS * 30 }, (_, index) => index / 30);
  return {
    story,
    layout,
    positionsS,
    getCamera: (positionS: number) => computeCamera(layout.cameraPath, positionS),
  };
}

function isInside({ x, y }: Point, rect: Rect): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

describe.each(VIEWPORTS)('at $width x $height', (viewport) => {
  describe.each(['loop', 'track', 'ferry'] as const)('the %s', (name) => {
    const { story, layout, positionsS, getCamera } = prepareStory(name, viewport);

    it('keeps the head clear of the header and the counters', () => {
      const heads = positionsS.map((positionS) =>
        projectToScreen(getCamera(positionS), computeFrame(story, positionS).head),
      );
      expect(heads.filter((head) => !isInside(head, viewport.stage))).toEqual([]);
    });

    it('ends with the whole route above the end card', () => {
      const points = story.keyframes.map((keyframe) =>
        projectToScreen(getCamera(getEndPositionS(story)), keyframe),
      );
      expect(points.filter((point) => !isInside(point, viewport.summaryStage))).toEqual([]);
    });

    it('zooms at most three times closer than the whole route', () => {
      const { scale } = fitCamera(computeBounds(story.keyframes), viewport.stage);
      expect(
        Math.max(...layout.cameraPath.samples.map((camera) => camera.scale)),
      ).toBeLessThanOrEqual(3 * scale);
    });

    it('keeps each bitmap within the limit', () => {
      const sides = [layout.wideLayer, layout.routeLayer].flatMap((layer) => [
        layer!.width,
        layer!.height,
      ]);
      expect(Math.max(...sides) * viewport.pixelRatio).toBeLessThanOrEqual(MAX_BITMAP_SIDE_PX);
    });

    it('covers the screen with the route view throughout the story', () => {
      const opacities = positionsS.map((positionS) =>
        computeRouteLayerOpacity(layout.routeLayer, getCamera(positionS), viewport),
      );
      expect(Math.min(...opacities)).toBeCloseTo(1);
    });
  });
});

describe('the camera', () => {
  it('opens on the wider area and moves in', () => {
    const { layout, getCamera } = prepareStory('loop');
    expect(getCamera(START_POSITION_S).scale).toBeCloseTo(layout.cameraPath.opening.scale, 5);
    expect(getCamera(0).scale).toBeGreaterThan(2 * getCamera(START_POSITION_S).scale);
  });

  it('does not jump at the start of the route', () => {
    const { getCamera } = prepareStory('loop');
    expect(getCamera(-0.0001).x).toBeCloseTo(getCamera(0).x, 1);
  });

  it('eases across a crossing', () => {
    const { story, positionsS, getCamera } = prepareStory('ferry');
    const pier = computeFrame(story, 17).head;
    const offsets = positionsS.map((positionS) => projectToScreen(getCamera(positionS), pier).y);
    const steps = offsets.slice(1).map((offset, index) => Math.abs(offset - offsets[index]));
    expect(Math.max(...steps)).toBeLessThan(10);
  });

  it('stands still on the laps of a track', () => {
    const { getCamera } = prepareStory('track');
    expect(getCamera(10).x).toBeCloseTo(getCamera(10.6).x);
  });

  it('keeps a positive scale when large text leaves no stage', () => {
    const stage = { x: 0, y: 300, width: 320, height: -20 };
    const { getCamera } = prepareStory(
      'loop',
      buildViewport(320, 568, { stage, summaryStage: stage }),
    );
    expect(
      Math.min(...[-2, 10, 35].map((positionS) => getCamera(positionS).scale)),
    ).toBeGreaterThan(0);
  });

  describe('with Reduce Motion', () => {
    const viewport = buildViewport(390, 844, { isMotionReduced: true });
    const { story, layout, getCamera } = prepareStory('loop', viewport);

    it('stands still on the whole route', () => {
      const camera = getCamera(START_POSITION_S);
      expect([-1, 12, 32.9].map(getCamera)).toEqual([camera, camera, camera]);
      expect(
        story.keyframes.filter(
          (point) => !isInside(projectToScreen(camera, point), viewport.stage),
        ),
      ).toEqual([]);
    });

    it('cuts to the closing view', () => {
      expect(getCamera(story.durationS)).toEqual(layout.cameraPath.closing);
    });
  });
});

describe('highlight markers', () => {
  it('stand beside the route, on a leader line', () => {
    const [marker] = prepareStory('loop').layout.highlightMarkers;
    expect(getLeader(marker)?.length).toBeGreaterThan(marker.size);
  });
});

describe('labels', () => {
  it('keep clear of a pin', () => {
    const { story, layout } = prepareStory('loop', buildViewport(), [buildMedia(900)]);
    const [pin] = layout.pins;
    const map = buildEmptyMap(RECORDINGS.loop.route);
    map.routeView.labels = [
      { ...pin.anchor, text: 'Steg', kind: 'locality' },
      { x: 0, y: 0, text: 'Malbun', kind: 'locality' },
    ];

    const { labels, bounds, scale } = layoutLabelLayers(story, map, layout).at(-1)!;

    const pinCenter = {
      x: (pin.anchor.x - bounds.minX) * scale,
      y: (pin.anchor.y - bounds.minY) * scale,
    };
    const isUnderPin = ({ x, y, width, height }: Rect): boolean =>
      isInside(pinCenter, {
        x: x - pin.size / 2,
        y: y - pin.size / 2,
        width: width + pin.size,
        height: height + pin.size,
      });
    expect(labels.map(({ text }) => text)).toContain('Malbun');
    expect(labels.filter(isUnderPin)).toEqual([]);
  });
});

describe('pins', () => {
  it('fade out under the counters', () => {
    const { layout } = prepareStory('loop');
    const { stage } = layout.viewport;
    const marker = { anchor: { x: 0, y: 0 }, offset: { x: 0, y: 0 }, size: 40 };
    const getOpacity = (y: number): number =>
      computeEdgeOpacity({ x: 0, y, scale: 1 }, marker, stage);
    expect([getOpacity(stage.y + 100), getOpacity(stage.y + stage.height + 21)]).toEqual([1, 0]);
  });

  it('lie on the route when there is room', () => {
    const { layout } = prepareStory('loop', buildViewport(), buildMediaList(3));
    expect(layout.pins.map(({ offset }) => Math.hypot(offset.x, offset.y))).toEqual([0, 0, 0]);
  });

  it('do not cover each other for photos taken at one spot', () => {
    const { layout } = prepareStory('loop', buildViewport(), [buildMedia(900), buildMedia(901)]);
    const [first, second] = layout.pins.map((pin) =>
      getMarkerCenter(layout.cameraPath.closing, pin),
    );
    expect(Math.hypot(first.x - second.x, first.y - second.y)).toBeGreaterThan(
      0.8 * layout.pins[0].size,
    );
  });
});
