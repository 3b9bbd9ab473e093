import sample from "@/assets/data/sample.json";
import { applyChange, EMPTY_TABLES, type Rule } from "@/rules/core/change";
import { COLLECTIONS, type MatchEvent, type Side, type Tables } from "@/rules/core/model";
import { FIRST_INSTALL, PRESET_ACTIONS } from "@/rules/library/presets";
import { restartMatch } from "@/rules/match/match";
import { loadSample, sampleSchema } from "@/rules/match/sample";
import { selectSquads } from "@/rules/match/squads";
import { createMemoryStore } from "@/storage/keyValue";
import { createRepository } from "@/storage/repository";

export const KICKOFF = Date.parse("2026-10-10T15:00:00Z");

let idsMade = 0;
export const madeUpId = () => `00000000-0000-4000-8000-${String(++idsMade).padStart(12, "0")}`;
export const creation = () => ({ now: KICKOFF, idSeed: madeUpId() });

export function after(tables: Tables, ...rules: Rule[]) {
  return rules.reduce((now, rule) => applyChange(now, rule(now)), tables);
}

export const freshInstall = () => applyChange(EMPTY_TABLES, FIRST_INSTALL);

/** The finished sample: France 4–2 Croatia. */
export const sampleMatch = () =>
  after(freshInstall(), (tables) => loadSample(tables, sampleSchema.parse(sample), creation()));

/** France and Croatia with their starting elevens, and nothing tagged. */
export const emptyMatch = () => after(sampleMatch(), (tables) => restartMatch(tables, creation()));

export function member(tables: Tables, side: Side, number: number) {
  return selectSquads(tables)![side].members.find((player) => player.number === number)!;
}

/** A repeatable stream of numbers from 0 to 1. */
export function seeded(seed: number) {
  return () => (seed = (seed * 48271) % 2147483647) / 2147483647;
}

/** The empty match with `count` made-up events, spread over both halves. */
export function longMatch(count: number, seed = 7): Tables {
  const tables = emptyMatch();
  const random = seeded(seed);
  const any = <T>(items: readonly T[]) => items[Math.floor(random() * items.length)];
  const starters = tables.matchPlayers.filter(({ status }) => status === "starter");
  const events = Array.from({ length: count }, (_, at): MatchEvent => {
    const [action, player] = [any(PRESET_ACTIONS)!, any(starters)!];
    const elapsed = Math.floor((at / count) * 5_400_000);
    return {
      kind: "event",
      id: at + 1,
      matchId: player.matchId,
      period: elapsed < 2_700_000 ? 1 : 2,
      clockMs: elapsed % 2_700_000,
      actionTypeId: action.id,
      adjective: any(action.adjectives)?.key ?? null,
      teamId: player.teamId,
      playerId: player.id,
      x: Math.round(random() * 1000) / 1000,
      y: Math.round(random() * 1000) / 1000,
      createdAt: KICKOFF + elapsed,
    };
  });
  return { ...tables, events };
}

/** The stored keys and values of a phone that holds these tables. */
export async function toStored(tables: Tables) {
  const values = new Map<string, string>();
  await createRepository(createMemoryStore(values)).commit(
    Object.fromEntries(COLLECTIONS.map((collection) => [collection, { put: tables[collection] }])),
  );
  return Object.fromEntries(values);
}

export async function fromStored(values: Record<string, string>) {
  const repository = createRepository(createMemoryStore(new Map(Object.entries(values))));
  const lists = COLLECTIONS.map(async (name) => [name, await repository.list(name)]);
  return Object.fromEntries(await Promise.all(lists)) as Tables;
}
