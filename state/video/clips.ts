import { createSelector } from "reselect";
import { create } from "zustand";
import type { Entry, Tables } from "@/rules/core/model";
import { Refusal } from "@/rules/core/refusal";
import { changeSettings } from "@/rules/core/settings";
import { formatClock } from "@/rules/core/time";
import { EVERYTHING, select, type Selection } from "@/rules/log/selection";
import {
  clipBeside,
  clipOf,
  clipsOf,
  clipWith,
  entryAt,
  type Clip,
  type ClipLength,
} from "@/rules/video/clips";
import { frameOf, selectFootage, stretchOf, timeIn } from "@/rules/video/footage";
import { setCaption } from "@/rules/video/playlist";
import { perform, useTables } from "@/state/core/tables";
import { showRefusal } from "@/state/core/toast";
import { useSelection } from "@/state/log/selection";
import * as playback from "./playback";
import type { PlaybackState } from "./playback";
import { askForKickoff } from "./videoSync";

/** The clip that is showing, while those of a selection are being watched. */
export const useWatching = create<{ clip: Clip | null; selection: Selection; repeats: boolean }>(
  () => ({ clip: null, selection: EVERYTHING, repeats: false }),
);

export const selectClips: (tables: Tables, selection: Selection) => Clip[] = createSelector(
  [(tables: Tables) => tables, select],
  clipsOf,
);

function currentClips(): Clip[] {
  return selectClips(useTables.getState(), useWatching.getState().selection);
}

/** Whether the seek under way is this module's own, which must not count as a clip's end. */
let seeking = false;

function showClip(clip: Clip): void {
  playback.setBookmark();
  seeking = true;
  playback.seekTo(clip.fromMs);
  seeking = false;
  useWatching.setState({ clip });
}

function playClip(clip: Clip): void {
  showClip(clip);
  playback.play();
}

/** Plays a selection's clips in turn, from the first or an entry's. Tells whether there is one. */
export function watchClips(selection = useSelection.getState(), from?: Entry): boolean {
  const clips = selectClips(useTables.getState(), selection);
  const first = from ? clipWith(clips, from.id) : clips[0];
  if (!first) return false;
  useWatching.setState({ selection });
  playClip(first);
  return true;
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

/** The player goes back to where it was before the clips, since tagging goes on from there. */
export function stopWatching(): void {
  if (useWatching.getState().clip) useWatching.setState({ clip: null, repeats: false });
  playback.returnToBookmark();
}

function isOver(clip: Clip, atMs: number): boolean {
  return atMs >= Math.min(clip.toMs, playback.lastPosition());
}

/** Play and pause. After the last clip, play starts from the first again. */
export function togglePlaying(): void {
  const { clip, repeats } = useWatching.getState();
  const { playing, atMs } = playback.usePlayback.getState();
  if (!clip || playing || !isOver(clip, atMs)) return playback.togglePlayback();
  const next = repeats ? clip : (clipBeside(currentClips(), clip, "next") ?? currentClips()[0]);
  playClip(next ?? clip);
}

export function advanceClips({ atMs, playing }: PlaybackState, before: PlaybackState): void {
  const { clip, repeats } = useWatching.getState();
  if (!clip || seeking || !playing || atMs === before.atMs || !isOver(clip, atMs)) return;
  if (repeats) playClip(clip);
  else goToClip("next");
}

/**
 * The clip that is showing takes up a correction to the entry at the playhead, even one that takes
 * the entry out of the selection. If that entry is deleted, a neighbour takes its place.
 */
export function keepClipShown(tables: Tables, before: Tables): void {
  const { clip, selection } = useWatching.getState();
  if (!clip) return;
  if (tables.videos[0]?.files !== before.videos[0]?.files) return stopWatching();
  const [footage, old] = [selectFootage(tables), selectFootage(before)];
  const was = entryAt(old, clip, playback.usePlayback.getState().atMs);
  const now = select(tables, EVERYTHING).find(({ id }) => id === was.id);
  const clips = selectClips(tables, selection);
  const own = now && (clipWith(clips, now.id) ?? clipOf(tables, now));
  if (own && frameOf(footage, now) === frameOf(old, was))
    return useWatching.setState({ clip: own });
  const [rest] = clip.entries.flatMap(({ id }) => clipWith(clips, id) ?? []);
  const next = own ?? rest ?? clipBeside(clips, clip, "next") ?? clips.at(-1);
  if (next) showClip(next);
  else stopWatching();
}

/** Says why an entry has no frame. */
export function explainAbsence(entry: Entry): void {
  const footage = selectFootage(useTables.getState());
  const stretch = stretchOf(footage, entry.period);
  if (!stretch) return askForKickoff(entry.period);
  const side = frameOf(footage, entry) === "before" ? "before" : "after";
  const edgeMs = side === "before" ? stretch.earliestMs : stretch.toMs;
  const time = formatClock(timeIn(stretch, edgeMs).clockMs);
  showRefusal(new Refusal(`video.outside.${side}`, { time }));
}

/** Seeks to an entry's exact moment, or plays its clip while clips are being watched. */
export function showEntry(entry: Entry): void {
  const { clip, selection } = useWatching.getState();
  if (clip && watchClips(selection, entry)) return;
  const atMs = frameOf(selectFootage(useTables.getState()), entry);
  if (typeof atMs === "string") explainAbsence(entry);
  else playback.seekTo(atMs);
}

export function setClipSide(side: keyof ClipLength, ms: number): void {
  const field = side === "beforeMs" ? "clipBeforeMs" : "clipAfterMs";
  perform((tables) => changeSettings(tables, { [field]: ms }));
}

export function saveCaption(entryId: number, typed: string): void {
  perform((tables) => setCaption(tables, entryId, typed));
}
