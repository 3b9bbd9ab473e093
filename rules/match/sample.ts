import { z } from "zod";
import { findRow, inTurn, type Change } from "@/rules/core/change";
import type { Creation } from "@/rules/core/creation";
import { changeMatch, requireMatch } from "@/rules/core/currentMatch";
import {
  schemas,
  SIDES,
  type Booking,
  type Entry,
  type MatchEvent,
  type Side,
  type Substitution,
  type Tables,
} from "@/rules/core/model";
import { required } from "@/rules/core/refusal";
import { changeSettings } from "@/rules/core/settings";
import { compareMoments, halvesOf } from "@/rules/core/time";
import { findAdjective } from "@/rules/library/library";
import { PRESET_ACTIONS } from "@/rules/library/presets";
import { bundledPlayerId, bundledTeamSchema, findCopy, importTeam } from "@/rules/teams/bundled";
import { linesOf } from "@/rules/teams/shapes";
import { replaceMatch, type LineupChoice } from "./match";

const shirt = schemas.players.shape.number;
const moment = schemas.events.pick({ period: true, clockMs: true }).extend({ side: z.enum(SIDES) });
/** `starters` fill the formation line by line from the keeper, each line from left to right. */
const sampleTeam = bundledTeamSchema.extend({ formation: z.string(), starters: z.array(shirt) });

export const sampleSchema = schemas.matches
  .pick({ date: true, competition: true, periodLengthMin: true, clockMs: true })
  .extend({
    credit: z.string(),
    home: sampleTeam,
    away: sampleTeam,
    events: z.array(
      moment.extend({
        number: shirt,
        ...schemas.events.pick({ actionTypeId: true, adjective: true, x: true, y: true }).shape,
      }),
    ),
    substitutions: z.array(moment.extend({ out: shirt, in: shirt })),
    bookings: z.array(moment.extend({ number: shirt, card: schemas.bookings.shape.card })),
  });
export type Sample = z.infer<typeof sampleSchema>;
type SampleEntry = Sample["events" | "substitutions" | "bookings"][number];

function teamIdOf(tables: Tables, sample: Sample, side: Side): string {
  return required(findCopy(tables, sample[side])).id;
}

/** `null` if the user has deleted that player from their copy of the team. */
function playerIdOf(tables: Tables, sample: Sample, side: Side, number: number): string | null {
  const bundledId = bundledPlayerId(sample[side], number);
  return tables.players.find((player) => player.bundledId === bundledId)?.id ?? null;
}

function kickOff(tables: Tables, sample: Sample, creation: Creation): Change {
  const lineup = SIDES.flatMap((side) =>
    sample[side].players.flatMap(({ number }): LineupChoice[] => {
      const playerId = playerIdOf(tables, sample, side, number);
      const { formation, starters } = sample[side];
      const spot = linesOf(formation).flat()[starters.indexOf(number)];
      if (!playerId) return [];
      return [{ playerId, status: spot ? "starter" : "reserve", role: "", ...spot }];
    }),
  );
  const homeTeamId = teamIdOf(tables, sample, "home");
  const awayTeamId = teamIdOf(tables, sample, "away");
  const fixture = { ...sample, ...halvesOf(sample.periodLengthMin), homeTeamId, awayTeamId };
  return replaceMatch(tables, fixture, lineup, creation);
}

/** Presets that the sample uses and the user has deleted come back hidden, so its score holds. */
function missingVocabulary(tables: Tables, sample: Sample): Change {
  const put = PRESET_ACTIONS.flatMap((preset) => {
    const uses = sample.events.filter((event) => event.actionTypeId === preset.id);
    const action = findRow(tables.actionTypes, preset.id);
    if (!action) return uses.length > 0 ? [{ ...preset, hidden: true }] : [];
    const missing = preset.adjectives
      .filter(({ key }) => uses.some((use) => use.adjective === key) && !findAdjective(action, key))
      .map((adjective) => ({ ...adjective, hidden: true }));
    return missing.length > 0
      ? [{ ...action, adjectives: [...action.adjectives, ...missing] }]
      : [];
  });
  return { actionTypes: { put } };
}

function entries(tables: Tables, sample: Sample, createdAt: number): Change {
  const matchId = requireMatch(tables).id;
  const moments = [...sample.events, ...sample.substitutions, ...sample.bookings];
  moments.sort(compareMoments);
  const stamp = (at: SampleEntry): Pick<Entry, "id" | "matchId" | "period" | "clockMs"> => ({
    id: moments.indexOf(at) + 1,
    matchId,
    period: at.period,
    clockMs: at.clockMs,
  });
  const events = sample.events.map((event): MatchEvent => {
    const { side, number, ...what } = event;
    const teamId = teamIdOf(tables, sample, side);
    const playerId = playerIdOf(tables, sample, side, number);
    return { kind: "event", ...stamp(event), ...what, teamId, playerId, createdAt };
  });
  const substitutions = sample.substitutions.flatMap((swap): Substitution[] => {
    const teamId = teamIdOf(tables, sample, swap.side);
    const outPlayerId = playerIdOf(tables, sample, swap.side, swap.out);
    const inPlayerId = playerIdOf(tables, sample, swap.side, swap.in);
    if (!outPlayerId || !inPlayerId) return [];
    return [{ kind: "substitution", ...stamp(swap), teamId, outPlayerId, inPlayerId }];
  });
  const bookings = sample.bookings.flatMap((booking): Booking[] => {
    const playerId = playerIdOf(tables, sample, booking.side, booking.number);
    if (!playerId) return [];
    return [{ kind: "booking", ...stamp(booking), playerId, card: booking.card, automatic: false }];
  });
  return {
    events: { put: events },
    substitutions: { put: substitutions },
    bookings: { put: bookings },
  };
}

/** Replaces the match with the sample, reusing its teams if they were loaded before. */
export function loadSample(tables: Tables, sample: Sample, creation: Creation): Change {
  const { clockMs } = sample;
  return inTurn(tables, [
    (now) => importTeam(now, sample.home, creation),
    (now) => importTeam(now, sample.away, creation),
    (now) => kickOff(now, sample, creation),
    (now) => changeMatch(now, { isSample: true, status: "finished", currentPeriod: 2, clockMs }),
    (now) => missingVocabulary(now, sample),
    (now) => entries(now, sample, creation.now),
    (now) => changeSettings(now, { sampleLoaded: true }),
  ]);
}
