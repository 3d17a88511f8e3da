import './OpeningTitle.css';

import type { ReactElement } from 'react';

import { sports } from '@/locales/en/common.json';
import { sportColors } from '@core/theme/colors';

import { useOpacityRef } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';
import { formatTitle } from '../strings';

/** Stands where the counters will appear. Screen readers get the same text from the heading. */
export function OpeningTitle(): ReactElement {
  const { story, formatter } = usePlayer();
  const { activity } = story;
  const ref = useOpacityRef((frame) => frame.titleOpacity);
  return (
    <div ref={ref} className="opening-title" aria-hidden>
      <p className="text-label" style={{ color: sportColors[activity.sport] }}>
        {sports[activity.sport]}
      </p>
      <p className="text-display">{formatTitle(activity)}</p>
      <p className="text-body secondary">{formatter.formatDate(activity, 'weekdayDayMonthYear')}</p>
    </div>
  );
}
