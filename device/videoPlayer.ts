import type { VideoPlayer } from "expo-video";
import { Platform } from "react-native";
import { SECOND } from "@/rules/core/time";

/** A video player, in whole milliseconds. */
export type Playback = {
  position(): number;
  seekTo(ms: number): void;
  /** Plays at this speed, where 1 is life's. */
  play(speed: number): void;
  pause(): void;
};

export type PlayerListener = {
  onProgress(positionMs: number): void;
  /** It started or stopped, perhaps unasked: at the file's end, or for a phone call. */
  onPlaying(playing: boolean): void;
  onFailure(): void;
};

const PROGRESS_INTERVAL_S = 0.2;
/** Android multiplies the seconds by 1000 and truncates, which can land a millisecond short. */
const SEEK_BIAS_MS = Platform.OS === "android" ? 0.5 : 0;
const LONGEST_SEEK_MS = 2 * SECOND;

// A browser rejects a play that a pause overtakes, and expo-video leaves that promise unhandled.
if (Platform.OS === "web") {
  globalThis.addEventListener("unhandledrejection", (event) => {
    if (/^AbortError: .*play\(\)/.test(String(event.reason))) event.preventDefault();
  });
}

/** Drives expo-video's player, which counts in seconds. Call `stop` before that one is released. */
export function drivePlayer(
  native: VideoPlayer,
  startAtMs: number,
  listener: PlayerListener,
): Playback & { stop(): void } {
  // Until the file has loaded, the player reads 0 and may drop a seek.
  let waiting: { atMs: number; speed: number | null } | null = { atMs: startAtMs, speed: null };
  // A phone's player goes on reading the old position for a moment after a seek.
  let seeking: { fromMs: number; toMs: number; until: number } | null = null;
  let buffering = false;
  let paused = true;

  const read = (): number => Math.round(native.currentTime * SECOND);

  function position(): number {
    if (waiting) return waiting.atMs;
    const ms = read();
    if (seeking && performance.now() < seeking.until) {
      if (Math.abs(ms - seeking.fromMs) < Math.abs(ms - seeking.toMs)) return seeking.toMs;
    }
    seeking = null;
    return ms;
  }

  function seekTo(toMs: number): void {
    if (waiting) return void (waiting.atMs = toMs);
    const fromMs = read();
    native.currentTime = (toMs + SEEK_BIAS_MS) / SECOND;
    seeking = read() === toMs ? null : { fromMs, toMs, until: performance.now() + LONGEST_SEEK_MS };
  }

  function play(speed: number): void {
    if (waiting) return void (waiting.speed = speed);
    // Set only here, because on iOS setting the rate starts a paused player.
    native.playbackRate = speed;
    paused = false;
    native.play();
  }

  function pause(): void {
    paused = true;
    if (waiting) waiting.speed = null;
    else native.pause();
  }

  function onStatus({ status }: Pick<VideoPlayer, "status">): void {
    buffering = status === "loading";
    if (status === "error") listener.onFailure();
    if (status !== "readyToPlay" || !waiting) return;
    const { atMs, speed } = waiting;
    waiting = null;
    if (atMs > 0) seekTo(atMs);
    if (speed !== null) play(speed);
  }

  const subscriptions = [
    native.addListener("statusChange", onStatus),
    native.addListener("timeUpdate", () => listener.onProgress(position())),
    native.addListener("playingChange", ({ isPlaying }) => {
      // A phone's player also says that it has stopped while it fills its buffer after a seek.
      if (isPlaying || paused || !buffering) listener.onPlaying(isPlaying);
    }),
  ];
  onStatus(native);
  native.timeUpdateEventInterval = PROGRESS_INTERVAL_S;

  return {
    position,
    seekTo,
    play,
    pause,
    stop() {
      subscriptions.forEach((subscription) => subscription.remove());
      native.timeUpdateEventInterval = 0;
    },
  };
}
