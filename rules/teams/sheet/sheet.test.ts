import * as fc from "fast-check";
import { schemas } from "@/rules/core/model";
import { CLUBS } from "@/tests/support/league";
import { CROATIA, FRANCE } from "@/tests/support/sheets";
import { LONGEST_SHEET, readSheet } from "./sheet";

const read = (text: string) =>
  readSheet(text).players.map(({ number, name, position }) =>
    [number, name, position].filter(Boolean).join(" "),
  );
const faults = (text: string) => readSheet(text).lines.flatMap(({ fault }) => fault ?? []);
const starters = (text: string, first = false) =>
  readSheet(text, first).players.flatMap((it) => (it.status === "starter" ? it.number : []));

test.each([
  "1 Hugo Lloris GK\n10 Kylian Mbappé FW",
  "\ufeff• 01 – Hugo Lloris – Goalkeeper\r\n• 10 – Kylian Mbappe\u0301 – RW\r\n",
  "*1.* Hugo Lloris [gk] ©️\r*10.* Kylian\u00a0Mbappé (c, st) ⚽",
  "1️⃣ Hugo Lloris 🧤\u2028🔟 Kylian Mbappé DEL",
  "[15/07/2018, 16:02] Coach: #1 Hugo Lloris, POR\nNº 10: Kylian Mbappé, attaccante",
  "Hugo Lloris (1) GK\nKylian Mbappé - 10 - FW",
  "GK 1 Hugo Lloris\nDEL 10 Kylian Mbappé",
  "1) GK Hugo Lloris\n10) ST Kylian Mbappé",
  "Porteros\n1 Hugo Lloris\nDelanteros:\n10 Kylian Mbappé",
  "Portieri: 1 Hugo Lloris. Attaccanti: 10 Kylian Mbappé.",
  "1 Hugo Lloris, GK; 10 Kylian Mbappé, FW",
  "Name\tPos\tNo\nHugo Lloris\tGoalkeeper\t1\n\nKylian Mbappé\tRW\t10",
  "No,Player,Age,Born,Pos\n1,Hugo Lloris,31,26/12/1986,G\n10.0,Kylian Mbappé,19,20/12/1998,F",
  "Maglia;Nome;Cognome;Ruolo\n1;Hugo;Lloris;P\n10;Kylian;Mbappé;A",
  "| # | Name | Pos |\n|---|---|---|\n| 1 | Hugo Lloris | GK |\n| 10 | Kylian Mbappé | FW |",
  "1\tHugo Lloris\tFrance\tGK\n10\tKylian\tMbappé\tFW",
  "No  Name  Pos\n1   Hugo Lloris   GK\n10  Kylian Mbappé FW",
])("%j gives Lloris and Mbappé", (text) => {
  expect(read(text)).toEqual(["1 Hugo Lloris GK", "10 Kylian Mbappé FW"]);
  expect(faults(text).filter((fault) => fault !== "noNumber")).toEqual([]);
});

test.each([
  ['Dorsal;Nombre;Posición\n1;"Lloris, Hugo";Portero', ["1 Lloris, Hugo GK"]],
  ['1, "Lloris, Hugo", GK', ["1 Lloris, Hugo GK"]],
  ["1 Lloris, Hugo", ["1 Lloris, Hugo"]],
  ["France (4-2-3-1): 1-Lloris; 7-Griezmann, 10-Mbappé", ["1 Lloris", "7 Griezmann", "10 Mbappé"]],
  ["1 Lloris 4 Varane 7 Griezmann", ["1 Lloris", "4 Varane", "7 Griezmann"]],
  ["Suplentes: 12 Tolisso y 15 Nzonzi.", ["12 Tolisso", "15 Nzonzi"]],
  ["10 DEL PIERO\n8 Li Tie\n11 Neymar Jr.", ["10 DEL PIERO", "8 Li Tie", "11 Neymar Jr."]],
  ["1 Raya\n9 May", ["1 Raya", "9 May"]],
  ["15 July\nUnder 15\nKick-off 15:00\n1 Raya\n2 White", ["1 Raya", "2 White"]],
  ["Rovers 2 - 1 United\nU15 Rovers\n1 Raya", ["1 Raya"]],
])("%j keeps its names as typed", (text, players) => {
  expect(read(text)).toEqual(players);
});

test("every bundled player's name comes through whole", () => {
  for (const { players } of CLUBS) {
    const lines = players.map(({ number, name, position }) => `${number} ${name} ${position}`);
    expect(read(lines.join("\n"))).toEqual(lines);
  }
});

test("what is unclear is left out with its reason, and the rest is kept", () => {
  const text = `1 Lloris\nVarane\n1 Areola\n0 Nil\n100 Ton\n7 Griezmann 27\n8\n9 ${"x".repeat(61)}\n10 Mbappé\nCoach: Deschamps`;
  expect(read(text)).toEqual(["1 Lloris", "10 Mbappé"]);
  expect(faults(text).join(" ")).toBe(
    "noNumber usedTwice badNumber badNumber manyNumbers noName nameLong notPlayer",
  );
});

test("DC, a striker in Spanish and a centre back in Italian, is not guessed", () => {
  expect(readSheet("9 Morata DC").players).toEqual([
    { number: 9, name: "Morata", unclearPost: true },
  ]);
});

test("headings say who starts, and name the formation", () => {
  expect(starters(FRANCE)).toEqual([1, 2, 4, 5, 21, 6, 13, 10, 7, 14, 9]);
  expect(readSheet(CROATIA)).toMatchObject({ shape: "4-1-4-1", players: { length: 14 } });
  expect(starters(CROATIA)).toHaveLength(11);
  for (const heading of ["SUBS (1):", "*Banquillo*", "A disposizione"]) {
    expect(starters(`1 Raya\n${heading}\n13 Kepa\nInjured\n7 Saka`)).toEqual([1]);
  }
});

test("the first eleven start only if asked, and a faulty line promotes no substitute", () => {
  const lines = Array.from({ length: 14 }, (_, at) => `${at === 3 ? "" : at + 1} Name`);
  const text = ["Rovers", ...lines].join("\n");
  expect(starters(text)).toEqual([]);
  expect(starters(text, true)).toEqual([1, 2, 3, 5, 6, 7, 8, 9, 10, 11]);
});

test("a text over the limit is not read", () => {
  expect(readSheet("1 Lloris".padEnd(LONGEST_SHEET, "\n")).players).toHaveLength(1);
  expect(readSheet("1 Lloris".padEnd(LONGEST_SHEET + 1, "\n")).lines).toEqual([]);
});

test("any text gives only players who can be stored, each with his own number", () => {
  const piece = fc.oneof(
    fc.string({ unit: "grapheme", maxLength: 5 }),
    fc.nat(120).map(String),
    fc.constantFrom(...'\n\n\n  \t;,:()"-', "GK", "Subs", "Name", "No", "4-4-2", "Kanté"),
  );
  const stored = schemas.players.pick({ number: true, name: true });
  fc.assert(
    fc.property(fc.array(piece, { size: "medium" }), (pieces) => {
      const { players } = readSheet(pieces.join(""), true);
      for (const player of players) stored.parse(player);
      expect(new Set(players.map(({ number }) => number)).size).toBe(players.length);
    }),
    { seed: 5 },
  );
});
