import { range } from "d3-array";
import { z } from "zod";
import { applyChange, findRow, mergeChanges, type Change } from "@/rules/core/change";
import { newId, type Creation } from "@/rules/core/creation";
import { ENTRY_COLLECTIONS, playersIn } from "@/rules/core/entries";
import type { MessageKey } from "@/rules/core/messages";
import { LIMITS, POSITIONS, type Player, type Position, type Tables } from "@/rules/core/model";
import { withChoicesCleared } from "@/rules/core/references";
import { FieldRefusal, Refusal, required } from "@/rules/core/refusal";
import { inShirt, isUnnamed } from "./names";
import { typedLine, typedProse } from "./typedText";

const NOT_A_SHIRT: MessageKey = "teams.error.shirt";

export const LONGEST_SHIRT_NAME = 20;

export const playerForm = z.object({
  number: z
    .string()
    .overwrite((typed) => typed.normalize("NFKC").trim())
    .regex(/^\d+$/, NOT_A_SHIRT)
    .transform(Number)
    .refine((number) => number >= 1 && number <= LIMITS.shirtNumber, NOT_A_SHIRT),
  /** Empty for a shirt with only a number. */
  name: typedLine(LIMITS.playerName, "teams.error.playerNameLong"),
  /** Empty for the one that his name suggests. */
  shirtName: typedLine(LONGEST_SHIRT_NAME, "teams.error.shirtNameLong"),
  position: z.enum(POSITIONS),
  notes: typedProse("teams.error.notesLong"),
});
export type TypedPlayer = z.input<typeof playerForm>;
export type PlayerFields = z.output<typeof playerForm>;
export type EditedPlayer = Omit<Player, "bundledId">;

/** Shirts 1 to 18 by tradition: an eleven in 4-3-3, then a bench that covers every line. */
const USUAL_POSITIONS: readonly Position[] = [
  ...(["GK", "DF", "DF", "DF", "DF", "MF", "MF", "MF", "FW", "FW", "FW"] as const),
  ...(["GK", "DF", "DF", "MF", "MF", "FW", "FW"] as const),
];
export const MATCHDAY_SHIRTS = USUAL_POSITIONS.length;

export function usualPosition(number: number): Position {
  return USUAL_POSITIONS[number - 1] ?? "MF";
}

/** A team's players in shirt order. */
export function playersOf(tables: Tables, teamId: string): Player[] {
  return tables.players
    .filter((player) => player.teamId === teamId)
    .sort((a, b) => a.number - b.number);
}

export function freeShirts(
  squad: readonly Pick<Player, "number">[],
  upTo: number = LIMITS.shirtNumber,
): number[] {
  const taken = new Set(squad.map(({ number }) => number));
  return range(1, upTo + 1).filter((number) => !taken.has(number));
}

/** What the form opens with: the player as he is, or a new one in the lowest free shirt. */
export function startingValues(tables: Tables, teamId: string, playerId?: string): TypedPlayer {
  const [free = LIMITS.shirtNumber] = freeShirts(playersOf(tables, teamId));
  const player = findRow(tables.players, playerId ?? null);
  const { number = free, name = "", shirtName = "", notes = "" } = player ?? {};
  const position = player?.position ?? usualPosition(free);
  return {
    number: String(number),
    name: isUnnamed({ name }) && name.endsWith(` ${number}`) ? "" : name,
    shirtName,
    position,
    notes,
  };
}

/** The teammate who has the number that this player is to wear. */
export function wearerOf(tables: Tables, { id, teamId, number }: EditedPlayer): Player | undefined {
  return playersOf(tables, teamId).find((each) => each.number === number && each.id !== id);
}

/** Edits the player with this id, or creates him, so that saving twice makes one player. */
export function putPlayer(tables: Tables, player: EditedPlayer): Change {
  const { shirtName, ...fields } = player;
  required(findRow(tables.teams, player.teamId));
  const wearer = wearerOf(tables, player);
  if (wearer) {
    const values = { number: wearer.number, name: wearer.name };
    throw new FieldRefusal("number", "teams.error.shirtTaken", values);
  }
  const was = findRow(tables.players, player.id);
  const named = was?.name === fields.name ? inShirt(fields, fields.number) : fields;
  const bundledId = was?.bundledId ?? null;
  return { players: { put: [{ bundledId, ...named, ...(shirtName && { shirtName }) }] } };
}

/** Edits a player, and gives his old number to the teammate who has his new one. */
export function swapNumbers(tables: Tables, player: EditedPlayer): Change {
  const { number } = required(findRow(tables.players, player.id));
  const wearer = wearerOf(tables, player);
  const given: Change = { players: { put: wearer ? [inShirt(wearer, number)] : [] } };
  return mergeChanges(given, putPlayer(applyChange(tables, given), player));
}

/** A player for each free matchday shirt, for a team whose names are unknown. */
export function fillShirts(
  tables: Tables,
  teamId: string,
  nameFor: (number: number) => string,
  creation: Creation,
): Change {
  required(findRow(tables.teams, teamId));
  const put = freeShirts(playersOf(tables, teamId), MATCHDAY_SHIRTS).map((number) => ({
    id: newId(creation, `shirt ${number}`),
    teamId,
    number,
    name: nameFor(number),
    position: usualPosition(number),
    notes: "",
    bundledId: null,
  }));
  return { players: { put } };
}

/** Takes him out of lineups, the default and drafts too. Grid cells bound to him become dead bindings. */
export function removePlayer(tables: Tables, id: string): Change {
  const { name } = required(findRow(tables.players, id));
  const hasEntries = ENTRY_COLLECTIONS.some((collection) =>
    tables[collection].some((entry) => playersIn(entry).includes(id)),
  );
  const tookKick = tables.kicks.some(({ playerId }) => playerId === id);
  if (hasEntries || tookKick) throw new Refusal("teams.error.playerInMatch", { name });
  return withChoicesCleared(tables, { players: { remove: [id] }, matchPlayers: { remove: [id] } });
}
