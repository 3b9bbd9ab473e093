import { create } from "zustand";
import { shallow } from "zustand/shallow";
import { i18n } from "@/i18n";
import { selectMatch } from "@/rules/core/currentMatch";
import type { Period, Tables } from "@/rules/core/model";
import { changeSettings, selectSettings } from "@/rules/core/settings";
import { KICKOFF, type MatchTime } from "@/rules/core/time";
import { selectFootage, stretchOf, timeAt } from "@/rules/video/footage";
import { isInAddedTime, missingSync, type MissingSync } from "@/rules/video/missingSync";
import { takeTimeFrom, tick, type TimeSource } from "@/state/clock/clock";
import { confirm } from "@/state/core/confirm";
import { perform, useTables } from "@/state/core/tables";
import { useSheet } from "@/state/tagging/sheet";
import { holdPlayback, pause, readPosition, seekTo, usePlayback } from "./playback";
import { askForKickoff } from "./videoSync";

/** The kickoff that must be found before tagging goes on. It is `chosen` in the period selector. */
export type KickoffWanted = { period: Period; sign: MissingSync["sign"] | "chosen" };

export const useKickoffQuestion = create<{ question: KickoffWanted | null }>(() => ({
  question: null,
}));

let timesTags = false;
/** A question that stands wherever the player goes in search of its answer. */
let standing: KickoffWanted | null = null;
/** The signs that the analyst says mean nothing. */
const dismissed = new Set<string>();

const keyOf = ({ period, sign }: KickoffWanted): string => `${period} ${sign}`;

function questionAt(atMs: number): KickoffWanted | null {
  if (standing) return standing;
  const missing = missingSync(selectFootage(useTables.getState()), atMs);
  return missing && !dismissed.has(keyOf(missing)) ? missing : null;
}

function timeShownAt(atMs: number): MatchTime {
  const { period, sign } = questionAt(atMs) ?? {};
  if (period && (sign === "chosen" || sign === "beforeLater")) return { period, clockMs: 0 };
  return timeAt(selectFootage(useTables.getState()), atMs) ?? KICKOFF;
}

function refresh(): void {
  const question = questionAt(usePlayback.getState().atMs);
  if (question?.sign !== "beforeLater") standing = question;
  if (!shallow(question, useKickoffQuestion.getState().question)) {
    useKickoffQuestion.setState({ question });
    if (question) pause();
  }
  tick();
}

const VIDEO: TimeSource = {
  show: () => timeShownAt(usePlayback.getState().atMs),

  stamp() {
    const atMs = readPosition();
    const question = questionAt(atMs);
    if (question) {
      askForKickoff(question.period);
      return null;
    }
    const time = timeShownAt(atMs);
    const { kickoffMs = 0 } = stretchOf(selectFootage(useTables.getState()), time.period) ?? {};
    return atMs < kickoffMs ? { ...time, earlyMs: kickoffMs - atMs } : time;
  },

  switchPeriod(period) {
    if (period === VIDEO.show().period) return;
    const stretch = stretchOf(selectFootage(useTables.getState()), period);
    pause();
    if (stretch) {
      const { guessed, earliestMs, fromMs } = stretch;
      seekTo(guessed ? Math.min(fromMs, Math.max(earliestMs, readPosition())) : fromMs);
      standing = guessed ? { period, sign: "lateStart" } : null;
    } else standing = { period, sign: "chosen" };
    refresh();
  },
};

export function keepVideoClock(tables: Tables, before: Tables): void {
  if (selectFootage(tables) === selectFootage(before)) return;
  if (tables.videos[0]?.files !== before.videos[0]?.files) dismissed.clear();
  standing = null;
  if (timesTags) refresh();
}

export function selectPausesToAsk(tables: Tables): boolean {
  return selectSettings(tables).pausesToAsk ?? false;
}

export function setPausesToAsk(pausesToAsk: boolean): void {
  perform((tables) => changeSettings(tables, { pausesToAsk }));
}

/** Resolves to whether tags may take the video's time: while the match clock runs, it asks. */
export async function confirmTaggingFromVideo(): Promise<boolean> {
  if (selectMatch(useTables.getState())?.runningSince === null) return true;
  return confirm({
    title: i18n.t("video.liveTitle"),
    message: i18n.t("video.liveMessage"),
    confirmLabel: i18n.t("video.useVideo"),
  });
}

/** Tags take the video's time until the returned function is called. The match clock is left alone. */
export function tagFromVideo(): () => void {
  timesTags = true;
  const stops = [
    usePlayback.subscribe(refresh),
    useSheet.subscribe(({ step }, before) => {
      const asks = step.kind !== "rest";
      if (asks === (before.step.kind !== "rest")) return;
      holdPlayback(asks && selectPausesToAsk(useTables.getState()));
    }),
    takeTimeFrom(VIDEO),
  ];
  refresh();
  return () => {
    stops.forEach((stop) => stop());
    pause();
    timesTags = false;
    standing = null;
    useKickoffQuestion.setState({ question: null });
  };
}

/** Takes back the chosen period, or says that the sign of another one was false. */
export function dismissKickoffQuestion(): void {
  const { question } = useKickoffQuestion.getState();
  if (!question) return;
  const { period, sign } = question;
  // Back in regular time, the analyst has said nothing of what comes after it.
  const ranLong = isInAddedTime(selectFootage(useTables.getState()), readPosition());
  if (sign === "beforeLater" || ranLong) dismissed.add(keyOf(question));
  if (sign === "overrun" && ranLong) dismissed.add(keyOf({ period, sign: "newFile" }));
  standing = null;
  refresh();
}
