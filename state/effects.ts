import type { Tables } from "@/rules/core/model";
import { keepTimeShown } from "./clock";
import { followLanguage } from "./language";
import { forgetReplacedMatch } from "./match";
import { resetPlayback } from "./playback";
import { keepFilterValid } from "./selection";
import { closeOrphanedStep } from "./sheet";
import { useTables } from "./tables";
import { deleteUnlinkedVideo } from "./video";
import { keepVideoClock } from "./videoClock";

/** All that follows from a change to the data, besides drawing and writing it. In this order. */
const EFFECTS: ((tables: Tables, before: Tables) => void)[] = [
  keepTimeShown,
  keepFilterValid,
  forgetReplacedMatch,
  resetPlayback,
  closeOrphanedStep,
  deleteUnlinkedVideo,
  keepVideoClock,
  followLanguage,
];

for (const effect of EFFECTS) useTables.subscribe(effect);
