import { weakMapMemoize } from "reselect";
import { latestEntries } from "@/rules/core/entries";
import type { Entry, Tables } from "@/rules/core/model";
import { compareMoments } from "@/rules/core/time";
import { readPlay } from "./play";

export const LISTED = 5;
/** Room for entries that were made out of the match's order. */
const READ = 20;

/** The entries made last, newest first, with each reception as it is read. Never for storing. */
export const selectLastFive = weakMapMemoize((tables: Tables): Entry[] =>
  [...readPlay(latestEntries(tables, READ).sort(compareMoments), tables.actionTypes).entries]
    .sort((a, b) => b.id - a.id)
    .slice(0, LISTED),
);
