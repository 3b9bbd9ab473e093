import { selectMatch } from "@/rules/core/currentMatch";
import { latestEntries } from "@/rules/core/entries";
import type { Tables } from "@/rules/core/model";
import { selectVideo } from "./footage";

/** Entries typed in by hand say nothing of how the match is tagged, so a few are looked past. */
const LOOK_BACK = 20;

/** Whether tagging goes on beside the video: the last tag came from it, or the clock never ran. */
export function continuesOnVideo(tables: Tables): boolean {
  const match = selectMatch(tables);
  if (!match || !selectVideo(tables) || match.runningSince !== null) return false;
  const last = latestEntries(tables, LOOK_BACK).find(({ timedBy }) => timedBy !== "hand");
  return match.status === "setup" || last?.timedBy === "video";
}
