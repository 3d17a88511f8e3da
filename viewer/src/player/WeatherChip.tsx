import './WeatherChip.css';

import { useId, useRef, type ReactElement } from 'react';

import weatherStrings from '@/locales/en/weather.json';
import { describeWeather } from '@core/weather/describeWeather';
import type { StoryWeather } from '@core/weather/schema';

import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { usePlayer } from '../playback/PlayerContext';
import { interpolateTemplate, translateWeather } from '../strings';

export function WeatherChip({ weather }: { weather: StoryWeather }): ReactElement {
  const { formatter, clock } = usePlayer();
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  const { icon, text, explanations, attribution } = describeWeather(
    weather,
    formatter,
    translateWeather,
  );

  function openExplanation(): void {
    clock.pause();
    dialogRef.current?.showModal();
  }

  return (
    <>
      <button
        type="button"
        className="weather-button text-caption"
        aria-label={interpolateTemplate(weatherStrings.chipLabel, { summary: text })}
        onClick={openExplanation}
      >
        <span className="weather-chip">
          <Icon name={icon} size={14} />
          <span>{text}</span>
        </span>
      </button>
      <dialog ref={dialogRef} className="weather-dialog" aria-labelledby={titleId}>
        <h2 id={titleId} className="text-heading">
          {weatherStrings.title}
        </h2>
        {explanations.map((explanation) => (
          <p key={explanation} className="text-body secondary">
            {explanation}
          </p>
        ))}
        {attribution && <p className="text-caption muted">{attribution}</p>}
        <Button variant="primary" onClick={() => dialogRef.current?.close()}>
          {weatherStrings.close}
        </Button>
      </dialog>
    </>
  );
}
