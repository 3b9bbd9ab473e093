import { AppState } from "react-native";
import { selectMatch } from "@/rules/core/currentMatch";
import type { Tables } from "@/rules/core/model";
import { keepTimeShown } from "@/state/clock/clock";
import { useTables } from "@/state/core/tables";
import { dismissToast } from "@/state/core/toast";
import { forgetChangesToOldMatch } from "@/state/core/undo";
import { keepLogPlace } from "@/state/log/logView";
import { clearSelection, keepFilterValid, useSelection } from "@/state/log/selection";
import { keepLanguage } from "@/state/settings/language";
import { resetStatisticsView } from "@/state/statistics/statistics";
import { closeOrphanedStep, closeSheet } from "@/state/tagging/sheet";
import { advanceClips, keepClipShown, stopWatching } from "@/state/video/clips";
import { rememberOnLeaving, resetPlayback, usePlayback } from "@/state/video/playback";
import { deleteUnlinkedVideo } from "@/state/video/video";
import { keepVideoClock } from "@/state/video/videoClock";

/** Nothing of a replaced match may stay in view or come back. */
function forgetReplacedMatch(tables: Tables, before: Tables): void {
  if (selectMatch(tables)?.id === selectMatch(before)?.id) return;
  clearSelection();
  resetStatisticsView();
  closeSheet();
  dismissToast();
  forgetChangesToOldMatch();
}

/** All that follows from a change to the data, besides drawing and writing it. In this order. */
const EFFECTS: ((tables: Tables, before: Tables) => void)[] = [
  keepTimeShown,
  forgetReplacedMatch,
  keepFilterValid,
  resetPlayback,
  closeOrphanedStep,
  deleteUnlinkedVideo,
  keepClipShown,
  keepVideoClock,
  keepLanguage,
];

for (const effect of EFFECTS) useTables.subscribe(effect);
useSelection.subscribe(() => keepLogPlace(undefined));
useSelection.subscribe(stopWatching);
usePlayback.subscribe(advanceClips);
AppState.addEventListener("change", rememberOnLeaving);
