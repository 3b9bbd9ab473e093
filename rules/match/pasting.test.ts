import * as fc from "fast-check";
import { difference, findRow, type Rule } from "@/rules/core/change";
import { playersIn, selectEntries } from "@/rules/core/entries";
import { schemas, type Side, type Tables } from "@/rules/core/model";
import { outcomeOf, Refusal } from "@/rules/core/refusal";
import { undoOf } from "@/rules/safety/undo";
import { areAlike, isUnnamed, wordsOf } from "@/rules/teams/names";
import { fillShirts, playersOf } from "@/rules/teams/players";
import { NO_SHEET } from "@/rules/teams/sheet/form";
import { after, creation, emptyMatch, member, sampleMatch } from "@/tests/support/matches";
import { CROATIA, FRANCE, NEXT_WEEK } from "@/tests/support/sheets";
import { createMatch } from "./fixture";
import { saveFormations, suggestFormations } from "./formation";
import { lineupAt } from "./lineup";
import { withStatus } from "./lineupEdits";
import { mistakeIn, pasteSheet } from "./pasting";
import { chooseShape, standingLines } from "./shaping";
import { planSheet, type Paste } from "./sheetPlan";
import { selectSquads } from "./squads";

type Options = Partial<Paste> & { side?: Side };

const nameFor = (number: number) => `Player ${number}`;
const squad = (tables: Tables, side: Side = "home") => selectSquads(tables)![side];
function plan(tables: Tables, sheet: string, { side, ...options }: Options = {}) {
  const { id: teamId, name: teamName } = squad(tables, side).team;
  const usual = { ...NO_SHEET, teamId, teamName, into: "lineup", nameFor } as const;
  return planSheet(tables, { ...usual, sheet, creation: creation(), ...options });
}
const paste =
  (sheet: string, options: Options = {}): Rule =>
  (tables) =>
    pasteSheet(tables, squad(tables, options.side).team.id, plan(tables, sheet, options));
const lines = (tables: Tables, side: Side = "home") =>
  standingLines(withStatus(squad(tables, side), "starter"))
    .map((line) => line.map(({ number }) => number).join(" "))
    .join("; ");
const shirts = (tables: Tables) =>
  squad(tables).members.map(({ number, name }) => `${number} ${name}`);
const nobody = (): Tables => ({ ...emptyMatch(), players: [], matchPlayers: [] });
const numbered = () =>
  after(nobody(), (now) => fillShirts(now, squad(now).team.id, nameFor, creation()));
const slots = (tables: Tables) =>
  Object.fromEntries(lineupAt(tables).slots.map(({ starterId, place }) => [starterId, place]));

describe("the squad", () => {
  test("another name in a scorer's shirt is another player", () => {
    const sample = sampleMatch();
    const before = { ...sample, players: sample.players.map((it) => ({ ...it, notes: it.name })) };
    const scorer = member(before, "home", 10);
    const tables = after(before, paste("10 Ada Quill"));
    expect(member(tables, "home", 10)).toMatchObject({
      name: "Ada Quill",
      notes: "",
      status: "out",
    });
    expect(member(tables, "home", 24)).toEqual({ ...scorer, number: 24 });
    expect(tables.events).toBe(before.events);
  });

  test("the analyst can say that it is the same person, or that a namesake is another", () => {
    const before = sampleMatch();
    const { id } = member(before, "home", 10);
    const choices = [
      { key: "0 10 Mbape", ticked: true, playerId: id },
      { key: "0 30 Pogba", ticked: true, playerId: null },
      { key: "0 31 Unwanted", ticked: false },
    ];
    const tables = after(before, paste("10 Mbape\n30 Pogba\n31 Unwanted", { choices }));
    expect(member(tables, "home", 10)).toMatchObject({ id, name: "Mbape" });
    expect(member(tables, "home", 6).id).toBe(member(before, "home", 6).id);
    expect(shirts(tables).slice(23)).toEqual(["30 Pogba"]);
  });

  test("a player is followed to his new number, and its wearer takes the old one", () => {
    const before = sampleMatch();
    const tables = after(before, paste("7 K. MBAPPE\n30 Varane, Raphael"));
    expect(member(tables, "home", 7)).toEqual({ ...member(before, "home", 10), number: 7 });
    expect(member(tables, "home", 10).name).toBe("Antoine Griezmann");
    expect(member(tables, "home", 30).name).toBe("Raphaël Varane");
  });

  test("namesakes are told apart by number, or else left to the analyst", () => {
    const tables = emptyMatch();
    expect(plan(tables, "22 Benjamin").rows[0]?.was?.name).toBe("Benjamin Mendy");
    for (const sheet of ["Benjamin", "30 Benjamin"]) {
      expect(plan(tables, sheet).rows).toMatchObject([{ ticked: false, doubt: "namesakes" }]);
    }
  });

  test("names alone keep the squad's numbers, and the others get free ones", () => {
    const before = emptyMatch();
    const tables = after(before, paste("Lloris; Quill, Griezmann, Renner"));
    expect(shirts(tables)).toEqual([...shirts(before), "24 Quill", "25 Renner"]);
  });

  test("a name that reads like a remark is taken once the squad has it", () => {
    const ticks = (tables: Tables) => plan(tables, "Sunday Eze\nQuill").rows.map((it) => it.ticked);
    expect(ticks(nobody())).toEqual([false, true]);
    expect(ticks(after(nobody(), paste("9 Sunday Eze")))).toEqual([true, true]);
  });

  test("numbers alone give shirts, which a later sheet names", () => {
    const before = after(nobody(), paste("1, 4, 7"));
    expect(shirts(before)).toEqual(["1 Player 1", "4 Player 4", "7 Player 7"]);
    const tables = after(before, paste("4 Quill"), paste("4, 9"));
    expect(shirts(tables)).toEqual(["1 Player 1", "4 Quill", "7 Player 7", "9 Player 9"]);
    expect(member(tables, "home", 4).id).toBe(member(before, "home", 4).id);
  });

  test("a line that is ticked in spite of its number gets a free shirt", () => {
    const choices = ["0 1 Renner", "0 100 Eze"].map((key) => ({ key, ticked: true }));
    const tables = after(nobody(), paste("1 Quill\n1 Renner\n100 Eze", { choices }));
    expect(shirts(tables)).toEqual(["1 Quill", "2 Renner", "3 Eze"]);
  });

  test("a full squad takes nobody new", () => {
    const all = Array.from({ length: 99 }, (_, at) => at + 1).join(", ");
    const full = after(nobody(), paste(all), paste("9 Quill"));
    expect(plan(full, "9 Renner").rows).toMatchObject([{ ticked: false, doubt: "noRoom" }]);
  });

  test("the opponent's sheet is known for his, and a stranger's is doubted", () => {
    const tables = emptyMatch();
    const mistake = (sheet: string, now = tables) =>
      mistakeIn(now, squad(now).team.id, plan(now, sheet));
    expect(mistake(CROATIA)).toMatchObject({ opponent: { name: "Croatia" }, names: 14, known: 14 });
    const strangers = "1 Quill, 2 Renner, 3 Eze, 4 Hale, 5 Okafor";
    expect(mistake(strangers)).toEqual({ names: 5, known: 0 });
    expect([mistake(FRANCE), mistake("9 Quill"), mistake(strangers, numbered())]).toEqual([
      null,
      null,
      null,
    ]);
  });
});

describe("the lineup", () => {
  test("both kinds of sheet line their teams up as they played", () => {
    const tables = after(nobody(), paste(FRANCE), paste(CROATIA, { side: "away" }));
    expect(lines(tables)).toMatch(/^1; 21 [45] [45] 2; (6 13|13 6); 14 7 10; 9$/);
    expect(lines(tables, "away")).toBe(lines(emptyMatch(), "away"));
    expect(member(tables, "away", 23).position).toBe("GK");
    expect(member(tables, "away", 12)).toMatchObject({ status: "reserve", position: "MF" });
  });

  test("pasting again doubles nobody, keeps fuller names, and leaves the rest out", () => {
    const before = emptyMatch();
    const again = paste(CROATIA, { side: "away" });
    const tables = after(before, again, again);
    expect(tables.players).toEqual(before.players);
    expect(withStatus(squad(tables, "away"), "out")).toHaveLength(8);
  });

  test("a late arrival is added, and nothing else changes", () => {
    for (const before of [emptyMatch(), sampleMatch()]) {
      const tables = after(before, paste("24 Late Arrival"));
      expect(shirts(tables)).toEqual([...shirts(before), "24 Late Arrival"]);
      expect(tables.matchPlayers).toBe(before.matchPlayers);
    }
  });

  test("a part of a side changes only those whom it names", () => {
    const tables = after(emptyMatch(), paste("18 Fekir\nSubs - 9 Giroud"));
    expect(lines(tables)).toBe("1; 21 5 4 2; 13 6; 14 7 10; 18");
    expect(member(tables, "home", 9).status).toBe("reserve");
  });

  test.each(["lineup", "team"] as const)(
    "next week's list in the %s keeps ten in place",
    (into) => {
      const save: Rule = (now) => saveFormations(now, suggestFormations(selectSquads(now)!));
      const next: Rule = (now) => createMatch(now, now.matches[0]!, creation());
      const sheet = paste(NEXT_WEEK, { into });
      const saved = after(emptyMatch(), save);
      const tables = into === "team" ? after(saved, sheet, next) : after(saved, next, sheet);
      expect(lines(tables)).toBe("1; 21 5 4 2; 13 6; 14 7 10; 18");
      expect([2, 18].map((number) => member(tables, "home", number).role)).toEqual(["RB", "ST"]);
      expect(squad(tables).team.formation).toBe("4-2-3-1");
    },
  );

  test("of several newcomers, the keeper takes the goal and the defender the defence", () => {
    const sheet = NEXT_WEEK.replace("1 Lloris", "22 Mendy").replace("21 Hernandez", "16 Mandanda");
    expect(lines(after(emptyMatch(), paste(sheet)))).toBe("16; 22 5 4 2; 13 6; 14 7 10; 18");
  });

  test("a sheet that names another formation takes it up", () => {
    const tables = after(emptyMatch(), paste(`4-4-2\n${NEXT_WEEK}`, { into: "team" }));
    expect(lines(tables)).toMatch(/^1; 21 5 4 2; (\d+ ){3}\d+; \d+ \d+$/);
    expect(squad(tables).team.formation).toBe("4-4-2");
  });

  test("at seven a side, seven of ten names start", () => {
    const seven = after(numbered(), (now) => chooseShape(now, "home", "2-3-1"));
    const ten = paste("1 Al\n2 Bo\n3 Cy\n4 Di\n5 Eze\n6 Flo\n9 Gus\n7 Hal\n8 Ivo\n10 Jo");
    const tables = after(seven, ten);
    expect(lines(tables)).toBe(lines(seven).replace("7", "9"));
    expect(withStatus(squad(tables), "reserve")).toHaveLength(3);
  });

  test("after kickoff it is left alone unless asked, and never undoes a substitution", () => {
    const live = { ...sampleMatch(), substitutions: [] };
    expect(after(live, paste(NEXT_WEEK)).matchPlayers).toBe(live.matchPlayers);
    const asked = paste(NEXT_WEEK, { setsLineup: true });
    expect(lines(after(live, asked))).toMatch(/; 18$/);
    expect(() => asked(sampleMatch())).toThrow("refusal.notOnPitch");
  });

  test("after kickoff, new numbers and positions move no shirt", () => {
    const sample = sampleMatch();
    const unplaced = sample.matchPlayers.map((row) => ({ ...row, role: "", place: undefined }));
    const before = { ...sample, matchPlayers: unplaced };
    expect(slots(after(before, paste("30 Pavard\n6 Pogba FW\n4 Quill")))).toEqual(slots(before));
  });

  test("the team editor saves it, and changes only a match that has not begun", () => {
    const edit = paste(NEXT_WEEK, { into: "team" });
    const played = sampleMatch();
    expect(after(played, edit).matchPlayers).toBe(played.matchPlayers);
    const { savedLineup } = squad(after(played, edit)).team;
    expect(savedLineup.filter(({ status }) => status === "starter")).toHaveLength(11);
    expect(lines(after(emptyMatch(), edit))).toMatch(/; 18$/);
  });

  test("a whole squad in the team editor says nothing of who starts", () => {
    const before = emptyMatch();
    expect(after(before, paste(shirts(before).join("\n"), { into: "team" }))).toEqual(before);
  });
});

test("Undo takes a sheet back whole, unless a player that it added has been tagged", () => {
  const before = emptyMatch();
  const pasted = after(before, paste("1 Lloris\n30 Newcomer\nSubs\n7 Giroud", { into: "team" }));
  const undo = undoOf(before, difference(before, pasted));
  expect(after(pasted, undo)).toEqual(before);
  const event = { ...sampleMatch().events[0]!, playerId: member(pasted, "home", 30).id };
  expect(() => undo({ ...pasted, events: [event] })).toThrow("refusal.usedSince");
});

test("any paste over any squad keeps each entry's person, each note, and the unnamed's status", () => {
  const sample = sampleMatch();
  const first = fc.constantFrom("Ada", "Bo", "Cy", "Di", "Flo", "Gus");
  const last = fc.constantFrom("Quill", "Renner", "Eze", "Hale", "Okafor", "Núñez", "Nunez");
  const name = fc.oneof(
    first,
    last,
    fc.tuple(first, last).map((words) => words.join(" ")),
  );
  const number = fc.integer({ min: 0, max: 28 });
  const line = fc.oneof(
    {
      weight: 8,
      arbitrary: fc
        .tuple(number, name, fc.constantFrom("", "GK", "(LB)"))
        .map((it) => it.join(" ")),
    },
    { weight: 2, arbitrary: name },
    number.map(String),
    fc.constantFrom("Subs", "Starting XI", "4-4-2", "Meet 15 mins before", "Out: 9 Hale"),
    fc.string({ unit: "grapheme", maxLength: 8 }),
  );
  const cases = fc.record({
    names: fc.array(fc.option(name), { minLength: 46, maxLength: 46 }),
    listed: fc.array(line, { maxLength: 24, size: "max" }),
    gap: fc.constantFrom("\n", "\n", ", "),
    into: fc.constantFrom("lineup", "team"),
    setsLineup: fc.constantFrom(null, true),
    begun: fc.boolean(),
  });
  fc.assert(
    fc.property(cases, ({ names, listed, gap, begun, ...options }) => {
      const base = begun
        ? sample
        : after(sample, (now) => createMatch(now, now.matches[0]!, creation()));
      const players = base.players.map((it, at) => ({
        ...it,
        name: names[at] ?? nameFor(it.number),
        notes: it.id,
      }));
      const before = { ...base, players };
      const made = plan(before, listed.join(gap), options);
      const change = outcomeOf(() => pasteSheet(before, squad(before).team.id, made));
      fc.pre(!(change instanceof Refusal));
      const tables = after(before, () => change);

      const own = playersOf(tables, squad(tables).team.id);
      expect(new Set(own.map((player) => player.number)).size).toBe(own.length);
      for (const player of own) {
        schemas.players.parse(player);
        expect(player.notes).toBe(findRow(players, player.id) ? player.id : "");
      }
      expect(selectEntries(tables).map(playersIn)).toEqual(selectEntries(before).map(playersIn));
      const named = [...made.players.values()].map(({ id }) => id);
      const count = made.rows.filter(({ line }) => line.group !== "reserve").length;
      for (const was of squad(before).members) {
        const now = findRow(squad(tables).members, was.id)!;
        expect(isUnnamed(was) || areAlike(wordsOf(was.name), wordsOf(now.name))).toBe(true);
        if (!named.includes(was.id) && count < 11) expect(now.status).toBe(was.status);
      }
      expect(squad(tables, "away").members).toEqual(squad(before, "away").members);
    }),
    { seed: 5, numRuns: 100 },
  );
});
