import { AppState } from "react-native";
import { create } from "zustand";
import type { Playback } from "@/device/videoPlayer";
import type { Tables } from "@/rules/core/model";
import { SECOND } from "@/rules/core/time";
import { rememberSpot, resumeSpot } from "@/rules/video/files";
import {
  fileAfter,
  findFile,
  selectFootage,
  selectVideo,
  stretchesIn,
  type Spot,
} from "@/rules/video/footage";
import { perform, useTables } from "@/state/core/tables";

export const SPEEDS = [0.25, 0.5, 1, 1.5, 2] as const;

/** It outlives each screen's player, so the next one carries on from it. */
export const usePlayback = create(() => ({ fileId: 1, atMs: 0, playing: false, speed: 1 }));

/** A player stops a frame or two short of the length that the picker measured. */
const END_MARGIN_MS = 250;
const REMEMBER_EVERY_MS = 10 * SECOND;

let player: (Playback & { fileId: number }) | null = null;
/** Whether the next player to be connected plays at once. */
let startsPlaying = false;
/** Whether it was paused by `holdPlayback`, and not by the analyst. */
let held = false;
/** The position to remember while the player is away from it, showing clips. */
let bookmark: Spot | null = null;
let remembering: ReturnType<typeof setTimeout> | undefined;

/** The player, unless it is about to make way for another file's. */
function current(): Playback | null {
  return player?.fileId === usePlayback.getState().fileId ? player : null;
}

/** The frame at this instant, which is ahead of the one in the store while the video plays. */
export function readSpot(): Spot {
  const { fileId, atMs } = usePlayback.getState();
  return { fileId, atMs: current()?.position() ?? atMs };
}

function remember(): void {
  clearTimeout(remembering);
  remembering = undefined;
  const [video, spot] = [selectVideo(useTables.getState()), bookmark ?? readSpot()];
  const stored = video && resumeSpot(video);
  if (!stored || (stored.fileId === spot.fileId && stored.atMs === spot.atMs)) return;
  perform((tables) => rememberSpot(tables, spot));
}

function moveTo(atMs: number): void {
  if (atMs === usePlayback.getState().atMs) return;
  if (player) remembering ??= setTimeout(remember, REMEMBER_EVERY_MS);
  usePlayback.setState({ atMs });
}

AppState.addEventListener("change", (state) => state !== "active" && player && remember());

/** When the files change, or the data opens, a player with no file goes to where the video was left. */
export function resetPlayback(tables: Tables, before: Tables): void {
  const video = selectVideo(tables);
  const [files, old] = [video?.files ?? [], selectVideo(before)?.files ?? []];
  if (tables.videos === before.videos || files === old) return;
  if (files.some((file) => file.id === player?.fileId && old.includes(file))) return;
  [player, bookmark, startsPlaying] = [null, null, false];
  usePlayback.setState({ ...(video && resumeSpot(video)), playing: false });
}

/** Makes the commands below act on `next`, until the returned function is called. */
export function connectPlayer(fileId: number, next: Playback): () => void {
  const connected = (player = { ...next, fileId });
  if (startsPlaying) play();
  else usePlayback.setState({ playing: false });
  return () => {
    if (player !== connected) return;
    const spot = readSpot();
    player = null;
    usePlayback.setState({ ...spot, playing: startsPlaying });
    remember();
  };
}

export function reportProgress(fileId: number, atMs: number): void {
  if (fileId === usePlayback.getState().fileId) moveTo(atMs);
}

export function reportPlaying(fileId: number, playing: boolean): void {
  if (fileId !== usePlayback.getState().fileId) return;
  // The position first, so that a clip that ran to the file's end is seen to have been playing.
  const { atMs } = readSpot();
  moveTo(atMs);
  const now = usePlayback.getState();
  const movedOn = now.fileId !== fileId || now.atMs !== atMs;
  if (!movedOn && now.playing !== playing) usePlayback.setState({ playing });
}

/** The last position that playing can be counted on to reach in a file. */
export function endOf(fileId: number): number {
  return (findFile(selectFootage(useTables.getState()), fileId)?.durationMs ?? 0) - END_MARGIN_MS;
}

export function seekTo(spot: Spot): void {
  const file = findFile(selectFootage(useTables.getState()), spot.fileId);
  if (!file) return;
  const atMs = Math.round(Math.min(file.durationMs, Math.max(0, spot.atMs)));
  if (file.id === usePlayback.getState().fileId) {
    current()?.seekTo(atMs);
    return moveTo(atMs);
  }
  keepPlaying();
  current()?.pause();
  usePlayback.setState({ fileId: file.id, atMs });
  // It may have been left and come back to before its player was taken down.
  current()?.seekTo(atMs);
  if (startsPlaying) play();
  if (!player) remember();
}

export function seekInFile(atMs: number): void {
  seekTo({ fileId: usePlayback.getState().fileId, atMs });
}

/** Goes to where a file's first period begins. */
export function showFile(fileId: number): void {
  const [first] = stretchesIn(selectFootage(useTables.getState()), fileId);
  if (fileId !== usePlayback.getState().fileId) seekTo({ fileId, atMs: first?.fromMs ?? 0 });
}

export function skipBy(ms: number): void {
  seekInFile(readSpot().atMs + ms);
}

/** A step is for finding one frame, so it pauses. */
export function stepBy(ms: number): void {
  pause();
  skipBy(ms);
}

export function play(): void {
  held = false;
  startsPlaying = !current();
  current()?.play(usePlayback.getState().speed);
  usePlayback.setState({ playing: true });
}

export function pause(): void {
  held = startsPlaying = false;
  current()?.pause();
  if (usePlayback.getState().playing) usePlayback.setState({ playing: false });
}

/** At the end of a file it goes on to the next, and after the last to the first. */
export function togglePlayback(): void {
  if (usePlayback.getState().playing) return pause();
  const { fileId, atMs } = readSpot();
  const next = fileAfter(selectFootage(useTables.getState()), fileId);
  if (atMs >= endOf(fileId)) seekTo({ fileId: next, atMs: 0 });
  play();
}

export function setSpeed(speed: number): void {
  usePlayback.setState({ speed });
  if (usePlayback.getState().playing) play();
}

/** Call before another player takes over, to have it go on playing if this one is. */
export function keepPlaying(): void {
  startsPlaying = usePlayback.getState().playing;
}

/** Pauses until it is called with `false`, unless the analyst plays or pauses in between. */
export function holdPlayback(hold: boolean): void {
  if (!hold && held) play();
  if (!hold || !usePlayback.getState().playing) return;
  pause();
  held = true;
}

/** Keeps the present position as the remembered one, wherever the player goes from here. */
export function setBookmark(): void {
  bookmark ??= readSpot();
}

/** Gives up the bookmark, and returns it. */
export function takeBookmark(): Spot | null {
  const spot = bookmark;
  bookmark = null;
  return spot;
}
