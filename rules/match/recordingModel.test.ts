import * as fc from "fast-check";
import type { Entry, Period, Side, Tables } from "@/rules/core/model";
import { changeSettings } from "@/rules/core/settings";
import { UNBOUND } from "@/rules/library/cellEdits";
import { attribute } from "@/rules/tagging/attribution";
import { after } from "@/tests/support/matches";
import { kickoff, matchId, Recorder, shirt } from "@/tests/support/recorder";
import { lineupAt } from "./lineup";
import { sourceOf } from "./recording";

/** Three starters and two reserves a side: few enough that cards and substitutions collide. */
const POOL = {
  home: [10, 7, 13, 15, 12].map((number) => shirt("home", number)),
  away: [10, 18, 3, 9, 20].map((number) => shirt("away", number)),
};

const isAutomatic = (entry: Entry) => entry.kind === "booking" && entry.automatic;
const inOrder = (entries: Entry[]) =>
  [...entries].sort((a, b) => a.period - b.period || a.clockMs - b.clockMs || a.id - b.id);

/** The model: plays the analyst's own entries through, and gives `null` if they cannot all be true. */
function play(entries: Entry[]) {
  const withStatus = (wanted: string) =>
    new Set(kickoff.matchPlayers.filter(({ status }) => status === wanted).map(({ id }) => id));
  const [playing, bench] = [withStatus("starter"), withStatus("reserve")];
  const [booked, dismissed] = [new Set<string>(), new Set<string>()];
  const secondYellows: Entry[] = [];
  for (const entry of inOrder(entries)) {
    if (entry.kind === "substitution") {
      if (!playing.delete(entry.outPlayerId) || !bench.delete(entry.inPlayerId)) return null;
      playing.add(entry.inPlayerId);
      bench.add(entry.outPlayerId);
    } else if (entry.kind === "booking") {
      const { playerId, card } = entry;
      if (dismissed.has(playerId)) return null;
      if (card === "yellow" && booked.has(playerId)) secondYellows.push(entry);
      if (card === "red" || booked.has(playerId)) {
        dismissed.add(playerId);
        playing.delete(playerId);
        bench.delete(playerId);
      }
      booked.add(playerId);
    }
  }
  return { playing, dismissed, secondYellows };
}

const details = fc.record({
  // Few distinct times, as when the clock is stopped, so that ties are common.
  period: fc.constantFrom<Period>(1, 1, 2, 3),
  clockMs: fc.constantFrom(0, 60_000, 60_400, 2_790_000),
  side: fc.constantFrom<Side>("home", "home", "home", "away"),
  player: fc.nat(4),
  other: fc.nat(4),
  card: fc.constantFrom<"yellow" | "red">("yellow", "yellow", "yellow", "yellow", "red"),
  action: fc.nat(kickoff.actionTypes.length - 1),
  target: fc.nat(),
});
type Details = typeof details extends fc.Arbitrary<infer T> ? T : never;
type Kind = Entry["kind"];

function build(kind: Kind, id: number, { period, clockMs, side, ...rest }: Details): Entry {
  const stamp = { kind, id, matchId, period, clockMs };
  const { id: playerId, teamId } = POOL[side][rest.player]!;
  if (kind === "note") return { ...stamp, text: `Note ${rest.target}` };
  if (kind === "booking") return { ...stamp, playerId, card: rest.card, automatic: false };
  if (kind === "substitution") {
    return { ...stamp, teamId, outPlayerId: playerId, inPlayerId: POOL[side][rest.other]!.id };
  }
  const action = kickoff.actionTypes[rest.action]!;
  const adjective = action.adjectives[rest.other]?.key ?? null;
  const credit = { teamId, playerId };
  return {
    ...stamp,
    ...credit,
    actionTypeId: action.id,
    adjective,
    x: null,
    y: null,
    createdAt: 0,
  };
}

const kindOf = (entry: Entry): Kind => entry.kind;

function expectAgreement(app: Recorder, model: Entry[]) {
  const { tables } = app;
  const { playing, dismissed, secondYellows } = play(model)!;
  const entries = app.entries();
  expect(inOrder(entries.filter((entry) => !isAutomatic(entry)))).toEqual(inOrder(model));
  expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);

  const reds = tables.bookings.filter(isAutomatic);
  expect(inOrder(reds.map((red) => sourceOf(tables, red)))).toEqual(secondYellows);
  for (const red of reds) {
    const yellow = sourceOf(tables, red);
    expect(red).toEqual({ ...yellow, id: red.id, card: "red", automatic: true });
    expect(red.id).toBeGreaterThan(yellow.id);
  }

  const lineup = lineupAt(tables);
  const clampToPitch = lineup.slots.flatMap((slot) => slot.member?.id ?? []);
  expect(clampToPitch.sort()).toEqual([...playing].sort());
  expect([...lineup.sentOff].sort()).toEqual([...dismissed].sort());
  expect(clampToPitch.filter((id) => dismissed.has(id))).toEqual([]);
  const credit = attribute(tables, UNBOUND, { period: 4, clockMs: 0 });
  expect([...dismissed]).not.toContain(credit?.playerId);
  expect(dangling(tables, entries)).toEqual([]);
}

function dangling({ matches, teams, players, actionTypes }: Tables, entries: Entry[]) {
  const known = new Set([...matches, ...teams, ...players, ...actionTypes].map(({ id }) => id));
  return entries.flatMap((entry) =>
    Object.entries(entry).filter(([field, id]) => /Id$/.test(field) && !known.has(String(id))),
  );
}

test("random tags, edits, undos, substitutions and cards agree with a simple model", () => {
  const adds = [
    "event",
    "note",
    "substitution",
    "substitution",
    "booking",
    "booking",
    "booking",
  ] as const;
  const moves = fc.constantFrom(...adds, "edit", "move", "move", "undo", "restore", "undoRestore");
  const seen = new Set<string>();

  const run = fc.property(
    fc.array(fc.tuple(moves, details), { minLength: 10, maxLength: 60, size: "max" }),
    (steps) => {
      const app = new Recorder();
      app.tables = after(kickoff, (tables) =>
        changeSettings(tables, { defaultPlayerId: POOL.home[0]!.id }),
      );
      let model: Entry[] = [];
      const undone: Entry[][] = [];
      const without = (gone: Entry) => model.filter(({ id }) => id !== gone.id);
      const follow = (move: string, accepted: boolean, next: Entry[]) => {
        expect(accepted).toBe(play(next) !== null);
        if (accepted) model = next;
        seen.add(`${move} ${accepted ? "accepted" : "refused"}`);
      };

      for (const [move, typed] of steps) {
        const before = app.tables;
        const shown = app.entries()[typed.target % app.entries().length];
        const target = shown && sourceOf(before, shown);
        if (move === "restore") {
          const rows = undone.pop() ?? [];
          const own = rows.filter((row) => !isAutomatic(row));
          follow(move, app.put(...rows) === null, [...model, ...own]);
        } else if (move === "undo" || move === "undoRestore") {
          if (!shown || !target) continue;
          const rows = app.undo(shown);
          if (rows && move === "undoRestore") {
            expect(app.put(...rows)).toBeNull();
            expect(app.tables).toEqual(before);
          } else {
            follow("undo", rows !== null, without(target));
            if (rows) undone.push(rows);
          }
        } else if (move === "edit" || move === "move") {
          if (!target) continue;
          const edited =
            move === "edit"
              ? build(kindOf(target), target.id, typed)
              : { ...target, period: typed.period, clockMs: typed.clockMs };
          follow(move, app.put(edited) === null, [...without(target), edited]);
        } else {
          const entry = build(move, app.nextId(), typed);
          follow(move, app.put(entry) === null, [...model, entry]);
        }
        expectAgreement(app, model);
        if (app.tables.bookings.some(isAutomatic)) seen.add("automatic red");
      }
    },
  );
  fc.assert(run, { seed: 20180715, numRuns: 150 });

  const outcomes = ["substitution", "booking", "edit", "move", "undo", "restore"].flatMap(
    (move) => [`${move} accepted`, `${move} refused`],
  );
  expect([...seen]).toEqual(expect.arrayContaining([...outcomes, "automatic red"]));
});

test("an entry that refers to something outside the match is refused", () => {
  const app = new Recorder();
  const typed = fc.sample(details, { seed: 1, numRuns: 1 })[0]!;
  const event = build("event", 1, { ...typed, side: "home" });
  const faults = [
    { matchId: "another" },
    { playerId: "nobody" },
    { teamId: "nobody", playerId: null },
    { teamId: shirt("away", 10).teamId },
    { actionTypeId: "nothing" },
    { adjective: "nothing" },
  ];
  for (const fault of faults) expect(app.put({ ...event, ...fault })).toBe("refusal.gone");
  expect(app.put(event)).toBeNull();
});
