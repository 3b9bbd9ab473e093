import { findRow } from "@/rules/core/change";
import { isEvent } from "@/rules/core/entries";
import type { MatchEvent, Tables } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import { required } from "@/rules/core/refusal";
import { select, type Selection } from "@/rules/log/selection";
import { attackingPlace } from "@/rules/log/zones";
import { ownerOf, type Owner } from "@/rules/match/owner";
import { findMember, selectSquads, type Member } from "@/rules/match/squads";
import { selectPlay, type Origin } from "@/rules/tagging/play";
import { markKindOf, type MarkKind } from "./map";
import { supportOf } from "./support";

export const ORIGINS: readonly Origin[] = ["setPiece", "afterLoss", "openPlay"];

export type Move = {
  shot: MatchEvent;
  owner: Owner;
  result: MarkKind;
  /** `null` for a shot with no tagged cause, unless the record would have shown one. */
  origin: Origin | null;
  /** The set piece or loss that the origin comes from. */
  cause?: MatchEvent;
  /** The team's touches up to the shot, which comes last. */
  touches: readonly MatchEvent[];
};

/** The selected shots, each with how it came about. */
export function movesOf(tables: Tables, selection: Partial<Selection>): Move[] {
  const squads = required(selectSquads(tables));
  const { shots } = selectPlay(tables);
  const knowsOrigins = supportOf(tables, "openPlay");
  return select(tables, selection)
    .filter(isEvent)
    .map((shot) => {
      const owner = ownerOf(shot, squads);
      const { origin = null, cause, move = [shot] } = shots.get(shot.id) ?? {};
      const isKnown = cause ?? knowsOrigins(owner, shot.period);
      const result = markKindOf(shot, findRow(tables.actionTypes, shot.actionTypeId));
      return { shot, owner, result, origin: isKnown ? origin : null, cause, touches: move };
    });
}

/** More touches than this would bury the end of the move. */
const MOST_STEPS = 8;

/** One touch, where the team that shoots sees it. It is `direct` if it follows the step before. */
export type Step = Point & { id: number; owner: Owner; member?: Member; direct: boolean };
/** `steps` are those of the last `shown` touches that have a place. `touches` counts them all. */
export type MovePath = { steps: Step[]; shown: number; touches: number };

/** The end of a move on the pitch, from its cause if that lies outside it. */
export function pathOf(tables: Tables, { owner, cause, touches }: Move): MovePath {
  const squads = required(selectSquads(tables));
  const lead = cause && !touches.includes(cause) ? cause : undefined;
  const all = lead ? [lead, ...touches] : touches;
  const last = all.slice(-MOST_STEPS);
  const steps = last.flatMap((touch, at): Step | [] => {
    const [place, before] = [attackingPlace(touch, owner), last[at - 1]];
    if (!place) return [];
    const member = findMember(squads, touch.playerId);
    const direct = before !== undefined && before !== lead && before.x !== null;
    return { x: place.x, y: place.y, id: touch.id, owner: ownerOf(touch, squads), member, direct };
  });
  return { steps, shown: last.length, touches: all.length };
}
