import { useCallback, useMemo, useState } from 'react';

import type { PhotoMatches } from '@/features/photos/loadPhotoMatches';
import { resolveCoverId, type PhotoCandidate } from '@/features/photos/loadPhotoSelection';
import type { PhotoEdits } from '@/features/photos/savePhotoMatches';

const NO_EDITS: PhotoEdits = { selectionById: new Map(), coverAssetId: null };

export interface PhotoDraft {
  /** The saved candidates with the unsaved ticks applied. */
  candidates: PhotoCandidate[];
  coverAssetId: string | null;
  /** Only what differs from the saved state. */
  edits: PhotoEdits;
  hasChanges: boolean;
  setSelected(assetIds: string[], isSelected: boolean): void;
  /** Also ticks the asset. */
  setCover(assetId: string): void;
}

function applyEdits(matches: PhotoMatches, edits: PhotoEdits): Omit<PhotoDraft, `set${string}`> {
  const selectionById = new Map<string, boolean>();
  const candidates = matches.candidates.map((candidate) => {
    const isSelected = edits.selectionById.get(candidate.asset.id) ?? candidate.isSelected;
    if (isSelected === candidate.isSelected) return candidate;
    selectionById.set(candidate.asset.id, isSelected);
    return { ...candidate, isSelected };
  });
  const chosenCoverId = edits.coverAssetId ?? matches.chosenCoverId;
  return {
    candidates,
    coverAssetId: resolveCoverId(candidates, matches.activity, chosenCoverId),
    edits: { selectionById, coverAssetId: edits.coverAssetId },
    hasChanges: selectionById.size > 0 || chosenCoverId !== matches.chosenCoverId,
  };
}

/** Keeps the edits apart from `matches`, so that they survive a change to the library. */
export function usePhotoDraft(matches: PhotoMatches): PhotoDraft {
  const [edits, setEdits] = useState(NO_EDITS);

  const setSelected = useCallback((assetIds: string[], isSelected: boolean) => {
    setEdits(({ selectionById, coverAssetId }) => ({
      selectionById: new Map([
        ...selectionById,
        ...assetIds.map((id) => [id, isSelected] as const),
      ]),
      coverAssetId: !isSelected && assetIds.some((id) => id === coverAssetId) ? null : coverAssetId,
    }));
  }, []);

  const setCover = useCallback((assetId: string) => {
    setEdits(({ selectionById }) => ({
      selectionById: new Map(selectionById).set(assetId, true),
      coverAssetId: assetId,
    }));
  }, []);

  return useMemo(
    () => ({ ...applyEdits(matches, edits), setSelected, setCover }),
    [matches, edits, setSelected, setCover],
  );
}
