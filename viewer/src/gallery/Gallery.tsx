import './Gallery.css';

import { useEffect, useRef, type ReactElement } from 'react';

import { actions as actionStrings } from '@/locales/en/common.json';
import { media as mediaStrings } from '@/locales/en/story.json';

import { Lightbox } from './Lightbox';
import { IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { MediaThumbnail } from '../components/MediaThumbnail';
import { usePlayer } from '../playback/PlayerContext';
import { formatMediaLabel } from '../strings';

interface GalleryProps {
  /** The item to show, or null for the grid of all items. */
  mediaIndex: number | null;
  onClose: () => void;
}

export function Gallery({ mediaIndex, onClose }: GalleryProps): ReactElement {
  const { story, openGallery } = usePlayer();
  const dialogRef = useRef<HTMLDialogElement>(null);
  const closeButtonRef = useRef<HTMLButtonElement>(null);
  const isGrid = mediaIndex === null;

  useEffect(() => dialogRef.current?.showModal(), []);
  // Switching between the grid and one item unmounts the button that had the focus.
  useEffect(() => closeButtonRef.current?.focus(), [isGrid]);

  return (
    <dialog ref={dialogRef} className="gallery" aria-label={mediaStrings.gallery} onClose={onClose}>
      <header className="gallery-header">
        <h2 className="text-heading" aria-live="polite">
          {isGrid ? mediaStrings.gallery : formatMediaLabel(story, mediaIndex)}
        </h2>
        {!isGrid && (
          <IconButton label="Show all" onClick={() => openGallery(null)}>
            <Icon name="grid" size={17} />
          </IconButton>
        )}
        <IconButton
          ref={closeButtonRef}
          label={actionStrings.close}
          onClick={() => dialogRef.current?.close()}
        >
          <Icon name="x" size={20} />
        </IconButton>
      </header>
      {isGrid ? (
        <ul className="gallery-grid">
          {story.media.map(({ id }, index) => (
            <li key={id}>
              <MediaThumbnail mediaIndex={index} />
            </li>
          ))}
        </ul>
      ) : (
        <Lightbox mediaIndex={mediaIndex} />
      )}
    </dialog>
  );
}
