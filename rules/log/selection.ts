import { findRow } from "@/rules/core/change";
import { isEvent, playersIn } from "@/rules/core/entries";
import type { Entry, Period, Tables } from "@/rules/core/model";
import { isWithin } from "@/rules/core/time";
import { findAdjective } from "@/rules/library/library";
import { ownerOf, type Owner } from "@/rules/match/owner";
import { findMember, selectSquads, type Squads } from "@/rules/match/squads";
import { selectPlay } from "@/rules/tagging/play";
import { isUnfinished } from "@/rules/tagging/unfinished";
import { rangeOf, type Span } from "./span";
import { ANY_SUBJECT, isPlayFigure, NONE, subjectTest, type Subject } from "./subject";
import { selectPlayFigures } from "./subjectsOfPlay";
import { attackingPlace, isInZone, type Zone } from "./zones";

/**
 * Some of the match's entries, for Statistics, the log and the video. An entry must pass every part
 * that is set. Time, team and player apply to entries of every kind; the rest leaves only events.
 */
export type Selection = Subject & {
  span: Span | null;
  /** Only these periods of the span, such as those in which a team was followed. */
  periods: readonly Period[] | null;
  side: Owner | null;
  /** A player's id, or `NONE`. */
  playerId: string | null;
  zone: Zone | null;
  /** Only the passes that are linked to this player. */
  receiverId: string | null;
  /** Only these entries, such as the shots of one mark. */
  ids: readonly number[] | null;
  unfinished: boolean;
  starred: boolean;
};

export const EVERYTHING: Selection = {
  ...ANY_SUBJECT,
  span: null,
  periods: null,
  side: null,
  playerId: null,
  zone: null,
  receiverId: null,
  ids: null,
  unfinished: false,
  starred: false,
};

export function selectionOf(parts: Partial<Selection>): Selection {
  const given = Object.entries(parts).filter(([, part]) => part !== undefined);
  return { ...EVERYTHING, ...Object.fromEntries(given) };
}

function hasSubject(subject: Partial<Subject>): boolean {
  const { figure, categoryIds, actionId, adjective, outcome, rated } = subject;
  return [figure, categoryIds?.length, actionId, adjective, outcome, rated].some(Boolean);
}

export function isNarrowed({ categoryIds, ...parts }: Selection): boolean {
  return categoryIds.length > 0 || Object.values(parts).some(Boolean);
}

type Test = (entry: Entry) => boolean;

function testsOf(tables: Tables, squads: Squads, selection: Partial<Selection>): Test[] {
  const { span, periods, side, playerId, zone, receiverId, ids, unfinished, figure } = selection;
  const tests: Test[] = [];
  if (span) {
    const range = rangeOf(tables, span);
    tests.push((entry) => isWithin(entry, range));
  }
  if (periods) tests.push(({ period }) => periods.includes(period));
  if (side) tests.push((entry) => ownerOf(entry, squads) === side);
  if (playerId === NONE) tests.push((entry) => isEvent(entry) && entry.playerId === null);
  else if (playerId) tests.push((entry) => playersIn(entry).includes(playerId));
  if (hasSubject(selection)) {
    const isCovered = subjectTest(selection, tables.actionTypes);
    tests.push((entry) => isEvent(entry) && isCovered(entry));
  }
  if (isPlayFigure(figure)) {
    const figures = selectPlayFigures(tables);
    tests.push(({ id }) => figures.get(id)?.includes(figure) === true);
  }
  if (zone) {
    tests.push(
      (entry) => isEvent(entry) && isInZone(attackingPlace(entry, ownerOf(entry, squads)), zone),
    );
  }
  if (receiverId) {
    const receptions = selectPlay(tables).links;
    tests.push(({ id }) => receptions.get(id)?.playerId === receiverId);
  }
  if (ids) {
    const chosen = new Set(ids);
    tests.push(({ id }) => chosen.has(id));
  }
  if (selection.starred) tests.push(({ starred }) => starred === true);
  if (unfinished) tests.push((entry) => isUnfinished(entry, tables.actionTypes));
  return tests;
}

/** Those of some entries, as they are read, that are selected. */
export function selectAmong(
  tables: Tables,
  entries: readonly Entry[],
  selection: Partial<Selection>,
): readonly Entry[] {
  const squads = selectSquads(tables);
  const tests = squads ? testsOf(tables, squads, selection) : [];
  return tests.reduce((rest, test) => rest.filter(test), entries);
}

const lastResults = new WeakMap<object, { inputs: unknown[]; entries: readonly Entry[] }>();

/**
 * The selected entries, in match order. The same selection of the same data gives the same array,
 * so it can be a store's selector: `useTables((tables) => select(tables, selection))`.
 */
export function select(tables: Tables, selection: Partial<Selection>): readonly Entry[] {
  const all = selectPlay(tables).entries;
  const inputs = [all, selectSquads(tables), tables.actionTypes, tables.matches];
  const last = lastResults.get(selection);
  if (last?.inputs.every((input, at) => input === inputs[at])) return last.entries;
  const entries = selectAmong(tables, all, selection);
  lastResults.set(selection, { inputs, entries });
  return entries;
}

/** Without the players, action and adjective that no longer exist. Otherwise the same object. */
export function stillValid(tables: Tables, selection: Selection): Selection {
  const { playerId, receiverId, actionId, adjective } = selection;
  const squads = selectSquads(tables);
  const isGone = (id: string | null): boolean =>
    id !== null && id !== NONE && !(squads && findMember(squads, id));
  const action = findRow(tables.actionTypes, actionId);
  const isVariantGone =
    action && adjective && adjective !== NONE && !findAdjective(action, adjective);
  const dropped: Partial<Selection> = {
    ...(isGone(playerId) && { playerId: null }),
    ...(isGone(receiverId) && { receiverId: null }),
    ...(actionId !== null && !action && { actionId: null, adjective: null }),
    ...(isVariantGone && { adjective: null }),
  };
  return Object.keys(dropped).length > 0 ? { ...selection, ...dropped } : selection;
}
