import './MediaImage.css';

import { useState, type ReactElement } from 'react';

import { Icon } from './Icon';
import { useMediaResource } from '../playback/hooks';
import type { Priority } from '../share/MediaLoader';

interface MediaImageProps {
  mediaId: string;
  priority: Priority;
  /** Explains a placeholder in words, where there is room. */
  isLarge?: boolean;
}

/** Fills its positioned parent with a photo or a poster frame. The parent carries the label. */
export function MediaImage({ mediaId, priority, isLarge = false }: MediaImageProps): ReactElement {
  const resource = useMediaResource(mediaId, 'image', priority);
  const [isUndecodable, setIsUndecodable] = useState(false);

  if (resource.status === 'loaded' && !isUndecodable) {
    return (
      <img
        className="fill media-image"
        src={resource.url}
        alt=""
        draggable={false}
        onError={() => setIsUndecodable(true)}
      />
    );
  }
  const isLoading = resource.status === 'loading';
  return (
    <span className="fill media-placeholder text-caption secondary" data-loading={isLoading}>
      <Icon name="image" size={isLarge ? 28 : 16} />
      {isLarge && (isLoading ? 'Developing…' : 'This picture couldn’t be loaded')}
    </span>
  );
}
