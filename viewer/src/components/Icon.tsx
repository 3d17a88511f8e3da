import './Icon.css';

import alertTriangle from 'feather-icons/dist/icons/alert-triangle.svg?raw';
import alignCenter from 'feather-icons/dist/icons/align-center.svg?raw';
import chevronLeft from 'feather-icons/dist/icons/chevron-left.svg?raw';
import chevronRight from 'feather-icons/dist/icons/chevron-right.svg?raw';
import clock from 'feather-icons/dist/icons/clock.svg?raw';
import cloudDrizzle from 'feather-icons/dist/icons/cloud-drizzle.svg?raw';
import cloudLightning from 'feather-icons/dist/icons/cloud-lightning.svg?raw';
import cloudRain from 'feather-icons/dist/icons/cloud-rain.svg?raw';
import cloudSnow from 'feather-icons/dist/icons/cloud-snow.svg?raw';
import cloud from 'feather-icons/dist/icons/cloud.svg?raw';
import grid from 'feather-icons/dist/icons/grid.svg?raw';
import heart from 'feather-icons/dist/icons/heart.svg?raw';
import image from 'feather-icons/dist/icons/image.svg?raw';
import link2 from 'feather-icons/dist/icons/link-2.svg?raw';
import maximize from 'feather-icons/dist/icons/maximize.svg?raw';
import minimize from 'feather-icons/dist/icons/minimize.svg?raw';
import moon from 'feather-icons/dist/icons/moon.svg?raw';
import pause from 'feather-icons/dist/icons/pause.svg?raw';
import play from 'feather-icons/dist/icons/play.svg?raw';
import refreshCw from 'feather-icons/dist/icons/refresh-cw.svg?raw';
import repeat from 'feather-icons/dist/icons/repeat.svg?raw';
import rotateCcw from 'feather-icons/dist/icons/rotate-ccw.svg?raw';
import sun from 'feather-icons/dist/icons/sun.svg?raw';
import thermometer from 'feather-icons/dist/icons/thermometer.svg?raw';
import trendingDown from 'feather-icons/dist/icons/trending-down.svg?raw';
import triangle from 'feather-icons/dist/icons/triangle.svg?raw';
import unlock from 'feather-icons/dist/icons/unlock.svg?raw';
import volume2 from 'feather-icons/dist/icons/volume-2.svg?raw';
import wifiOff from 'feather-icons/dist/icons/wifi-off.svg?raw';
import wind from 'feather-icons/dist/icons/wind.svg?raw';
import x from 'feather-icons/dist/icons/x.svg?raw';
import zap from 'feather-icons/dist/icons/zap.svg?raw';
import { memo, type ReactElement } from 'react';

/** By their Feather names, which core/ also uses. */
const ICON_MARKUP = {
  'alert-triangle': alertTriangle,
  'align-center': alignCenter,
  'chevron-left': chevronLeft,
  'chevron-right': chevronRight,
  clock,
  cloud,
  'cloud-drizzle': cloudDrizzle,
  'cloud-lightning': cloudLightning,
  'cloud-rain': cloudRain,
  'cloud-snow': cloudSnow,
  grid,
  heart,
  image,
  'link-2': link2,
  maximize,
  minimize,
  moon,
  pause,
  play,
  'refresh-cw': refreshCw,
  repeat,
  'rotate-ccw': rotateCcw,
  sun,
  thermometer,
  'trending-down': trendingDown,
  triangle,
  unlock,
  'volume-2': volume2,
  'wifi-off': wifiOff,
  wind,
  x,
  zap,
};

export type IconName = keyof typeof ICON_MARKUP;

interface IconProps {
  name: IconName;
  size: number;
  isFilled?: boolean;
}

/** Memoized, because React parses the markup again on every render. */
export const Icon = memo(function Icon({ name, size, isFilled = false }: IconProps): ReactElement {
  return (
    <span
      className={isFilled ? 'icon icon-filled' : 'icon'}
      style={{ width: size, height: size }}
      aria-hidden
      dangerouslySetInnerHTML={{ __html: ICON_MARKUP[name] }}
    />
  );
});
