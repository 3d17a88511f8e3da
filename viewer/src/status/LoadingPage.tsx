import './status.css';
import '../player/Cover.css';

import type { ReactElement } from 'react';

import { Wordmark } from '../components/Wordmark';

/** A skeleton of the cover. */
export function LoadingPage(): ReactElement {
  return (
    <main className="cover" aria-busy>
      <Wordmark />
      <div className="cover-picture">
        <div className="cover-photo skeleton" />
      </div>
      <div className="cover-details">
        <div className="skeleton skeleton-title" />
        <div className="skeleton skeleton-line" />
        <div className="skeleton skeleton-totals" />
        <div className="skeleton skeleton-button" />
      </div>
      <p className="cover-notice text-footnote muted" role="status">
        Decrypting the story in your browser…
      </p>
    </main>
  );
}
