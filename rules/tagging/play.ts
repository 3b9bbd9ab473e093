import { createSelector } from "reselect";
import { isEvent, selectEntries } from "@/rules/core/entries";
import type {
  ActionKind,
  ActionType,
  Entry,
  MatchEvent,
  Outcome,
  Tables,
} from "@/rules/core/model";
import { SECOND } from "@/rules/core/time";
import { isLoss, isPass, isSetPiece, isShot, receptionOutcomes } from "@/rules/library/kinds";
import { findAdjective } from "@/rules/library/library";

/** Ball events further apart than this say nothing of each other. */
export const FOLLOWS_WITHIN_MS = 10 * SECOND;
const LONGEST_HOLD_MS = 20 * SECOND;
/** A team's own button is touched only as the ball changes sides. */
const LONGEST_TEAM_HOLD_MS = 60 * SECOND;
const ORIGIN_WITHIN_MS = 15 * SECOND;
const LONGEST_PASS_MS = 6 * SECOND;

export type Origin = "setPiece" | "afterLoss" | "openPlay";

export type ShotStory = {
  origin: Origin;
  /** The set piece or the other team's loss that the origin comes from. It may be the shot itself. */
  cause?: MatchEvent;
  /** The move up to the shot, which comes last. */
  move: readonly MatchEvent[];
  /** The accurate pass that created the chance. */
  created?: MatchEvent;
};

/** What the order of events says. Maps and sets go by an event's id. */
export type Play = {
  /** The entries in match order, with each reception as it is read. For showing, never for storing. */
  entries: readonly Entry[];
  /** For each reception that is read as a pass or a loss: the ball event that says so. */
  readFrom: ReadonlyMap<number, MatchEvent>;
  /** For each ball event: how long it gives its team the ball. */
  heldMs: ReadonlyMap<number, number>;
  /** For each ball won: the other team's loss. */
  won: ReadonlyMap<number, MatchEvent>;
  /** For each accurate pass that has a link: the event of the teammate who received it. */
  links: ReadonlyMap<number, MatchEvent>;
  shots: ReadonlyMap<number, ShotStory>;
};

type Marks = { kind: ActionKind | null; outcome: Outcome | null };
type BallEvent = Marks & { event: MatchEvent };

const isAccurate = ({ kind, outcome }: Marks): boolean => isPass(kind) && outcome === "success";
const losesBall = ({ kind, outcome }: Marks): boolean => isLoss(kind, outcome);

function gapMs(earlier: MatchEvent, later: MatchEvent): number {
  return earlier.period === later.period ? later.clockMs - earlier.clockMs : Infinity;
}

/** The story of the shot that `ball` holds at `at`. */
function storyOf(ball: readonly BallEvent[], at: number, shot: MatchEvent): ShotStory {
  const isOwn = ({ event }: BallEvent): boolean => event.teamId === shot.teamId;
  /** The ball events up to the shot, going back for as long as `belongs` holds. */
  function leadUp(belongs: (one: BallEvent, next: BallEvent) => boolean): BallEvent[] {
    let from = at;
    for (; from > 0; from -= 1) {
      const [one, next] = [ball[from - 1], ball[from]];
      if (!one || !next || !belongs(one, next)) break;
    }
    return ball.slice(from, at + 1);
  }
  const recent = leadUp(({ event }) => gapMs(event, shot) <= ORIGIN_WITHIN_MS);
  const setPiece = recent.findLast((one) => isOwn(one) && isSetPiece(one.kind));
  const loss = recent.findLast((one) => !isOwn(one) && losesBall(one));
  const move = leadUp(
    (one, next) => isOwn(one) && gapMs(one.event, next.event) <= FOLLOWS_WITHIN_MS,
  );
  const byTeammate = ({ event }: BallEvent): boolean =>
    event.playerId !== null && event.playerId !== shot.playerId;
  const last = move
    .slice(0, -1)
    .findLast((one) => isShot(one.kind) || (isAccurate(one) && byTeammate(one)));
  return {
    origin: setPiece ? "setPiece" : loss ? "afterLoss" : "openPlay",
    cause: (setPiece ?? loss)?.event,
    move: move.map(({ event }) => event),
    created: last && isAccurate(last) ? last.event : undefined,
  };
}

/** Reads the play from entries in match order. Any run of them will do, such as the last few. */
export function readPlay(ordered: readonly Entry[], actions: readonly ActionType[]): Play {
  const byId = new Map(actions.map((action) => [action.id, action]));
  const { passed, lost } = receptionOutcomes(actions);
  function marked(event: MatchEvent): BallEvent {
    const action = byId.get(event.actionTypeId);
    const outcome = action && findAdjective(action, event.adjective)?.outcome;
    return { event, kind: action?.kind ?? null, outcome: outcome ?? null };
  }
  const tagged = ordered
    .filter((entry): entry is MatchEvent => isEvent(entry) && entry.teamId !== null)
    .map(marked)
    .filter(({ kind }) => kind !== null && kind !== "duel");

  const readFrom = new Map<number, MatchEvent>();
  const asRead = new Map<number, MatchEvent>();
  const ball = tagged.map((one, at) => {
    const [{ event }, next] = [one, tagged[at + 1]];
    if (one.kind !== "reception" || event.playerId === null || !next) return one;
    if (gapMs(event, next.event) > FOLLOWS_WITHIN_MS || isSetPiece(next.kind)) return one;
    const tag = next.event.teamId === event.teamId ? passed : lost;
    if (!tag || next.event.playerId === event.playerId) return one;
    const read = { ...event, ...tag };
    readFrom.set(event.id, next.event);
    asRead.set(event.id, read);
    return marked(read);
  });
  const entries = asRead.size > 0 ? ordered.map((entry) => asRead.get(entry.id) ?? entry) : ordered;

  const heldMs = new Map<number, number>();
  const won = new Map<number, MatchEvent>();
  const shots = new Map<number, ShotStory>();
  const accurate = new Set<number>();
  for (const [at, one] of ball.entries()) {
    const [{ event, kind }, next] = [one, ball[at + 1]];
    const gap = next ? gapMs(event, next.event) : Infinity;
    const isTeamButton = kind === "reception" && event.playerId === null;
    const longest = isTeamButton ? LONGEST_TEAM_HOLD_MS : LONGEST_HOLD_MS;
    heldMs.set(event.id, isShot(kind) || gap === Infinity ? 0 : Math.min(gap, longest));
    if (isShot(kind)) shots.set(event.id, storyOf(ball, at, event));
    if (isAccurate(one)) accurate.add(event.id);
    if (!next || gap > FOLLOWS_WITHIN_MS || next.event.teamId === event.teamId) continue;
    if (losesBall(one) && !isSetPiece(next.kind)) won.set(next.event.id, event);
  }

  const links = new Map<number, MatchEvent>();
  const latest = new Map<string, MatchEvent>();
  for (const event of entries) {
    if (!isEvent(event) || event.teamId === null) continue;
    const pass = latest.get(event.teamId);
    latest.set(event.teamId, event);
    if (!pass?.playerId || !accurate.has(pass.id)) continue;
    const taker = readFrom.get(pass.id) ?? (gapMs(pass, event) <= LONGEST_PASS_MS && event);
    if (!taker || !taker.playerId || taker.playerId === pass.playerId) continue;
    links.set(pass.id, asRead.get(taker.id) ?? taker);
  }
  return { entries, readFrom, heldMs, won, links, shots };
}

/** The whole match's play. It walks every event, so no tagging touch may ask for it. */
export const selectPlay: (tables: Tables) => Play = createSelector(
  [selectEntries, (tables: Tables) => tables.actionTypes],
  readPlay,
);
