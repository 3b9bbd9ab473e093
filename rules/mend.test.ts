import * as fc from "fast-check";
import { after, freshInstall, KICKOFF, mint } from "@/tests/support/matches";
import { dangling, wholePhone } from "@/tests/support/wholePhone";
import { applyChange, EMPTY_TABLES, patchesOf } from "./change";
import { checkHistory } from "./lineup";
import { restartMatch } from "./match";
import { mend } from "./mend";
import { COLLECTIONS, schemas, type Collection, type Tables } from "./model";
import { openingChange } from "./opening";
import { selectScore } from "./score";

const phone = wholePhone(60);
const mending = (tables: Tables) => mend(tables, KICKOFF, (kind, number) => `${kind} ${number}`);
const without = (...lost: Collection[]) =>
  after({ ...phone, ...Object.fromEntries(lost.map((name) => [name, []])) }, mending);

function expectSound(tables: Tables) {
  expect(dangling(tables)).toEqual([]);
  expect(checkHistory(tables, {})).toEqual({});
  expect(tables.categories).toHaveLength(4);
  expect(tables.gridCells.length).toBeGreaterThan(0);
  for (const name of COLLECTIONS) for (const row of tables[name]) schemas[name].parse(row);
}

test("sound data is left alone", () => {
  expect(patchesOf(mending(phone))).toEqual([]);
  expect(patchesOf(openingChange(phone))).toEqual([]);
});

test("whatever is lost, what is left is sound", () => {
  fc.assert(
    fc.property(fc.subarray(COLLECTIONS), (lost) => expectSound(without(...lost))),
    { seed: 4, numRuns: 150 },
  );
});

test("a replacement of the match that was half saved is made sound", () => {
  const replaced = after(phone, (tables) => restartMatch(tables, mint));
  const property = fc.property(fc.subarray(COLLECTIONS), (written) => {
    const half = Object.fromEntries(written.map((name) => [name, replaced[name]]));
    expectSound(after({ ...phone, ...half }, mending));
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
    { id: "own-press", name: "action 1", adjectives: [{ key: "own-high", name: "adjective 1" }] },
  ]);
});

test("opening an empty store installs the presets, and keeps settings that exist", () => {
  expect(after(EMPTY_TABLES, openingChange)).toEqual(freshInstall());
  const { settings } = phone;
  expect(after({ ...EMPTY_TABLES, settings }, openingChange).settings).toEqual(settings);
});

test("opening gives a new id to an entry made while another with its id was unreadable", () => {
  const [booking, note] = [phone.bookings[0]!, phone.notes[0]!];
  const clashing = { ...phone, bookings: [{ ...booking, id: 1 }], notes: [{ ...note, id: 2 }] };
  const opened = applyChange(clashing, openingChange(clashing));
  expect(opened.bookings).toEqual(clashing.bookings);
  expect(opened.events).toEqual([...phone.events.slice(1), { ...phone.events[0], id: 63 }]);
  expect(opened.notes).toEqual([{ ...note, id: 64 }]);
});
