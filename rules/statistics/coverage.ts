import { createSelector } from "reselect";
import { PERIODS, type Period, type Side, type Tables } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { MINUTE } from "@/rules/core/time";
import { findMember, selectSquads, type Member, type Squads } from "@/rules/match/squads";
import { selectPlay, type Play } from "@/rules/tagging/play";
import { selectCounted } from "./statistics";
import type { Counted } from "./tally";

const FOLLOWED_EVERY_MS = 2 * MINUTE;
const FEWEST_OF_ONE_PLAYER = 10;

/** How closely a team was tagged. */
export type TeamCoverage = {
  /** Something besides goals was tagged. */
  isTagged: boolean;
  /** The one player who was tagged, if the rest of the team was not. */
  alone: Member | null;
  /** The periods in which the team, or the player alone, was followed. */
  followed: readonly Period[];
  /** The periods for which the record says when the team had the ball. */
  timed: readonly Period[];
  /** Most accurate passes were tagged as such, not read from receptions. */
  tagsPasses: boolean;
  /** Three in four accurate passes have both a place and a receiver's place. */
  placesLinks: boolean;
};
export type Coverage = Record<Side, TeamCoverage> & {
  /** The periods that have events. */
  played: readonly Period[];
  hasSetPieces: boolean;
};

/** Three in four. */
export function isMost(part: number, whole: number): boolean {
  return 4 * part >= 3 * whole;
}

type Test = (one: Counted) => boolean;
const isAccurate: Test = ({ action, variant }) =>
  action.kind === "pass" && variant?.outcome === "success";
const isTeamButton: Test = ({ action, event }) =>
  action.kind === "reception" && event.playerId === null;

/** Whether a period has such an event for every two minutes between its first event and its last. */
function keepsUp(events: readonly Counted[], counts: Test): boolean {
  const length = (events.at(-1)?.event.clockMs ?? 0) - (events[0]?.event.clockMs ?? 0);
  const count = events.filter(counts).length;
  return count > 0 && count >= Math.floor(length / FOLLOWED_EVERY_MS);
}

function coverageOf(
  own: readonly Counted[],
  { readFrom, links }: Play,
  squads: Squads,
  played: readonly Period[],
): TeamCoverage {
  const tagged = own.filter(({ action, variant }) => !(variant?.goal ?? action.goal));
  const first = tagged[0]?.event.playerId ?? null;
  const isOne =
    tagged.length >= FEWEST_OF_ONE_PLAYER && tagged.every(({ event }) => event.playerId === first);
  const alone = (isOne && findMember(squads, first)) || null;
  const periodsWith = (...kinds: Test[]): Period[] =>
    played.filter((period) => {
      const events = own.filter(({ event }) => event.period === period);
      return kinds.some((counts) => keepsUp(events, counts));
    });
  const followed = alone ? played : periodsWith(isAccurate);
  const passes = own.filter((one) => isAccurate(one) && followed.includes(one.event.period));
  const read = passes.filter(({ event }) => readFrom.has(event.id));
  const placed = passes.filter(({ event, place }) => place && links.get(event.id)?.x != null);
  return {
    isTagged: tagged.length > 0,
    alone,
    followed,
    timed: alone ? [] : periodsWith(isAccurate, isTeamButton),
    tagsPasses: 2 * read.length < passes.length,
    placesLinks: isMost(placed.length, passes.length),
  };
}

/** How each team was tagged, judged on the whole match. */
export const selectCoverage: (tables: Tables) => Coverage = createSelector(
  [selectCounted, selectPlay, (tables: Tables) => required(selectSquads(tables))],
  (counted, play, squads) => {
    const played = PERIODS.filter((period) => counted.some(({ event }) => event.period === period));
    const of = (side: Side): TeamCoverage =>
      coverageOf(
        counted.filter(({ owner }) => owner === side),
        play,
        squads,
        played,
      );
    const hasSetPieces = counted.some(
      ({ action, owner }) => action.kind === "setPiece" && owner !== "none",
    );
    return { home: of("home"), away: of("away"), played, hasSetPieces };
  },
);
