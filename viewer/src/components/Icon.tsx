import * as feather from 'feather-icons/dist/icons.json';
import type { ComponentProps, ReactElement } from 'react';

/** Each icon is named here so that the bundler can drop the rest of the set. */
const ICON_MARKUP = {
  'alert-triangle': feather['alert-triangle'],
  'align-center': feather['align-center'],
  'chevron-left': feather['chevron-left'],
  'chevron-right': feather['chevron-right'],
  clock: feather.clock,
  cloud: feather.cloud,
  'cloud-drizzle': feather['cloud-drizzle'],
  'cloud-lightning': feather['cloud-lightning'],
  'cloud-rain': feather['cloud-rain'],
  'cloud-snow': feather['cloud-snow'],
  grid: feather.grid,
  heart: feather.heart,
  image: feather.image,
  'link-2': feather['link-2'],
  maximize: feather.maximize,
  minimize: feather.minimize,
  moon: feather.moon,
  pause: feather.pause,
  play: feather.play,
  'refresh-cw': feather['refresh-cw'],
  repeat: feather.repeat,
  'rotate-ccw': feather['rotate-ccw'],
  sun: feather.sun,
  thermometer: feather.thermometer,
  'trending-down': feather['trending-down'],
  triangle: feather.triangle,
  unlock: feather.unlock,
  'volume-2': feather['volume-2'],
  'wifi-off': feather['wifi-off'],
  wind: feather.wind,
  x: feather.x,
  zap: feather.zap,
};

export type IconName = keyof typeof ICON_MARKUP;

interface IconProps extends ComponentProps<'svg'> {
  name: IconName;
  size: number;
}

export function Icon({ name, size, ...props }: IconProps): ReactElement {
  return (
    <svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke="currentColor"
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
      dangerouslySetInnerHTML={{ __html: ICON_MARKUP[name] }}
      {...props}
    />
  );
}
