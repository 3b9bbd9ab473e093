import { CLUBS } from "@/tests/support/league";
import { CROATIA, FRANCE } from "@/tests/support/sheets";
import { fittedSheet } from "./form";
import { rowsOf } from "./rows";
import { LONGEST_SHEET, readSheet } from "./sheet";
import { sideOf } from "./side";

const rows = (text: string) => rowsOf(readSheet(text).lines, [], [], ["Rovers"]);
const read = (text: string) =>
  rows(text)
    .filter(({ ticked }) => ticked)
    .map(({ line }) => [line.number, line.name, line.post?.position].filter(Boolean).join(" "));
const faults = (text: string) => rows(text).flatMap(({ doubt }) => doubt ?? []);
const starters = (text: string) =>
  [...(sideOf(rows(text), 11, readSheet(text).shape)?.statuses ?? [])].flatMap(([row, status]) =>
    status === "starter" ? row.number : [],
  );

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
  "No\nName\nPos\n1\nHugo Lloris\nGK\n10\nKylian Mbappé\nFW",
  "1\nGK\nHugo Lloris\n10\nFW\nKylian Mbappé",
  "Hugo Lloris\n1\nGoalkeeper\nKylian Mbappé\n10\nForward",
  "Goalkeepers\n1\nHugo Lloris\nForwards\n10\nKylian Mbappé",
  "1 Hugo Lloris\nGoalkeeper\n10 Kylian Mbappé\nForward",
  "1\tGK\tHugo Lloris (captain)\t26 December 1986 (aged 31)\t98\tSpurs\n10\tFW\tKylian Mbappé\t20 December 1998 (aged 19)\t15\tParis",
  "1   Hugo Lloris   GK   31   Spurs\n10   Kylian Mbappé   FW   19   Paris",
  "1 Hugo Lloris - GK - arrives 14:30\n10 Kylian Mbappé (FW) (81') 1st half only",
  "No\tName\t\tPos\n\tFirst\tLast\t\n1\tHugo\tLloris\tGK\n10\tKylian\tMbappé\tFW",
  "No,Name,Pos\nNúm.,Nombre del jugador,Puesto\n1,Hugo Lloris,GK\n10,Kylian Mbappé,FW",
  '<table><tr><th>No</th><th>Name</th><th>Pos</th></tr><tr><td>1</td><td><a href="/p/12">Hugo Lloris</a></td><td>GK</td></tr>\n<TR>\n <TD>10</TD>\n <TD>Kylian&nbsp;Mbapp&eacute;</TD>\n <TD>FW</TD></TR></table>',
  "<ul><li>1 Hugo <b>Lloris</b> <GK><br>10 Kylian Mbapp&#233; FW</li></ul>",
  "1\tHugo Lloris\tn/a\tGK\n10\t#N/A\tKylian Mbappé\tFW",
  "1 Hugo Lloris N/A GK\n10 Kylian Mbappé n.d. FW",
  'No\tName\tPos\n1\t"Hugo\nLloris"\tGK\n10\tKylian Mbappé\tFW',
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
  [",Ada Quill,GK,31\n4,Bo Renner,DF,25\n7,Cy Eze,FW,27", ["4 Bo Renner DF", "7 Cy Eze FW"]],
  ["Quill; Renner, 9 Eze", ["Quill", "Renner", "9 Eze"]],
  ["1 Raya\n9 May", ["1 Raya", "9 May"]],
  ["15 July\nUnder 15\nKick-off 15:00\n1 Raya\n2 White", ["1 Raya", "2 White"]],
  ["Rovers 2 - 1 United\nU15 Rovers\n1 Raya", ["1 Raya"]],
  ["1,Quill,NULL\n4,Renner,N/A\n7 TBC\n9 Na Sang-ho", ["1 Quill", "4 Renner", "9 Na Sang-ho"]],
])("%j keeps its names as typed", (text, players) => {
  expect(read(text)).toEqual(players);
});

const FOUR = ["3 Ada Quill", "5 Bo Renner", "8 Cy Ångström", "11 Di Okafor"];
test.each([
  ["cells on their own lines", "3\nAda Quill\n5\nBo Renner\n8\nCy Ångström\n11\nDi Okafor"],
  [
    "dashes between the lines",
    "Athletic: 3 Ada Quill (C) – 5 Bo Renner – 8 Cy Ångström (14 Eze 67), 11 Di Okafor",
  ],
  [
    "more columns",
    "(3)  Ada Quill    ## 12, Leek (ENG)\n(5)  Bo Renner    ## 7, Ulm (GER)\n(8)  Cy Ångström  ## 30, Lund (SWE)\n(11) Di Okafor    ## 2, Aba (NGA)",
  ],
  [
    "a club beside each",
    "3 Ada Quill     Leek\n5 Bo Renner     Ulm\n8 Cy Ångström   Lund\n11 Di Okafor    Aba",
  ],
  [
    "remarks",
    "3 Ada Quill, second half only\n5 Bo Renner if fit\n8 Cy Ångström: back from holiday\n11 Di Okafor - 60 mins",
  ],
  [
    "a message",
    "2nd XI squad for Sunday 3rd\nMeet 15 mins before kick off\n20 mins warm up\n3 Ada Quill\n5 Bo Renner - late\n8 Cy Ångström\n2 balls each\nBench - 11 Di Okafor\nNot available: 9 Eze\nThanks!",
  ],
  [
    "a message in Spanish",
    "Convocatoria para el sábado 12\nQuedamos 45 minutos antes\n3 Ada Quill\n5 Bo Renner solo primera parte\n8 Cy Ångström\nSuplentes 11 Di Okafor\nBajas: 9 Eze",
  ],
])("a sheet with %s gives its four players", (_, text) => {
  expect(read(text)).toEqual(FOUR);
});

test.each([
  "Quill; Renner, Ångström, Okafor",
  "Quill\nRenner\nÅngström\nOkafor",
  "Rovers (4-4-2): Quill – Renner, Ångström (Eze 67) and Okafor. Coach: Hale",
  "Rovers\nTeam for Saturday\n- Quill\n- Renner (c)\n- Ångström - first half only\nSubs: Okafor\nBring shinpads\nCaptain: Renner",
  "Quill, Renner\nÅngström, Okafor, Quill",
  "Rovers (4-4-2): Quill – Renner – Ångström – Okafor",
  "Name Position\nQuill\nRenner\nName Position\nÅngström\nOkafor",
  "Name,Age\nQuill,31\nRenner,n/a\nPlayer,Club\nÅngström,Lund\nOkafor,Aba",
])("%j gives four names", (text) => {
  expect(read(text)).toEqual(["Quill", "Renner", "Ångström", "Okafor"]);
});

test.each(["3, 5, 8, 11", "3 5 8 11", "3\n5\n8\n11", "3;5;8\nSubs: 11", "Rovers: 3, 5, 8, 11"])(
  "%j gives four shirts",
  (text) => {
    expect(read(text)).toEqual(["3", "5", "8", "11"]);
  },
);

test("every bundled player's name comes through whole", () => {
  for (const { players } of CLUBS) {
    const lines = players.map(({ number, name, position }) => `${number} ${name} ${position}`);
    expect(read(lines.join("\n"))).toEqual(lines);
    const names = players.map(({ name }) => name);
    expect(read(names.join("\n"))).toEqual(names);
    expect(read(names.join(", "))).toEqual(names);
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
  expect(readSheet("9 Morata DC").lines).toMatchObject([{ number: 9, name: "Morata", post: {} }]);
  expect(read("9 Morata DC")).toEqual(["9 Morata"]);
});

test("headings say who starts, and name the formation", () => {
  expect(starters(FRANCE)).toEqual([1, 2, 4, 5, 21, 6, 13, 10, 7, 14, 9]);
  expect(readSheet(CROATIA)).toMatchObject({ shape: "4-1-4-1" });
  expect(read(CROATIA)).toHaveLength(14);
  expect(starters(CROATIA)).toHaveLength(11);
  for (const heading of ["SUBS (1):", "*Banquillo*", "A disposizione"]) {
    expect(starters(`1 Raya\n${heading}\n13 Kepa\nInjured\n7 Saka`)).toEqual([1]);
  }
});

test("with no headings the first eleven start, and a faulty line promotes no substitute", () => {
  const lines = Array.from({ length: 14 }, (_, at) => `${at === 3 ? "" : at + 1} Quill`);
  const text = ["Rovers", ...lines].join("\n");
  expect(starters(text)).toEqual([1, 2, 3, 5, 6, 7, 8, 9, 10, 11]);
});

test("a text over the limit is not read", () => {
  expect(readSheet("1 Lloris".padEnd(LONGEST_SHEET, "\n")).lines).toHaveLength(1);
  expect(readSheet("1 Lloris".padEnd(LONGEST_SHEET + 1, "\n")).lines).toEqual([]);
});

test("a text of very many lines is read in part, and says so", () => {
  const lines = (count: number) => readSheet("7 Quill\n".repeat(count));
  expect(lines(500)).toMatchObject({ isCut: false, lines: { length: 500 } });
  expect(lines(501)).toMatchObject({ isCut: true, lines: { length: 500 } });
});

test("the field takes a text whole, less its empty lines if they are many, or not at all", () => {
  expect(fittedSheet("1 Quill\n\n2 Renner\n")).toBe("1 Quill\n\n2 Renner\n");
  expect(fittedSheet(`1 Quill${"\n,,".repeat(2000)}\n2 Renner`)).toBe("1 Quill\n2 Renner");
  expect(fittedSheet("7 Quill\n".repeat(500))?.split("\n")).toHaveLength(500);
  expect(fittedSheet("7 Quill\n".repeat(501))).toBeNull();
  expect(fittedSheet("(".repeat(LONGEST_SHEET + 1))).toBeNull();
});

test("a line that is too long to read says so", () => {
  expect(faults(`1 Quill\n${"7 Renner, ".repeat(200)}`)).toEqual(["lineLong"]);
});
