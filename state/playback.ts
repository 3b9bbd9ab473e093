import { create } from "zustand";
import type { Playback } from "@/device/videoPlayer";
import { i18n } from "@/i18n";
import { periodName } from "@/i18n/periods";
import { formatClock, type MatchTime } from "@/rules/clock/time";
import type { Period, Tables } from "@/rules/core/model";
import { Refusal } from "@/rules/core/refusal";
import { selectFormat } from "@/rules/match/match";
import { nearestMarker } from "@/rules/video/markers";
import { positionOf, selectVideo } from "@/rules/video/video";
import { useTables } from "./tables";
import { showRefusal } from "./toast";

/** The position outlives each screen's player, so the next one carries on from it. */
export const usePlayback = create(() => ({ positionMs: 0, playing: false }));

/** A player stops a frame or two short of the length that the picker measured. */
const END_MARGIN_MS = 250;

let player: Playback | null = null;

export function resetPlayback(tables: Tables, before: Tables): void {
  if (selectVideo(tables)?.localUri === selectVideo(before)?.localUri) return;
  player = null;
  usePlayback.setState({ positionMs: 0, playing: false });
}

/** Makes the commands below act on `next`, until the returned function is called. */
export function connectPlayer(next: Playback): () => void {
  player = next;
  return () => {
    if (player !== next) return;
    player = null;
    usePlayback.setState({ positionMs: next.position(), playing: false });
  };
}

export function reportProgress(positionMs: number, playing: boolean): void {
  const shown = usePlayback.getState();
  if (positionMs === shown.positionMs && playing === shown.playing) return;
  usePlayback.setState({ positionMs, playing });
}

/** The position at this instant, which is ahead of the one on screen while the video plays. */
export function readPosition(): number {
  return player?.position() ?? usePlayback.getState().positionMs;
}

function duration(): number {
  return selectVideo(useTables.getState())?.durationMs ?? 0;
}

export function seekTo(ms: number): void {
  const positionMs = Math.round(Math.min(duration(), Math.max(0, ms)));
  player?.seekTo(positionMs);
  usePlayback.setState({ positionMs });
}

/** Seeks to the event nearest to `ms` if one is within reach, or else to `ms`. */
export function seekNear(ms: number, reachMs: number): void {
  const tables = useTables.getState();
  const video = selectVideo(tables);
  const marker = video && nearestMarker(video, tables.events, ms);
  seekTo(marker && Math.abs(marker.atMs - ms) <= reachMs ? marker.atMs : ms);
}

export function skipBy(ms: number): void {
  seekTo(usePlayback.getState().positionMs + ms);
}

export function pause(): void {
  player?.pause();
}

export function togglePlayback(): void {
  if (usePlayback.getState().playing) return pause();
  if (readPosition() >= duration() - END_MARGIN_MS) seekTo(0);
  player?.play();
}

export function askForKickoff(period: Period): void {
  pause();
  showRefusal(
    new Refusal("video.needsKickoff", {
      period: periodName(i18n.t, period, selectFormat(useTables.getState())),
    }),
  );
}

/** Seeks to a moment of the match, or says why not. */
export function seekToMoment(moment: MatchTime): void {
  const video = selectVideo(useTables.getState());
  if (!video) return;
  const position = positionOf(video, moment);
  if (position === null) {
    askForKickoff(moment.period);
  } else if (position > video.durationMs) {
    const values = { time: formatClock(position), end: formatClock(video.durationMs) };
    showRefusal(new Refusal("video.markerPastEnd", values));
  } else {
    seekTo(position);
  }
}
