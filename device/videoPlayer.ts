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
  /** It started or stopped, perhaps unasked, as for a phone call. */
  onPlaying(playing: boolean): void;
  /** It has played to the end of its file, and is paused there. */
  onEnded(): void;
  onFailure(): void;
};

const PROGRESS_INTERVAL_S = 0.2;
/** Android multiplies the seconds by 1000 and truncates, which can land a millisecond short. */
const SEEK_BIAS_MS = Platform.OS === "android" ? 0.5 : 0;
const LONGEST_SEEK_MS = 2 * SECOND;
/** A player may land on the frame next to the one that it was sent to. */
const SEEK_TOLERANCE_MS = 50;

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
  let seeking: { toMs: number; since: number; plays: boolean } | null = null;
  let buffering = false;
  let paused = true;
  let rate = 1;

  /** Whether the player can have got to `ms` by playing on from the last seek. */
  function isAfterSeek(ms: number): boolean {
    if (!seeking) return true;
    const takenMs = performance.now() - seeking.since;
    const [aheadMs, playedMs] = [ms - seeking.toMs, seeking.plays ? takenMs * rate : 0];
    const isInReach = aheadMs >= -SEEK_TOLERANCE_MS && aheadMs <= playedMs + SEEK_TOLERANCE_MS;
    return isInReach || takenMs > LONGEST_SEEK_MS;
  }

  /** On Android this waits for the UI thread, so it is for touches, and progress comes by events. */
  function position(): number {
    if (waiting) return waiting.atMs;
    const ms = Math.round(native.currentTime * SECOND);
    return seeking && !isAfterSeek(ms) ? seeking.toMs : ms;
  }

  function onTime({ currentTime }: { currentTime: number }): void {
    const ms = Math.round(currentTime * SECOND);
    if (waiting || !isAfterSeek(ms)) return;
    seeking = null;
    listener.onProgress(ms);
  }

  function seekTo(toMs: number): void {
    if (waiting) return void (waiting.atMs = toMs);
    seeking = { toMs, since: performance.now(), plays: !paused };
    native.currentTime = (toMs + SEEK_BIAS_MS) / SECOND;
  }

  function play(speed: number): void {
    if (waiting) return void (waiting.speed = speed);
    // Set only here, because on iOS setting the rate starts a paused player.
    native.playbackRate = rate = speed;
    paused = false;
    if (seeking) seeking.plays = true;
    native.play();
  }

  function pause(): void {
    paused = true;
    if (waiting) waiting.speed = null;
    else native.pause();
  }

  /** Android's player is not paused by the end of its file, and would play after the next seek. */
  function onEnd(): void {
    if (paused) return;
    pause();
    listener.onEnded();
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
    native.addListener("timeUpdate", onTime),
    native.addListener("playToEnd", onEnd),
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
