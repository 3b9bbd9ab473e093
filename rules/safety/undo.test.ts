import * as fc from "fast-check";
import { applyChange, findRow, mergeChanges, type Change, type Keyed } from "@/rules/core/change";
import { COLLECTIONS, type Tables } from "@/rules/core/model";
import { checkReferences } from "@/rules/core/references";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { restartMatch } from "@/rules/match/match";
import { after, creation } from "@/tests/support/matches";
import { adding, dangling, wholePhone } from "@/tests/support/wholePhone";
import { undoOf } from "./undo";

const phone = wholePhone(6);
const newcomer = { ...phone.players[0]!, id: "newcomer", number: 77 };
const event = phone.events[2]!;
const press = phone.actionTypes.at(-1)!;

/** A restored row with a string id goes to the end, which nothing depends on. */
const byId = (tables: Tables) =>
  COLLECTIONS.map((name) => new Map(tables[name].map((row): unknown[] => [row.id, row]) as []));

/** Adds, edits and removals of rows that nothing else refers to. */
const anyChange: fc.Arbitrary<Change> = (() => {
  const id = fc.integer({ min: 1, max: 9 });
  const name = fc.constantFrom("corner", "a", "b");
  const fields = fc.record(
    { clockMs: fc.nat(3), x: fc.constantFrom(null, 0.5), timedBy: fc.constant("hand" as const) },
    { requiredKeys: [] },
  );
  const row = fc.tuple(id, fields).map(([at, rest]) => ({ ...event, id: at, ...rest }));
  const pattern = fc
    .record({ id: name, title: name })
    .map((own) => ({ ...phone.patterns[0]!, ...own }));
  return fc.record({
    events: fc.record({ put: fc.array(row), remove: fc.array(id) }),
    patterns: fc.record({ put: fc.array(pattern), remove: fc.array(name) }),
  });
})();

test("an undo gives back the data as it was", () => {
  const property = fc.property(anyChange, anyChange, (earlier, change) => {
    const before = applyChange(phone, earlier);
    expect(byId(after(before, () => change, undoOf(before, change)))).toEqual(byId(before));
  });
  fc.assert(property, { seed: 4, numRuns: 100 });
});

test("an undo keeps what was done since to other rows and other fields", () => {
  const property = fc.property(anyChange, (change) => {
    const changed = applyChange(phone, change);
    const since = (tables: Tables): Change => ({
      events: {
        put: [
          ...tables.events
            .filter(({ id }) => findRow(phone.events, id) && findRow(changed.events, id))
            .map((row) => ({ ...row, createdAt: 1 })),
          { ...event, id: 99 },
        ],
      },
    });
    // The change itself leaves that field alone.
    const put = change.events!.put!.map((row) => ({
      ...row,
      createdAt: (findRow(phone.events, row.id) ?? row).createdAt,
    }));
    const own = { ...change, events: { ...change.events, put } };
    expect(byId(after(phone, () => own, since, undoOf(phone, own)))).toEqual(
      byId(after(phone, since)),
    );
  });
  fc.assert(property, { seed: 4, numRuns: 100 });
});

test("a list that a change only copied is not taken back with it", () => {
  const match = phone.matches[0]!;
  const change = {
    matches: { put: [{ ...match, clockMs: 1, homeAttacksLeft: [...match.homeAttacksLeft] }] },
  };
  const swapped = applyChange(phone, {
    matches: { put: [{ ...match, clockMs: 1, homeAttacksLeft: [1] }] },
  });
  expect(after(swapped, undoOf(phone, change)).matches).toEqual([
    { ...match, homeAttacksLeft: [1] },
  ]);
});

test("nothing of a replaced match comes back", () => {
  const change = { events: { remove: [1] } };
  const replaced = after(
    phone,
    () => change,
    (tables) => restartMatch(tables, creation()),
  );
  expect(() => undoOf(phone, change)(replaced)).toThrow("refusal.gone");
});

test.each<[string, Change, Change, string]>([
  [
    "a player who has been tagged",
    { players: { put: [newcomer] } },
    { events: { put: [{ ...event, playerId: newcomer.id }] } },
    "events",
  ],
  [
    "a player who is in a saved lineup",
    { players: { put: [newcomer] } },
    {
      teams: {
        put: [
          {
            ...phone.teams[0]!,
            savedLineup: [{ playerId: newcomer.id, status: "starter", role: "" }],
          },
        ],
      },
    },
    "teams",
  ],
  [
    "an adjective that is on a button",
    {
      actionTypes: {
        put: [
          { ...press, adjectives: [...press.adjectives, { ...press.adjectives[0]!, key: "low" }] },
        ],
      },
    },
    { gridCells: { put: [{ ...phone.gridCells.at(-1)!, adjective: "low" }] } },
    "gridCells",
  ],
  [
    "an action that Follow records",
    { actionTypes: { put: [{ ...press, id: "new" }] } },
    {
      settings: {
        put: [
          {
            ...phone.settings[0]!,
            followed: { actionTypeId: "new", adjective: null, skipsLocation: false },
          },
        ],
      },
    },
    "settings",
  ],
])("adding %s since is not undone", (_, change, since, part) => {
  const now = applyChange(phone, mergeChanges(change, since));
  expect(outcomeOf(() => undoOf(phone, change)(now))).toMatchObject({
    key: "refusal.usedSince",
    values: { part },
  });
});

test("a Restore is refused once what it needs has been deleted", () => {
  const cell = phone.gridCells.at(-1)!;
  const now = applyChange(phone, {
    gridCells: { remove: [cell.id] },
    grids: { remove: [cell.gridId] },
  });
  expect(outcomeOf(() => checkReferences(now, { gridCells: { put: [cell] } }))).toMatchObject({
    key: "refusal.deletedSince",
    values: { part: "grids" },
  });
});

test("a button that is bound to a deleted player can be restored", () => {
  const change = { gridCells: { put: [{ ...phone.gridCells.at(-1)!, boundPlayerId: "gone" }] } };
  expect(checkReferences(phone, change)).toBe(change);
});

test("a reference that dangled before stops no undo", () => {
  const cell = { ...phone.gridCells.at(-1)!, adjective: "long gone" };
  const before = applyChange(phone, { gridCells: { put: [cell] } });
  const change = { gridCells: { remove: [cell.id] } };
  expect(after(before, () => change, undoOf(before, change))).toEqual(before);
});

test("taking away any one row is refused exactly if it would leave a reference dangling", () => {
  const tables = after(phone, adding({ ...phone.notes[0]!, playerId: phone.players[21]!.id }));
  for (const name of COLLECTIONS) {
    for (const { id } of (tables[name] as Keyed[]).slice(-30)) {
      const change = { [name]: { remove: [id] } };
      const refused = outcomeOf(() => checkReferences(tables, change)) instanceof Refusal;
      expect([name, id, refused]).toEqual([
        name,
        id,
        dangling(applyChange(tables, change)).length > 0,
      ]);
    }
  }
});

test.each<[string, Change, Change, string]>([
  [
    "an edit that was edited again",
    { events: { put: [{ ...event, x: 0.1 }] } },
    { events: { put: [{ ...event, x: 0.2 }] } },
    "refusal.changedSince",
  ],
  [
    "an edit to what was then deleted",
    { events: { put: [{ ...event, x: 0.1 }] } },
    { events: { remove: [event.id] } },
    "refusal.gone",
  ],
  [
    "an addition that was worked on",
    { players: { put: [newcomer] } },
    { players: { put: [{ ...newcomer, notes: "Quick" }] } },
    "refusal.changedSince",
  ],
  [
    "a deleted button whose place was filled",
    { gridCells: { remove: [phone.gridCells[0]!.id] } },
    { gridCells: { put: [{ ...phone.gridCells[0]!, actionTypeId: "foul" }] } },
    "refusal.changedSince",
  ],
  [
    "a deleted button whose grid has shrunk",
    { gridCells: { remove: ["full:4:7"] } },
    { grids: { put: [{ ...findRow(phone.grids, "full")!, cols: 6 }] } },
    "refusal.changedSince",
  ],
  [
    "a renumbering whose old shirt was taken",
    { players: { put: [{ ...phone.players[0]!, number: 88 }] } },
    { players: { put: [{ ...newcomer, number: phone.players[0]!.number }] } },
    "refusal.shirtTakenSince",
  ],
])("undoing %s is refused, with the reason", (_, change, since, key) => {
  const now = applyChange(applyChange(phone, change), since);
  expect(outcomeOf(() => undoOf(phone, change)(now))).toMatchObject({ key });
});
