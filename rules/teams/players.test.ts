import * as fc from "fast-check";
import { difference, findRow } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { changeSettings, selectSettings } from "@/rules/core/settings";
import { undoOf } from "@/rules/safety/undo";
import { attribute } from "@/rules/tagging/attribution";
import {
  after,
  emptyMatch,
  freshInstall,
  member,
  creation,
  sampleMatch,
} from "@/tests/support/matches";
import { fillShirts, playerForm, playersOf, putPlayer, removePlayer, swapNumbers } from "./players";
import { putTeam } from "./teams";

const typed = {
  number: "7",
  name: "Bukayo Saka",
  shirtName: "",
  position: "FW",
  notes: "",
} as const;
const shirt = (number: string) => playerForm.safeParse({ ...typed, number });

const visitors = (numbers: number[]) =>
  after(
    freshInstall(),
    (now) => putTeam(now, "team", { name: "Visitors", code: "VIS", color: "#000000" }, 1),
    ...numbers.map(
      (number) => (now: Tables) =>
        putPlayer(now, { ...typed, number, id: `own-${number}`, teamId: "team" }),
    ),
  );
const fill = (tables: Tables) => fillShirts(tables, "team", (n) => `Player ${n}`, creation());

test.each(["7", "07", " 7 ", "７"])("the shirt %j is 7", (number) => {
  expect(shirt(number).data?.number).toBe(7);
});

test.each(["", "0", "00", "100", "-7", "7.5", "1e1", "0x7", "1 0", "9".repeat(400)])(
  "bad shirt %# is refused",
  (number) => {
    expect(shirt(number).error?.issues).toMatchObject([{ message: "teams.error.shirt" }]);
  },
);

test("a shirt is unique within its team only", () => {
  const tables = emptyMatch();
  const pogba = member(tables, "home", 6);
  expect(() => putPlayer(tables, pogba)).not.toThrow();
  expect(() => putPlayer(tables, { ...pogba, number: 10 })).toThrow("teams.error.shirtTaken");
  expect(() => putPlayer(tables, { ...member(tables, "away", 6), number: 16 })).not.toThrow();
});

test("numbered shirts make a team that can line up", () => {
  const squad = playersOf(after(visitors([]), fill), "team");
  expect(squad.map(({ position }) => position).join(" ")).toBe(
    "GK DF DF DF DF MF MF MF FW FW FW GK DF DF MF MF FW FW",
  );
  expect(squad[6]).toMatchObject({ number: 7, name: "Player 7" });
});

test("numbered shirts fill only the free numbers", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 30 })), (taken) => {
      const before = visitors(taken);
      const tables = after(before, fill, fill);
      const expected = new Set([...taken, ...Array.from({ length: 18 }, (_, at) => at + 1)]);
      expect(playersOf(tables, "team").map(({ number }) => number)).toEqual(
        [...expected].sort((a, b) => a - b),
      );
      expect(tables.players).toEqual(expect.arrayContaining([...before.players]));
    }),
    { seed: 5, numRuns: 30 },
  );
});

test("an event, a substitution or a card each keep a player from being removed", () => {
  const sample = sampleMatch();
  const none = { ...sample, events: [], substitutions: [], bookings: [] };
  const { id } = member(sample, "home", 13);
  const event = { ...sample.events[0]!, playerId: id };
  const { substitutions, bookings } = sample;
  for (const entries of [{ events: [event] }, { substitutions }, { bookings }]) {
    expect(() => removePlayer({ ...none, ...entries }, id)).toThrow("teams.error.playerInMatch");
  }
  expect(() => removePlayer(none, id)).not.toThrow();
});

describe("a starter who is the default and in the saved lineup", () => {
  const match = emptyMatch();
  const { id, teamId, number } = member(match, "home", 10);
  const savedLineup = [{ playerId: id, status: "starter" as const, role: "LW" }];
  const before = after(
    match,
    (now) => changeSettings(now, { defaultPlayerId: id }),
    (now) => ({ teams: { put: [{ ...findRow(now.teams, teamId)!, savedLineup }] } }),
  );
  const removed = after(before, (now) => removePlayer(now, id));
  const restore = undoOf(before, difference(before, removed));

  test("leaves no trace when removed", () => {
    expect(JSON.stringify(removed)).not.toContain(id);
  });

  test("leaves a dead binding, which does not credit the next default", () => {
    const tables = after(removed, (now) => changeSettings(now, { defaultTeamId: teamId }));
    const cell = { boundPlayerId: id, boundTeamId: null, boundSide: null };
    expect(attribute(tables, cell, { period: 1, clockMs: 0 })).toBeNull();
  });

  test("is restored to all three", () => {
    const tables = after(removed, restore);
    expect(member(tables, "home", 10)).toEqual(member(before, "home", 10));
    expect(tables.teams).toEqual(before.teams);
    expect(selectSettings(tables).defaultPlayerId).toBe(id);
  });

  test("is not restored into a shirt that another has taken", () => {
    const tables = after(removed, (now) => putPlayer(now, { ...typed, number, id: "new", teamId }));
    expect(() => restore(tables)).toThrow("refusal.shirtTakenSince");
  });
});

test("two players swap numbers, and each keeps his entries", () => {
  const before = sampleMatch();
  const [seven, ten] = [7, 10].map((it) => findRow(before.players, member(before, "home", it).id)!);
  const tables = after(before, (now) => swapNumbers(now, { ...seven!, number: 10 }));
  expect([10, 7].map((it) => member(tables, "home", it).id)).toEqual([seven!.id, ten!.id]);
  expect(tables.events).toBe(before.events);
});

test("an emptied shirt name goes back to the suggested one", () => {
  const named = (shirtName: string) => (now: Tables) =>
    putPlayer(now, { ...typed, shirtName, number: 7, id: "own", teamId: "team" });
  expect(after(visitors([]), named("Bukayo")).players[0]?.shirtName).toBe("Bukayo");
  expect(after(visitors([]), named("Bukayo"), named("")).players[0]).not.toHaveProperty(
    "shirtName",
  );
});

test("notes have a limit", () => {
  const { error } = playerForm.safeParse({ ...typed, notes: "x".repeat(1001) });
  expect(error?.issues).toMatchObject([{ message: "teams.error.notesLong" }]);
});

test("shirts with only a number are called after their new numbers", () => {
  const before = after(visitors([30]), fill);
  const [, second] = playersOf(before, "team");
  const names = (number: number) =>
    playersOf(
      after(before, (now) => swapNumbers(now, { ...second!, number })),
      "team",
    )
      .filter((player) => [2, number].includes(player.number))
      .map(({ id, name }) => [id === second!.id, name]);
  expect(names(24)).toEqual([[true, "Player 24"]]);
  expect(names(5)).toEqual([
    [false, "Player 2"],
    [true, "Player 5"],
  ]);
  expect(names(30)).toEqual([
    [false, "Bukayo Saka"],
    [true, "Player 30"],
  ]);
});
