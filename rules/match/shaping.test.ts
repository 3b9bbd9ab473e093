import type { Side, Tables } from "@/rules/core/model";
import { fillShirts } from "@/rules/teams/players";
import { SHAPES } from "@/rules/teams/shapes";
import { after, creation, emptyMatch, member, sampleMatch } from "@/tests/support/matches";
import { cycleStatus, withStatus } from "./lineupEdits";
import { chooseShape, shapeOf, standingLines, swapShirts } from "./shaping";
import { selectSquads } from "./squads";

const starters = (tables: Tables, side: Side = "home") =>
  withStatus(selectSquads(tables)![side], "starter");
const lines = (tables: Tables, side: Side = "home") =>
  standingLines(starters(tables, side))
    .map((line) => line.map(({ number }) => number).join(" "))
    .join("; ");
const id = (tables: Tables, number: number) => member(tables, "home", number).id;
const lineUp = (shape: string) => (tables: Tables) => chooseShape(tables, "home", shape);
const swap = (one: number, other: number) => (tables: Tables) =>
  swapShirts(tables, "home", id(tables, one), id(tables, other));
const cycle = (number: number) => (tables: Tables) => cycleStatus(tables, id(tables, number));

test("the sample's teams stand as they played, also when it is tagged again", () => {
  for (const tables of [sampleMatch(), emptyMatch()]) {
    expect(lines(tables)).toBe("1; 21 5 4 2; 13 6; 14 7 10; 9");
    expect(lines(tables, "away")).toBe("23; 3 21 6 2; 11; 4 7 10 18; 17");
    expect(member(tables, "home", 2).role).toBe("RB");
  }
});

test("every formation can be taken up, by an eleven or from nobody, with a keeper in goal", () => {
  for (const from of [emptyMatch(), { ...emptyMatch(), matchPlayers: [] }]) {
    for (const [size, shapes] of Object.entries(SHAPES)) {
      for (const shape of shapes) {
        const side = starters(after(from, lineUp(shape)));
        expect([side.length, shapeOf(side)]).toEqual([Number(size), shape]);
        expect(side.filter(({ position }) => position === "GK")).toMatchObject([{ role: "GK" }]);
      }
    }
  }
});

test("another formation keeps players on their flanks", () => {
  expect(lines(after(emptyMatch(), lineUp("4-3-3")))).toMatch(/^1; 21 5 4 2; .*; 14 9 10$/);
  expect(lines(after(emptyMatch(), lineUp("4-4-2")))).toMatch(/^1; 21 5 4 2; 14 13 6 10; /);
  expect(lines(after(emptyMatch(), lineUp("4-2-3-1")))).toBe(lines(emptyMatch()));
});

test("a formation is refused if the squad is too small, or a substitution needs a player", () => {
  const tables = emptyMatch();
  const few = { ...tables, players: tables.players.filter(({ number }) => number < 9) };
  expect(() => lineUp("4-4-2")(few)).toThrow("match.error.tooFew");
  expect(() => lineUp("1-2-1")(sampleMatch())).toThrow("refusal.notOnPitch");
});

test("two shirts swap their places and roles, and a reserve starts in place of the other", () => {
  const tables = after(emptyMatch(), swap(14, 10), swap(9, 18));
  expect(lines(tables)).toBe("1; 21 5 4 2; 13 6; 10 7 14; 18");
  expect(member(tables, "home", 10).role).toBe("LW");
  expect(member(tables, "home", 9)).toMatchObject({ status: "reserve", place: undefined });
});

test("in the columns, a new starter takes the place of the one who is dropped, in either order", () => {
  const [drop, start] = [[cycle(2)], [cycle(19), cycle(19)]];
  for (const taps of [
    [...drop, ...start],
    [...start, ...drop],
  ]) {
    const tables = after(emptyMatch(), ...taps);
    expect(lines(tables)).toBe("1; 21 5 4 19; 13 6; 14 7 10; 9");
    expect(member(tables, "home", 19).role).toBe("RB");
  }
});

test("in every formation, shirts 1 to 18 start from 1 upwards", () => {
  const shirts = after({ ...emptyMatch(), players: [], matchPlayers: [] }, (now) =>
    fillShirts(now, now.matches[0]!.homeTeamId, (number) => `Player ${number}`, creation()),
  );
  for (const [size, shapes] of Object.entries(SHAPES)) {
    for (const shape of shapes) {
      const side = starters(after(shirts, lineUp(shape)));
      expect([side.length, side.at(-1)!.number, side[0]!.role]).toEqual([+size, +size, "GK"]);
    }
  }
});
