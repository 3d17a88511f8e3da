import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import type { Playhead } from '@/features/story/usePlayback';
import { type Camera, computeCamera } from '@core/story/camera';
import type { StoryLayout } from '@core/story/layout';

export type CameraValue = DerivedValue<Camera>;

export function useCamera({ positionS }: Playhead, { cameraPath }: StoryLayout): CameraValue {
  return useDerivedValue(() => computeCamera(cameraPath, positionS.get()));
}
