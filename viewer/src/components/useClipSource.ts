import { useState, type ComponentProps } from 'react';

import { useMediaResource } from '../playback/hooks';
import type { Priority, ResourceState } from '../share/MediaLoader';

interface ClipSource {
  /** Also `failed` when the browser cannot decode the clip. */
  resource: ResourceState;
  isUndecodable: boolean;
  /** Null until the clip can play. */
  videoProps: ComponentProps<'video'> | null;
}

export function useClipSource(mediaId: string, priority: Priority): ClipSource {
  const resource = useMediaResource(mediaId, 'video', priority);
  const [isUndecodable, setIsUndecodable] = useState(false);
  if (isUndecodable) return { resource: { status: 'failed' }, isUndecodable, videoProps: null };
  if (resource.status !== 'loaded') return { resource, isUndecodable, videoProps: null };
  return {
    resource,
    isUndecodable,
    videoProps: {
      src: resource.url,
      playsInline: true,
      onError: () => setIsUndecodable(true),
      // Without an HEVC decoder, a browser plays the audio track alone and reports no error.
      onLoadedMetadata: (event) => setIsUndecodable(event.currentTarget.videoWidth === 0),
    },
  };
}
