import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { OUTLINE_SIZE } from '@core/route/outline';
import { colors } from '@core/theme/colors';

import { CARD_HEIGHT, CARD_WIDTH } from './cardLayout';

const CENTER = { x: 920, y: CARD_HEIGHT / 2 };
const ROUTE_SIZE = 440;
const ROUTE_SCALE = ROUTE_SIZE / OUTLINE_SIZE;
const STROKE_WIDTH = 7;
const GLOW_RADIUS = 520;
const PLAY_SYMBOL = { radius: 104, path: 'M47 0L-23 41L-23 -41Z' };

/** The glow and the route of the preview card; a play symbol when `routePath` is empty. */
export function CardArtwork({ routePath }: { routePath: string }): ReactElement {
  return (
    <Svg viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient
          id="cardGlow"
          gradientUnits="userSpaceOnUse"
          cx={CENTER.x}
          cy={CENTER.y}
          r={GLOW_RADIUS}
        >
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.15} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={CARD_WIDTH} height={CARD_HEIGHT} fill="url(#cardGlow)" />
      <G transform={`translate(${CENTER.x} ${CENTER.y})`}>
        {routePath === '' ? (
          <>
            <Circle
              r={PLAY_SYMBOL.radius}
              fill="none"
              stroke={colors.accent}
              strokeWidth={STROKE_WIDTH}
            />
            <Path d={PLAY_SYMBOL.path} fill={colors.accent} />
          </>
        ) : (
          <Path
            d={routePath}
            transform={`translate(${-ROUTE_SIZE / 2} ${-ROUTE_SIZE / 2}) scale(${ROUTE_SCALE})`}
            fill="none"
            stroke={colors.accent}
            strokeWidth={STROKE_WIDTH / ROUTE_SCALE}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </G>
    </Svg>
  );
}
