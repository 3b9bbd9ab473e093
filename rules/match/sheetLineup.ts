import { findRow } from "@/rules/core/change";
import type { Status } from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { stationOf, type RoleCode } from "@/rules/teams/roles";
import { linesOf } from "@/rules/teams/shapes";
import { LINE_DEPTH, placesOf, type Placeable } from "./places";
import { inSpot, shapeOf, spotsFor } from "./shaping";

/** A player in a lineup, be it the match's or the one that his team has saved. */
export type Picked = Placeable & { status: Status };

export type Listing = {
  /** What the sheet says of each player whom it names, in its order. */
  named: Map<string, { status?: Status; role?: RoleCode }>;
  isWhole: boolean;
  shape?: string;
  /** The starters come line by line, each from right to left, as in a report. */
  asReported: boolean;
};

export const startersOf = <P extends Picked>(lineup: readonly P[]): P[] =>
  lineup.filter(({ status }) => status === "starter");

function inShape(lineup: Picked[], { named, asReported }: Listing, shape: string): Picked[] {
  const starters = [...named.keys()].flatMap((id) => findRow(startersOf(lineup), id) ?? []);
  const reported = linesOf(shape).flatMap((line) => line.reverse());
  const told = starters.map((one) => {
    const role = named.get(one.id)?.role;
    return role ? { ...one, role, place: undefined } : one;
  });
  const spots = asReported
    ? new Map(starters.map(({ id }, at) => [id, required(reported[at])]))
    : spotsFor(told, shape);
  return lineup.map((one) => {
    const role = named.get(one.id)?.role;
    const spot = spots.get(one.id);
    return inSpot(one, { ...spot, role: role ?? spot?.role ?? (one.place ? "" : one.role) });
  });
}

/** How ill a newcomer suits a free place. The goal goes to a keeper before all else. */
function misfit(comer: Picked, { place = { x: 0, y: 0 } }: Picked): number {
  const { line, flank } = stationOf(comer);
  const wrongEnd = (line === "GK") !== (place.x === 0);
  return (
    Number(wrongEnd) * 10 +
    Math.abs(LINE_DEPTH[line] - place.x) * 4 +
    Math.abs(0.5 + flank * 0.4 - place.y)
  );
}

/** Each new starter takes the place, and the role, of one who no longer starts. */
function handedOver(lineup: Picked[], before: readonly Picked[], { named }: Listing): Picked[] {
  const started = (id: string): boolean => findRow(before, id)?.status === "starter";
  const comers = startersOf(lineup).filter(({ id, place }) => !started(id) && !place);
  const leavers = lineup.filter(({ status, place }) => status !== "starter" && place);
  const pairs = comers
    .flatMap((comer) => {
      const told = { ...comer, role: named.get(comer.id)?.role ?? comer.role };
      return leavers.map((leaver) => ({ comer, leaver, cost: misfit(told, leaver) }));
    })
    .sort((a, b) => a.cost - b.cost);
  const moved = new Map<Picked, Picked>();
  for (const { comer, leaver } of pairs) {
    if (moved.has(comer) || moved.has(leaver)) continue;
    moved.set(comer, inSpot(comer, { ...leaver, role: named.get(comer.id)?.role ?? leaver.role }));
    moved.set(leaver, inSpot(leaver, { role: "" }));
  }
  const toldRole = ({ id }: Picked): string => named.get(id)?.role ?? "";
  return lineup.map((one) => moved.get(one) ?? { ...one, role: one.role || toldRole(one) });
}

/**
 * The lineup once a sheet has been taken in. `squad` is the players as the sheet leaves them, with
 * the statuses that they had `before`. Starters who stay keep their places and roles, unless the
 * sheet names another formation. With `isSeen`, they do so even if nobody ever placed them.
 */
export function lineUpFrom(
  before: readonly Picked[],
  squad: readonly Picked[],
  listing: Listing,
  isSeen: boolean,
): Picked[] {
  const { named, isWhole, shape } = listing;
  const hasBench = [...named.values()].some(({ status }) => status === "reserve");
  const lineup = squad.map((one): Picked => {
    const isDropped = isWhole && !named.has(one.id) && (hasBench || one.status === "starter");
    return { ...one, status: isDropped ? "out" : (named.get(one.id)?.status ?? one.status) };
  });

  const stood = startersOf(before);
  const isRecast = stood.some(({ id, role }) => (named.get(id)?.role ?? role) !== role);
  const isPlaced = stood.some(({ role, place }) => place ?? (role !== "" && !isRecast));
  const places = placesOf(stood);
  // Newcomers beyond the places that are free need the others to make room.
  const isKept = (isPlaced || isSeen) && startersOf(lineup).length <= stood.length;
  const kept = lineup.map((one) =>
    isKept && places.has(one.id) ? { ...one, place: places.get(one.id) } : one,
  );
  if (shape && !(isPlaced && shape === shapeOf(stood))) return inShape(kept, listing, shape);
  if (isPlaced || isKept) return handedOver(kept, before, listing);
  return lineup.map((one) => inSpot(one, { role: named.get(one.id)?.role ?? one.role }));
}
