import './status.css';

import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { Icon, type IconName } from '../components/Icon';
import { Wordmark } from '../components/Wordmark';
import type { FailureReason } from '../share/errors';

const MESSAGES: Record<FailureReason, { icon: IconName; title: string; detail: string }> = {
  gone: {
    icon: 'clock',
    title: 'This story is no longer available.',
    detail:
      'A story is deleted after 30 days, or when its sender unshares it. They can send you a new link.',
  },
  incompleteLink: {
    icon: 'link-2',
    title: 'This link is incomplete.',
    detail:
      'The end of the link holds the key to the story. Copy all of it from the message, or ask for it again.',
  },
  network: {
    icon: 'wifi-off',
    title: 'The story couldn’t be loaded.',
    detail: 'Check your connection and try again.',
  },
  insecureContext: {
    icon: 'unlock',
    title: 'This page needs a secure connection.',
    detail: 'Browsers only decrypt on secure pages. Open the link with https:// at its start.',
  },
  newerVersion: {
    icon: 'refresh-cw',
    title: 'This story needs a newer viewer.',
    detail: 'It was sent from a newer version of Safelight. Reload the page, or come back later.',
  },
  unreadable: {
    icon: 'alert-triangle',
    title: 'This story can’t be opened.',
    detail: 'It is damaged or too large to play. Ask the sender to share it again.',
  },
};

interface FailurePageProps {
  reason: FailureReason;
  onRetry: () => void;
}

export function FailurePage({ reason, onRetry }: FailurePageProps): ReactElement {
  const { icon, title, detail } = MESSAGES[reason];
  return (
    <main className="status-page">
      <Wordmark />
      <div className="status-content" role="alert">
        <span className="status-icon accent">
          <Icon name={icon} size={30} />
        </span>
        <h1 className="text-title">{title}</h1>
        <p className="text-body secondary">{detail}</p>
        {reason === 'network' && (
          <Button variant="primary" onClick={onRetry}>
            Retry
          </Button>
        )}
        {reason === 'newerVersion' && (
          <Button variant="primary" onClick={() => window.location.reload()}>
            Reload
          </Button>
        )}
      </div>
    </main>
  );
}
