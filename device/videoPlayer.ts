import type { VideoPlayer } from "expo-video";
import { Platform } from "react-native";
import { SECOND } from "@/rules/clock/time";

/** A video player, in whole milliseconds. */
export type Playback = {
  position(): number;
  seekTo(ms: number): void;
  play(): void;
  pause(): void;
};

export type PlayerListener = {
  onProgress(positionMs: number, playing: boolean): void;
  onFailure(): void;
};

const PROGRESS_INTERVAL_S = 0.2;
/** Android multiplies the seconds by 1000 and truncates, which can land a millisecond short. */
const SEEK_BIAS_MS = Platform.OS === "android" ? 0.5 : 0;

/** Drives expo-video's player, which counts in seconds. Call `stop` before that one is released. */
export function drivePlayer(
  native: VideoPlayer,
  startAtMs: number,
  listener: PlayerListener,
): Playback & { stop(): void } {
  // Until the file has loaded, the player reads 0 and may drop a seek.
  let waitingAtMs: number | null = startAtMs;
  let playing = false;

  const position = (): number => waitingAtMs ?? Math.round(native.currentTime * SECOND);

  function seekTo(ms: number): void {
    if (waitingAtMs === null) native.currentTime = (ms + SEEK_BIAS_MS) / SECOND;
    else waitingAtMs = ms;
  }

  function onStatus({ status }: Pick<VideoPlayer, "status">): void {
    if (status === "error") listener.onFailure();
    if (status !== "readyToPlay" || waitingAtMs === null) return;
    const ms = waitingAtMs;
    waitingAtMs = null;
    if (ms > 0) seekTo(ms);
  }

  const subscriptions = [
    native.addListener("statusChange", onStatus),
    native.addListener("timeUpdate", ({ currentTime }) =>
      listener.onProgress(waitingAtMs ?? Math.round(currentTime * SECOND), playing),
    ),
    native.addListener("playingChange", ({ isPlaying }) => {
      playing = isPlaying;
      listener.onProgress(position(), playing);
    }),
  ];
  onStatus(native);
  native.timeUpdateEventInterval = PROGRESS_INTERVAL_S;

  return {
    position,
    seekTo,
    play: () => native.play(),
    pause: () => native.pause(),
    stop() {
      subscriptions.forEach((subscription) => subscription.remove());
      native.timeUpdateEventInterval = 0;
    },
  };
}
