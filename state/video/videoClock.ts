import { create } from "zustand";
import { shallow } from "zustand/shallow";
import { i18n } from "@/i18n";
import { selectMatch } from "@/rules/core/currentMatch";
import type { Period, Tables } from "@/rules/core/model";
import { changeSettings, selectSettings } from "@/rules/core/settings";
import type { MatchTime } from "@/rules/core/time";
import {
  likelyPeriod,
  missingSync,
  selectFootage,
  stretchesIn,
  stretchOf,
  timeAt,
  type MissingSync,
  type Spot,
} from "@/rules/video/footage";
import { takeTimeFrom, tick, type TimeSource } from "@/state/clock/clock";
import { confirm } from "@/state/core/confirm";
import { perform, useTables } from "@/state/core/tables";
import { useSheet } from "@/state/tagging/sheet";
import { keepClipShown } from "./clips";
import { holdPlayback, pause, readSpot, seekTo, showFile, usePlayback } from "./playback";
import { askForKickoff } from "./videoSync";

/** The kickoff that must be found before tagging goes on. `chosen` if the selector led to it. */
export type KickoffWanted = MissingSync & { chosen: boolean };

export const useKickoffQuestion = create<{ question: KickoffWanted | null }>(() => ({
  question: null,
}));

let timesTags = false;
/** A period chosen in the selector that has no kickoff yet. */
let chosen: Period | null = null;
/** The periods that the analyst says really ran that long. */
const ranLong = new Set<Period | null>();

function questionAt(spot: Spot): KickoffWanted | null {
  const footage = selectFootage(useTables.getState());
  if (chosen && !stretchOf(footage, chosen)) return { period: chosen, overrun: null, chosen: true };
  const missing = missingSync(footage, spot);
  return missing && !ranLong.has(missing.overrun) ? { ...missing, chosen: false } : null;
}

function timeShownAt(spot: Spot): MatchTime {
  const question = questionAt(spot);
  if (question && !question.overrun) return { period: question.period, clockMs: 0 };
  return timeAt(selectFootage(useTables.getState()), spot) ?? { period: 1, clockMs: 0 };
}

function refresh(): void {
  const question = questionAt(usePlayback.getState());
  if (!shallow(question, useKickoffQuestion.getState().question)) {
    useKickoffQuestion.setState({ question });
    if (question) pause();
  }
  tick();
}

const VIDEO: TimeSource = {
  show: () => timeShownAt(usePlayback.getState()),

  stamp() {
    const spot = readSpot();
    const question = questionAt(spot);
    if (!question) return timeShownAt(spot);
    askForKickoff(question.period);
    return null;
  },

  switchPeriod(period) {
    if (period === VIDEO.show().period) return;
    const footage = selectFootage(useTables.getState());
    const stretch = stretchOf(footage, period);
    const itsFile = footage.files.find(
      ({ id }) => stretchesIn(footage, id).length === 0 && likelyPeriod(footage, id) === period,
    );
    chosen = stretch ? null : period;
    pause();
    if (stretch) seekTo({ fileId: stretch.file.id, atMs: stretch.fromMs });
    else if (itsFile) showFile(itsFile.id);
    refresh();
  },
};

export function keepVideoClock(tables: Tables, before: Tables): void {
  keepClipShown(tables, before);
  const [footage, old] = [selectFootage(tables), selectFootage(before)];
  if (footage.files !== old.files) ranLong.clear();
  if (timesTags && footage !== old) refresh();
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
    confirmLabel: i18n.t("video.follow"),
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
    chosen = null;
    useKickoffQuestion.setState({ question: null });
  };
}

/** Takes back the chosen period, or lets the one that overran go on. */
export function dismissKickoffQuestion(): void {
  const overrun = useKickoffQuestion.getState().question?.overrun;
  if (overrun) ranLong.add(overrun);
  chosen = null;
  refresh();
}
