import { computeFrame, type Frame } from '@core/story/frame';
import {
  advancePosition,
  getEndPositionS,
  getNextSpeed,
  START_POSITION_S,
  type PlaybackSpeed,
} from '@core/story/timeline';
import type { Story } from '@core/story/types';

const READOUT_INTERVAL_S = 0.1;
/** A longer gap between frames is a stall, and the story does not skip over it. */
const MAX_STEP_S = 0.25;
/** How long one segment waits for its pictures before the story goes on without them. */
export const MAX_BUFFERING_S = 4;
/** A segment waits at this time, when its empty frame has faded in. */
const BUFFERING_SEGMENT_TIME_S = 0.35;

export interface PlaybackState {
  frame: Frame;
  /** A recent frame for text, which changes at most 10 times a second during playback. */
  readoutFrame: Frame;
  isPlaying: boolean;
  speed: PlaybackSpeed;
}

/** The playback position. `useAnimationLoop` calls `advance` once for each display frame. */
export class PlaybackClock {
  state: PlaybackState;
  private readonly listeners = new Set<() => void>();
  private readoutAgeS = 0;
  private bufferingS = 0;

  constructor(
    private readonly story: Story,
    private readonly isSegmentLoading: (segmentIndex: number) => boolean,
  ) {
    const frame = computeFrame(story, START_POSITION_S);
    this.state = { frame, readoutFrame: frame, isPlaying: false, speed: 1 };
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** At the end, plays from the start. */
  play = (): void => {
    if (this.state.frame.positionS >= getEndPositionS(this.story)) this.seek(START_POSITION_S);
    this.update({ isPlaying: true });
  };

  pause = (): void => {
    this.update({ isPlaying: false, readoutFrame: this.state.frame });
  };

  togglePlayback = (): void => {
    if (this.state.isPlaying) this.pause();
    else this.play();
  };

  cycleSpeed = (): void => {
    this.update({ speed: getNextSpeed(this.state.speed) });
  };

  seek(positionS: number): void {
    const frame = computeFrame(this.story, positionS);
    this.update({ frame, readoutFrame: frame });
  }

  advance(elapsedS: number): void {
    const stepS = Math.min(elapsedS, MAX_STEP_S);
    const { frame: previousFrame, speed } = this.state;
    if (this.isBuffering(previousFrame)) {
      this.bufferingS += stepS;
      return;
    }
    const positionS = advancePosition(this.story, previousFrame.positionS, stepS, speed);
    const frame = computeFrame(this.story, positionS);
    if (frame.segmentIndex !== previousFrame.segmentIndex) this.bufferingS = 0;

    const isPlaying = positionS < getEndPositionS(this.story);
    this.readoutAgeS += stepS;
    const isReadoutDue = this.readoutAgeS >= READOUT_INTERVAL_S || !isPlaying;
    if (isReadoutDue) this.readoutAgeS = 0;
    this.update({ frame, isPlaying, readoutFrame: isReadoutDue ? frame : this.state.readoutFrame });
  }

  private isBuffering({ segmentTimeS, segmentIndex }: Frame): boolean {
    return (
      segmentTimeS >= BUFFERING_SEGMENT_TIME_S &&
      this.bufferingS < MAX_BUFFERING_S &&
      this.isSegmentLoading(segmentIndex)
    );
  }

  private update(changes: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }
}
