import { createSelector } from "reselect";
import { applyChange, type Change } from "@/rules/core/change";
import { selectFormat } from "@/rules/core/currentMatch";
import type { Booking, Side, Status, Substitution, Tables } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import { Refusal, required } from "@/rules/core/refusal";
import { compareMoments, formatMinute, type Moment } from "@/rules/core/time";
import { stationOf } from "@/rules/teams/roles";
import { LINE_DEPTH, placesOf } from "./places";
import { findMember, selectSquads, type Member, type Squad, type Squads } from "./squads";

/** A starter's place in the formation. A substitute inherits it; a red card leaves it empty. */
export type Slot = { starterId: string; place: Point; side: Side; member: Member | null };

/** Who is where at one moment of the match. */
export type Lineup = {
  slots: readonly Slot[];
  /** The substitutions made so far, in match order. */
  substitutions: readonly Substitution[];
  /** Players who were substituted off and have not returned. */
  replaced: ReadonlySet<string>;
  /** Players who come on at some time in the match. */
  substitutes: ReadonlySet<string>;
  /** Players who have had a yellow card. */
  cautioned: ReadonlySet<string>;
  sentOff: ReadonlySet<string>;
};

type History = {
  kickoff: Lineup;
  changes: { from: Moment; lineup: Lineup }[];
  /** The substitutions and cards that cannot have happened, by id, in match order. */
  faults: Map<number, Refusal>;
};

export function isOnPitch(lineup: Lineup, playerId: string): boolean {
  return lineup.slots.some((slot) => slot.member?.id === playerId);
}

export function hasLeft(lineup: Lineup, playerId: string): boolean {
  return lineup.replaced.has(playerId) || lineup.sentOff.has(playerId);
}

/** Whether he has left the pitch by now, or only comes on later. */
export function isAbsent(lineup: Lineup, playerId: string): boolean {
  return (
    hasLeft(lineup, playerId) || (lineup.substitutes.has(playerId) && !isOnPitch(lineup, playerId))
  );
}

export function isGoal({ place }: Pick<Slot, "place">): boolean {
  return place.x < LINE_DEPTH.DF / 2;
}

/** The status at that moment: a substitution swaps two, and a player who was sent off is out. */
export function statusIn(lineup: Lineup, member: Member): Status {
  if (lineup.sentOff.has(member.id)) return "out";
  if (isOnPitch(lineup, member.id)) return "starter";
  return member.status === "out" ? "out" : "reserve";
}

function fill(lineup: Lineup, playerId: string, member: Member | null): Slot[] {
  return lineup.slots.map((slot) => (slot.member?.id === playerId ? { ...slot, member } : slot));
}

/** A keeper who comes on while his goal is empty takes that, not the place of the man he replaces. */
function afterSwap(lineup: Lineup, outPlayerId: string, entering: Member): Slot[] {
  const goal =
    stationOf(entering).line === "GK" &&
    lineup.slots.find((slot) => slot.side === entering.side && isGoal(slot) && !slot.member);
  if (!goal) return fill(lineup, outPlayerId, entering);
  return fill(lineup, outPlayerId, null).map((slot) =>
    slot === goal ? { ...goal, member: entering } : slot,
  );
}

function kickoffSlots({ side, members }: Squad): Slot[] {
  const starters = members.filter(({ status }) => status === "starter");
  const places = placesOf(starters);
  return starters.map((member) => ({
    starterId: member.id,
    place: required(places.get(member.id)),
    side,
    member,
  }));
}

function nameOf(member: Member | undefined): string {
  return member ? `${member.number} ${member.name}` : "?";
}

function afterSubstitution(
  lineup: Lineup,
  substitution: Substitution,
  squads: Squads,
  minute: string,
): Lineup | Refusal {
  const { outPlayerId, inPlayerId } = substitution;
  const leaving = findMember(squads, outPlayerId);
  const entering = findMember(squads, inPlayerId);
  const names = { minute, leaving: nameOf(leaving), entering: nameOf(entering) };
  if (!isOnPitch(lineup, outPlayerId)) return new Refusal("refusal.notOnPitch", names);
  if (!entering || entering.side !== leaving?.side || statusIn(lineup, entering) !== "reserve") {
    return new Refusal("refusal.notReserve", names);
  }
  const replaced = new Set(lineup.replaced).add(outPlayerId);
  replaced.delete(inPlayerId);
  const substitutions = [...lineup.substitutions, substitution];
  return { ...lineup, slots: afterSwap(lineup, outPlayerId, entering), substitutions, replaced };
}

function afterBooking(
  lineup: Lineup,
  { playerId, card }: Booking,
  squads: Squads,
  minute: string,
): Lineup | Refusal {
  if (lineup.sentOff.has(playerId)) {
    const player = nameOf(findMember(squads, playerId));
    return new Refusal("refusal.alreadySentOff", { minute, player });
  }
  if (card === "yellow" && !lineup.cautioned.has(playerId)) {
    return { ...lineup, cautioned: new Set(lineup.cautioned).add(playerId) };
  }
  const sentOff = new Set(lineup.sentOff).add(playerId);
  return { ...lineup, slots: fill(lineup, playerId, null), sentOff };
}

const selectHistory: (tables: Tables) => History = createSelector(
  [
    selectSquads,
    (tables: Tables) => tables.substitutions,
    (tables: Tables) => tables.bookings,
    selectFormat,
  ],
  (squads, substitutions, bookings, format) => {
    let lineup: Lineup = {
      slots: squads ? [squads.home, squads.away].flatMap(kickoffSlots) : [],
      substitutions: [],
      replaced: new Set(),
      substitutes: new Set(substitutions.map(({ inPlayerId }) => inPlayerId)),
      cautioned: new Set(),
      sentOff: new Set(),
    };
    const history: History = { kickoff: lineup, changes: [], faults: new Map() };
    if (!squads) return history;
    // The second yellow itself sends a player off: its red may have been entered much later, and
    // would then sort behind other entries of the same instant.
    const shown = bookings.filter((booking) => !booking.automatic);
    for (const entry of [...substitutions, ...shown].sort(compareMoments)) {
      const minute = formatMinute(entry, format);
      const next: Lineup | Refusal =
        entry.kind === "booking"
          ? afterBooking(lineup, entry, squads, minute)
          : afterSubstitution(lineup, entry, squads, minute);
      if (next instanceof Refusal) history.faults.set(entry.id, next);
      else history.changes.push({ from: entry, lineup: (lineup = next) });
    }
    return history;
  },
);

/** The lineup just before `moment`, or after all entries. The same lineup is the same object. */
export function lineupAt(tables: Tables, moment?: Moment): Lineup {
  const { kickoff, changes } = selectHistory(tables);
  const latest = changes.findLast(({ from }) => !moment || compareMoments(from, moment) < 0);
  return latest?.lineup ?? kickoff;
}

/** The substitutions and cards that a change would make impossible: their ids, with the reason. */
export function faultsOf(tables: Tables, change: Change): [number, Refusal][] {
  // One that was impossible already, since a damaged row was set aside, must hold nothing else up.
  const known = selectHistory(tables).faults;
  return [...selectHistory(applyChange(tables, change)).faults].filter(([id]) => !known.has(id));
}

/** Passes a change through, or refuses it by naming the substitution or card that it would break. */
export function checkHistory(tables: Tables, change: Change): Change {
  const [first] = faultsOf(tables, change);
  if (first) throw first[1];
  return change;
}
