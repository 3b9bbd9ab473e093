import type { VideoPlayer } from "expo-video";
import type { AppStateStatus } from "react-native";
import { create } from "zustand";
import { drivePlayer, type Playback } from "@/device/videoPlayer";
import type { Tables } from "@/rules/core/model";
import { SECOND } from "@/rules/core/time";
import { resumePosition } from "@/rules/video/files";
import { selectFootage, selectVideo } from "@/rules/video/footage";
import { changeVideo } from "@/rules/video/keepingFrames";
import { carriedOver, fileAt, spotAt, type Reel, type ReelFile } from "@/rules/video/reel";
import { perform, useTables, useUnsaved } from "@/state/core/tables";

export const SPEEDS = [0.25, 0.5, 1, 1.5, 2] as const;

export type PlaybackState = {
  /** The position on the reel. It outlives each player, so the next one carries on from it. */
  atMs: number;
  playing: boolean;
  speed: number;
  /** The copy that could not be played. */
  failed?: string;
};

export const usePlayback = create<PlaybackState>(() => ({ atMs: 0, playing: false, speed: 1 }));

/** The copy that is at the playhead. */
export function useShownCopy(): string | undefined {
  const footage = useTables(selectFootage);
  return usePlayback(({ atMs }) => fileAt(footage, atMs)?.localUri);
}

export function forgetFailure(): void {
  usePlayback.setState({ failed: undefined });
}

/** A player stops a frame or two short of the length that the picker measured. */
const END_MARGIN_MS = 250;
const REMEMBER_EVERY_MS = 10 * SECOND;

/** The player of one copy, on the screen in front. */
let player: (Playback & { localUri: string }) | null = null;
/** Whether the next player to be connected plays at once. */
let startsPlaying = false;
/** Whether it was paused by `holdPlayback`, and not by the analyst. */
let held = false;
/** The position to remember while the player is away from it, showing clips. */
let bookmark: number | null = null;
let remembering: ReturnType<typeof setTimeout> | undefined;

const reel = (): Reel => selectFootage(useTables.getState());
const shownFile = (): ReelFile | undefined => fileAt(reel(), usePlayback.getState().atMs);
const isShown = (localUri: string): boolean => shownFile()?.localUri === localUri;

/** The player, unless it is about to make way for another file's. */
function current(): Playback | null {
  return player && isShown(player.localUri) ? player : null;
}

/** A time in the file that is showing, as a position. Only `leaveFile` leaves the file. */
function inShownFile(ms: number): number {
  const { startMs = 0, endMs = 0 } = shownFile() ?? {};
  return Math.min(startMs + ms, endMs < reel().durationMs ? endMs - 1 : endMs);
}

/** The position at this instant, which is ahead of the one in the store while the video plays. */
export function readPosition(): number {
  const ms = current()?.position();
  return ms === undefined ? usePlayback.getState().atMs : inShownFile(ms);
}

function remember(): void {
  clearTimeout(remembering);
  remembering = undefined;
  const atMs = bookmark ?? usePlayback.getState().atMs;
  const spot = spotAt(reel(), atMs);
  if (useUnsaved.getState().changes.length > 0) return;
  if (!spot || atMs === resumePosition(useTables.getState())) return;
  perform((tables) => changeVideo(tables, { leftAt: spot }));
}

function moveTo(atMs: number): void {
  if (atMs === usePlayback.getState().atMs) return;
  if (player) remembering ??= setTimeout(remember, REMEMBER_EVERY_MS);
  usePlayback.setState({ atMs });
}

export function rememberOnLeaving(state: AppStateStatus): void {
  if (state !== "active" && player) remember();
}

/** When the files change the player keeps its frame, unless that has gone or the change names one. */
export function resetPlayback(tables: Tables, before: Tables): void {
  const [video, old] = [selectVideo(tables), selectVideo(before)];
  if (video?.files === old?.files) return;
  const keeps = video?.id === old?.id && video?.leftAt === old?.leftAt;
  const wasMs = bookmark ?? usePlayback.getState().atMs;
  const keptMs = keeps ? carriedOver(selectFootage(before), selectFootage(tables), wasMs) : null;
  player?.pause();
  [bookmark, startsPlaying] = [null, false];
  usePlayback.setState({ atMs: keptMs ?? resumePosition(tables), playing: false });
  current()?.seekTo(usePlayback.getState().atMs - (shownFile()?.startMs ?? 0));
}

/** Makes the commands below act on the player of a copy, until the returned function is called. */
export function connectPlayer(localUri: string, native: VideoPlayer): () => void {
  const driven = drivePlayer(native, readPosition() - (shownFile()?.startMs ?? 0), {
    onProgress: (ms) => isShown(localUri) && moveTo(inShownFile(ms)),
    onPlaying: (playing) => isShown(localUri) && notePlaying(playing),
    onEnded: () => isShown(localUri) && leaveFile(),
    onFailure: () => usePlayback.setState({ failed: localUri }),
  });
  const connected = (player = { ...driven, localUri });
  if (startsPlaying) play();
  else usePlayback.setState({ playing: false });
  return () => {
    driven.stop();
    if (player !== connected) return;
    const atMs = readPosition();
    player = null;
    usePlayback.setState({ atMs, playing: startsPlaying });
    remember();
  };
}

function notePlaying(playing: boolean): void {
  if (playing !== usePlayback.getState().playing) usePlayback.setState({ playing });
}

/** A file has played to its end, so the next one takes over. */
function leaveFile(): void {
  const endMs = shownFile()?.endMs ?? 0;
  // A player may already have said that it stopped.
  usePlayback.setState({ playing: true });
  if (endMs < reel().durationMs) return seekTo(endMs);
  moveTo(endMs);
  if (usePlayback.getState().atMs === endMs) pause();
}

/** The last position that playing can be counted on to report. */
export function lastPosition(): number {
  return reel().durationMs - END_MARGIN_MS;
}

export function seekTo(toMs: number): void {
  const atMs = Math.round(Math.min(reel().durationMs, Math.max(0, toMs)));
  const file = fileAt(reel(), atMs);
  if (!file) return;
  const changesFile = !isShown(file.localUri);
  // A file may be left and come back to before its player has been taken down.
  const itsPlayer = player?.localUri === file.localUri ? player : null;
  const { playing, speed } = usePlayback.getState();
  if (changesFile) startsPlaying = playing && !itsPlayer;
  itsPlayer?.seekTo(atMs - file.startMs);
  const left = changesFile && current();
  moveTo(atMs);
  if (!changesFile || !isShown(file.localUri)) return;
  if (left) left.pause();
  if (playing && usePlayback.getState().playing) itsPlayer?.play(speed);
  if (!player) remember();
}

export function skipBy(ms: number): void {
  seekTo(readPosition() + ms);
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
  notePlaying(false);
}

/** At the end of the reel it starts again. */
export function togglePlayback(): void {
  if (usePlayback.getState().playing) return pause();
  if (readPosition() >= lastPosition()) seekTo(0);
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
  bookmark ??= readPosition();
}

/** Gives up the bookmark, and pauses there. */
export function returnToBookmark(): void {
  const atMs = bookmark;
  if (atMs === null) return;
  bookmark = null;
  pause();
  seekTo(atMs);
}
