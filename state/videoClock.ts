import { create } from "zustand";
import { i18n } from "@/i18n";
import type { MatchTime } from "@/rules/clock/time";
import type { Period, Tables } from "@/rules/core/model";
import { selectMatch } from "@/rules/match/match";
import { kickoffOf, overdueKickoff, selectVideo, timeAt } from "@/rules/video/video";
import { followTime, tick, type TimeSource } from "./clock";
import { confirm } from "./confirm";
import { askForKickoff, pause, readPosition, seekTo, usePlayback } from "./playback";
import { useTables } from "./tables";
import { showRefusal } from "./toast";
import { saveKickoff } from "./video";

/** The period whose kickoff must be found before tagging goes on, and the one that ran into it. */
type Question = { period: Period | null; overrun: Period | null };

const NO_QUESTION: Question = { period: null, overrun: null };

export const useKickoffQuestion = create<Question>(() => NO_QUESTION);

let following = false;
/** A period chosen in the selector that has no kickoff yet. */
let chosen: Period | null = null;
/** The periods that the analyst says really ran that long. */
const ranLong = new Set<Period>();

function readingAt(positionMs: number): { time: MatchTime; question: Question } {
  const tables = useTables.getState();
  const [match, video] = [selectMatch(tables), selectVideo(tables)];
  if (!match || !video) return { time: { period: 1, clockMs: 0 }, question: NO_QUESTION };
  if (chosen && kickoffOf(video, chosen) === null) {
    return { time: { period: chosen, clockMs: 0 }, question: { period: chosen, overrun: null } };
  }
  const time = timeAt(video, positionMs, match);
  const period = !ranLong.has(time.period) && overdueKickoff(video, time, match);
  return { time, question: period ? { period, overrun: time.period } : NO_QUESTION };
}

function refresh(): void {
  useKickoffQuestion.setState(readingAt(usePlayback.getState().positionMs).question);
  tick();
}

const VIDEO: TimeSource = {
  show: () => readingAt(usePlayback.getState().positionMs).time,

  stamp() {
    const { time, question } = readingAt(readPosition());
    if (question.period === null) return time;
    askForKickoff(question.period);
    return null;
  },

  switchPeriod(period) {
    const video = selectVideo(useTables.getState());
    if (!video || period === VIDEO.show().period) return;
    const kickoff = kickoffOf(video, period);
    chosen = kickoff === null ? period : null;
    pause();
    if (kickoff !== null) seekTo(kickoff);
    refresh();
  },
};

export function keepVideoClock(tables: Tables, before: Tables): void {
  if (selectVideo(tables)?.localUri !== selectVideo(before)?.localUri) ranLong.clear();
  if (following && tables.videos !== before.videos) refresh();
}

/** Resolves to whether tags may take the video's time: while the match clock runs, it asks. */
export async function confirmFollowingVideo(): Promise<boolean> {
  if (selectMatch(useTables.getState())?.runningSince === null) return true;
  return confirm({
    title: i18n.t("video.liveTitle"),
    message: i18n.t("video.liveMessage"),
    confirmLabel: i18n.t("video.follow"),
  });
}

/** Tags take the video's time until the returned function is called. The match clock is left alone. */
export function followVideo(): () => void {
  following = true;
  const stops = [usePlayback.subscribe(refresh), followTime(VIDEO)];
  refresh();
  return () => {
    stops.forEach((stop) => stop());
    following = false;
    chosen = null;
    useKickoffQuestion.setState(NO_QUESTION);
  };
}

export async function answerKickoffHere(): Promise<void> {
  const { period } = useKickoffQuestion.getState();
  const refusal = period && (await saveKickoff(period, readPosition()));
  if (refusal) showRefusal(refusal);
}

/** Takes back the chosen period, or lets the one that overran go on. */
export function dismissKickoffQuestion(): void {
  const { overrun } = useKickoffQuestion.getState();
  if (overrun) ranLong.add(overrun);
  chosen = null;
  refresh();
}
