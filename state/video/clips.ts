import { createSelector } from "reselect";
import { create } from "zustand";
import type { Entry, Tables } from "@/rules/core/model";
import { Refusal } from "@/rules/core/refusal";
import { changeSettings, selectSettings } from "@/rules/core/settings";
import { formatClock } from "@/rules/core/time";
import { select, type Selection } from "@/rules/log/selection";
import {
  clipBeside,
  clipLengthOf,
  clipsOf,
  clipWith,
  type Clip,
  type ClipLength,
} from "@/rules/video/clips";
import { selectFootage, spotOf, stretchOf, timeIn } from "@/rules/video/footage";
import { perform, useTables } from "@/state/core/tables";
import { showRefusal } from "@/state/core/toast";
import { useSelection } from "@/state/log/selection";
import * as playback from "./playback";
import { askForKickoff } from "./videoSync";

/** The clip that is showing, while the selection's clips are being watched. */
export const useWatching = create<{ clip: Clip | null; repeats: boolean }>(() => ({
  clip: null,
  repeats: false,
}));

export const selectClipLength: (tables: Tables) => ClipLength = createSelector(
  [selectSettings],
  clipLengthOf,
);

export const selectClips: (tables: Tables, selection: Selection) => Clip[] = createSelector(
  [selectFootage, select, selectClipLength],
  clipsOf,
);

function currentClips(): Clip[] {
  return selectClips(useTables.getState(), useSelection.getState());
}

function playClip(clip: Clip): void {
  playback.setBookmark();
  // In this order, or the position that is being left could pass for the new clip's end.
  playback.seekTo({ fileId: clip.fileId, atMs: clip.fromMs });
  useWatching.setState({ clip });
  playback.play();
}

/** Plays the selection's clips in turn, and tells whether there are any. */
export function watchClips(): boolean {
  const [first] = currentClips();
  if (first) playClip(first);
  return first !== undefined;
}

/** Before the first clip it starts that one again, and after the last it stops. */
export function goToClip(way: "next" | "previous"): void {
  const { clip } = useWatching.getState();
  const other = clip && clipBeside(currentClips(), clip, way);
  if (other) playClip(other);
  else if (clip && way === "previous") playClip(clip);
  else playback.pause();
}

export function toggleRepeat(): void {
  useWatching.setState(({ repeats }) => ({ repeats: !repeats }));
}

/** The player stays where it is. */
export function stopWatching(): void {
  playback.takeBookmark();
  if (useWatching.getState().clip) useWatching.setState({ clip: null, repeats: false });
}

/** The player goes back to where it was before the clips, since tagging goes on from there. */
export function leaveClips(): void {
  const spot = playback.takeBookmark();
  stopWatching();
  if (!spot) return;
  playback.pause();
  playback.seekTo(spot);
}

function isOver(clip: Clip, atMs: number): boolean {
  return atMs >= Math.min(clip.toMs, playback.endOf(clip.fileId));
}

/** Play and pause. After the last clip, play starts from the first again. */
export function togglePlaying(): void {
  const { clip, repeats } = useWatching.getState();
  const { playing, atMs } = playback.usePlayback.getState();
  if (!clip || playing || !isOver(clip, atMs)) return playback.togglePlayback();
  const next = repeats ? clip : (clipBeside(currentClips(), clip, "next") ?? currentClips()[0]);
  playClip(next ?? clip);
}

/** Whether the seek under way is this module's own, which must not count as a clip's end. */
let advancing = false;

type Position = ReturnType<typeof playback.usePlayback.getState>;

export function advanceClips({ fileId, atMs, playing }: Position, before: Position): void {
  const { clip, repeats } = useWatching.getState();
  if (!clip || advancing || !playing || atMs === before.atMs) return;
  if (fileId !== clip.fileId || !isOver(clip, atMs)) return;
  advancing = true;
  if (repeats) playClip(clip);
  else goToClip("next");
  advancing = false;
}

/** The clip that is showing follows a correction to its entries, and goes with its file. */
export function keepClipShown(tables: Tables, before: Tables): void {
  const { clip } = useWatching.getState();
  if (!clip) return;
  if (selectFootage(tables).files !== selectFootage(before).files) return stopWatching();
  const clips = selectClips(tables, useSelection.getState());
  if (clips === selectClips(before, useSelection.getState())) return;
  const [corrected] = clip.entries.flatMap(({ id }) => clipWith(clips, id) ?? []);
  if (corrected) useWatching.setState({ clip: corrected });
}

/** Seeks to an entry's exact moment, or plays its clip while clips are being watched. */
export function showEntry(entry: Entry): void {
  const footage = selectFootage(useTables.getState());
  const [spot, stretch] = [spotOf(footage, entry), stretchOf(footage, entry.period)];
  const clip = useWatching.getState().clip && clipWith(currentClips(), entry.id);
  if (clip) return playClip(clip);
  if (typeof spot !== "string") return playback.seekTo(spot);
  if (!stretch) return askForKickoff(entry.period);
  const edge = timeIn(stretch, spot === "before" ? stretch.fromMs : stretch.toMs);
  showRefusal(
    new Refusal(`video.outside.${spot === "before" ? "before" : "after"}`, {
      time: formatClock(edge.clockMs),
    }),
  );
}

export function setClipLength({ beforeMs, afterMs }: ClipLength): void {
  perform((tables) => changeSettings(tables, { clipBeforeMs: beforeMs, clipAfterMs: afterMs }));
}
