import { decodeArchiveData } from './archive';
import { type LabelCandidate, readLabelCandidates, selectLabels } from './labelCandidates';
import { getOmittedStreetKinds, getOmittedWorldKinds } from './levelOfDetail';
import { appendPatchPaths } from './patchPaths';
import { getLongerSide } from './rectangles';
import type { TileGrid } from './tileGrid';
import { collectPatches, type MapArchives } from './tilePatches';
import type { MapView } from './types';
import type { ViewFrame } from './viewFrames';

export interface BuiltView {
  view: MapView;
  hasStreetData: boolean;
  hasWorldData: boolean;
}

/** Clips and simplifies the tiles that cover one frame. */
export async function buildView(
  grid: TileGrid,
  archives: MapArchives,
  { minTileSizeM, ...frame }: ViewFrame,
): Promise<BuiltView> {
  const { focus, bounds, pathUnitM } = frame;
  const focusSideM = getLongerSide(focus);
  const patches = await collectPatches(grid, archives, bounds, grid.getZoom(minTileSizeM));
  const { streetPatches, worldPatches, worldLabelPatches } = patches;

  const paths: MapView['paths'] = {};
  const candidates: LabelCandidate[] = [];
  const patchGroups = [
    { group: streetPatches, omittedKinds: getOmittedStreetKinds(focusSideM) },
    { group: worldPatches, omittedKinds: getOmittedWorldKinds(focusSideM) },
  ];
  for (const { group, omittedKinds } of patchGroups) {
    for (const patch of group) {
      await decodeArchiveData(patch.archive.id, () => {
        appendPatchPaths(paths, patch, { pathUnitM, omittedKinds });
        candidates.push(...readLabelCandidates(patch));
      });
    }
  }
  candidates.push(...worldLabelPatches.flatMap(readLabelCandidates));

  return {
    view: { ...frame, paths, labels: selectLabels(candidates, focus) },
    hasStreetData: streetPatches.length > 0,
    hasWorldData: worldPatches.length + worldLabelPatches.length > 0,
  };
}
