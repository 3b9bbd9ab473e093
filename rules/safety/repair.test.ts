import * as fc from "fast-check";
import { applyChange, EMPTY_TABLES, patchesOf } from "@/rules/core/change";
import { COLLECTIONS, schemas, type Collection, type Tables } from "@/rules/core/model";
import { checkHistory } from "@/rules/match/lineup";
import { restartMatch } from "@/rules/match/match";
import { selectScore } from "@/rules/match/score";
import { after, creation, freshInstall, KICKOFF } from "@/tests/support/matches";
import { dangling, wholePhone } from "@/tests/support/wholePhone";
import { repair } from "./repair";
import { startupChange } from "./startup";

const phone = wholePhone(60);
const repairing = (tables: Tables) =>
  repair(tables, { now: KICKOFF, setAside: {}, name: (kind, number) => `${kind} ${number}` });
const without = (...lost: Collection[]) =>
  after({ ...phone, ...Object.fromEntries(lost.map((name) => [name, []])) }, repairing);

function expectSound(tables: Tables) {
  expect(dangling(tables)).toEqual([]);
  expect(checkHistory(tables, {})).toEqual({});
  expect(tables.categories).toHaveLength(4);
  expect(tables.gridCells.length).toBeGreaterThan(0);
  for (const name of COLLECTIONS) for (const row of tables[name]) schemas[name].parse(row);
}

test("sound data is left alone", () => {
  expect(patchesOf(repairing(phone))).toEqual([]);
  expect(patchesOf(startupChange(phone))).toEqual([]);
});

test("whatever is lost, what is left is sound", () => {
  fc.assert(
    fc.property(fc.subarray(COLLECTIONS), (lost) => expectSound(without(...lost))),
    { seed: 4, numRuns: 80 },
  );
});

test("a replacement of the match that was half saved is made sound", () => {
  const replaced = after(phone, (tables) => restartMatch(tables, creation()));
  const property = fc.property(fc.subarray(COLLECTIONS), (written) => {
    const half = Object.fromEntries(written.map((name) => [name, replaced[name]]));
    expectSound(after({ ...phone, ...half }, repairing));
  });
  fc.assert(property, { seed: 4, numRuns: 50 });
});

test.each(COLLECTIONS.filter((name) => name !== "events"))("losing %s costs no event", (name) => {
  const left = without(name);
  expectSound(left);
  expect(left.events).toHaveLength(60);
  expect(selectScore(left)).toEqual(selectScore(phone));
});

test("a lost match comes back with its sides, at its last entry", () => {
  const { id, homeTeamId, awayTeamId } = phone.matches[0]!;
  const { clockMs } = phone.events.at(-1)!;
  expect(without("matches").matches).toMatchObject([
    { id, homeTeamId, awayTeamId, status: "paused", currentPeriod: 2, clockMs },
  ]);
});

test("a lost library comes back as the presets, plus the user's actions that events use", () => {
  expect(without("actionTypes").actionTypes).toMatchObject([
    ...freshInstall().actionTypes,
    {
      id: "own-press",
      name: "actionTypes 1",
      adjectives: [{ key: "own-high", name: "adjectives 1" }],
    },
  ]);
});

test("a choice that leads nowhere is cleared, and gets no placeholder", () => {
  const followed = { actionTypeId: "lost", adjective: "lost", skipsLocation: false };
  const heir = { substitutionId: 1, playerId: phone.players[0]!.id };
  const defaultHeirs = [{ ...heir, playerId: "lost" }, heir];
  const settings = [{ ...phone.settings[0]!, defaultPlayerId: "lost", defaultHeirs, followed }];
  expect(after({ ...phone, settings }, repairing)).toEqual({
    ...phone,
    settings: [{ ...phone.settings[0], defaultPlayerId: null, defaultHeirs: [heir] }],
  });
});

test("opening an empty store installs the presets, and keeps settings that exist", () => {
  expect(after(EMPTY_TABLES, startupChange)).toEqual(freshInstall());
  const { settings } = phone;
  expect(after({ ...EMPTY_TABLES, settings }, startupChange).settings).toEqual(settings);
});

test("opening gives a new id to an entry made while another with its id was unreadable", () => {
  const [booking, note] = [phone.bookings[0]!, phone.notes[0]!];
  const clashing = { ...phone, bookings: [{ ...booking, id: 1 }], notes: [{ ...note, id: 2 }] };
  const opened = applyChange(clashing, startupChange(clashing));
  expect(opened.bookings).toEqual(clashing.bookings);
  expect(opened.events).toEqual([...phone.events.slice(1), { ...phone.events[0], id: 63 }]);
  expect(opened.notes).toEqual([{ ...note, id: 64 }]);
});
