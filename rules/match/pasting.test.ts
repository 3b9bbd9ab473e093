import * as fc from "fast-check";
import { difference } from "@/rules/core/change";
import type { Side, Tables } from "@/rules/core/model";
import { undoOf } from "@/rules/safety/undo";
import { playersOf } from "@/rules/teams/players";
import { readSheet } from "@/rules/teams/sheet/sheet";
import { after, creation, emptyMatch, member, sampleMatch } from "@/tests/support/matches";
import { CROATIA, FRANCE } from "@/tests/support/sheets";
import { withStatus } from "./lineupEdits";
import { pasteIntoLineup, pasteIntoTeam } from "./pasting";
import { standingLines } from "./shaping";
import { selectSquads } from "./squads";

const squad = (tables: Tables, side: Side = "home") => selectSquads(tables)![side];
const paste =
  (text: string, side: Side = "home", into = pasteIntoLineup) =>
  (tables: Tables) =>
    into(tables, squad(tables, side).team.id, readSheet(text), creation());
const lines = (tables: Tables, side: Side) =>
  standingLines(withStatus(squad(tables, side), "starter"))
    .map((line) => line.map(({ number }) => number).join(" "))
    .join("; ");
const nobody = (): Tables => ({ ...emptyMatch(), players: [], matchPlayers: [] });

test("both kinds of sheet line their teams up as they played", () => {
  const tables = after(nobody(), paste(FRANCE), paste(CROATIA, "away"));
  expect(lines(tables, "home")).toMatch(/^1; 21 [45] [45] 2; (6 13|13 6); 14 7 10; 9$/);
  expect(lines(tables, "away")).toBe(lines(emptyMatch(), "away"));
  expect(member(tables, "away", 23).position).toBe("GK");
  expect(member(tables, "away", 12)).toMatchObject({ status: "reserve", position: "MF" });
});

test("pasting again doubles nobody, keeps fuller names, and leaves the rest out", () => {
  const before = emptyMatch();
  const tables = after(before, paste(CROATIA, "away"), paste(CROATIA, "away"));
  expect(tables.players).toEqual(before.players);
  expect(withStatus(squad(tables, "away"), "out")).toHaveLength(8);
});

test("a player is followed to his new number, and its wearer takes the old one", () => {
  const before = sampleMatch();
  const tables = after(before, paste("7 K. Mbappe\n3 Somebody Else\n30 Newcomer"));
  expect(member(tables, "home", 7)).toEqual({ ...member(before, "home", 10), number: 7 });
  expect(member(tables, "home", 10).name).toBe("Antoine Griezmann");
  expect(member(tables, "home", 3)).toMatchObject({
    id: member(before, "home", 3).id,
    name: "Somebody Else",
  });
  expect(squad(tables).members).toHaveLength(24);
});

test("a lineup that would undo a substitution is refused", () => {
  expect(() => after(sampleMatch(), paste("1 Lloris\nSubs\n9 Giroud"))).toThrow(
    "refusal.notOnPitch",
  );
});

test("the team editor saves the lineup, and changes only a match that has not begun", () => {
  const edit = paste("1 Lloris\nSubs\n9 Giroud", "home", pasteIntoTeam);
  const played = sampleMatch();
  expect(after(played, edit).matchPlayers).toBe(played.matchPlayers);
  expect(squad(after(played, edit)).team.savedLineup).toHaveLength(2);
  expect(lines(after(emptyMatch(), edit), "home")).toBe("1");
});

test("Undo takes a sheet back whole, unless a player that it added has been tagged", () => {
  const before = emptyMatch();
  const pasted = after(
    before,
    paste("1 Lloris\n30 Newcomer\nSubs\n7 Giroud", "home", pasteIntoTeam),
  );
  const undo = undoOf(before, difference(before, pasted));
  expect(after(pasted, undo)).toEqual(before);
  const event = { ...sampleMatch().events[0]!, playerId: member(pasted, "home", 30).id };
  expect(() => undo({ ...pasted, events: [event] })).toThrow("refusal.usedSince");
});

test("whatever is pasted, nobody is lost and shirt numbers stay unique", () => {
  const before = emptyMatch();
  const { team, members } = squad(before);
  const name = fc.constantFrom("Benjamin", "Stranger", ...members.map((it) => it.shirtName));
  const line = fc.tuple(fc.integer({ min: 1, max: 26 }), name).map((parts) => parts.join(" "));
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), (listed) => {
      const players = playersOf(after(before, paste(listed.join("\n"))), team.id);
      expect(new Set(players.map(({ number }) => number)).size).toBe(players.length);
      expect(players.map(({ id }) => id)).toEqual(
        expect.arrayContaining(members.map(({ id }) => id)),
      );
    }),
    { seed: 5, numRuns: 50 },
  );
});
