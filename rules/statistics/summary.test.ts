import type { Side, Tables } from "@/rules/core/model";
import { KICKOFF, MINUTE, SECOND } from "@/rules/core/time";
import type { Span } from "@/rules/log/span";
import { inTurn, partialRecords, playedMatch, times, type Tag } from "@/tests/statistics/records";
import { after, emptyMatch, sampleMatch } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";
import { isTrueZero, teamLines } from "./counts";
import { measure } from "./measures";
import { tableFigures } from "./players";
import { selectStatistics } from "./statistics";
import { cellOf, summarise, togglePin } from "./summary";
import { countOf, sizeOf } from "./tally";
import { xgOf } from "./xg";
import { xgRunOf } from "./xgRun";

const match = emptyMatch();
const full = playedMatch(22);
const records = partialRecords(full);

/** Each row's value for each team that Summary shows; `null` where it gives none. */
function rowsOf(tables: Tables, span: Span | null = null) {
  const { sides, rows, own } = summarise(tables);
  return Object.fromEntries(
    [...rows, ...own].map((row) => [
      "action" in row ? `${row.action.id}${row.key === "actionRate" ? " rate" : ""}` : row.key,
      sides.map((side) => {
        const { reading } = cellOf(tables, row, { side, span });
        return reading && sizeOf(reading);
      }),
    ]),
  );
}

/** A team's total of each action in Counts; `null` for a dash. */
function countsOf(tables: Tables, side: Side, span: Span | null = null) {
  const statistics = selectStatistics(tables, span);
  return Object.fromEntries(
    teamLines(statistics, tables.categories).flatMap((line) => {
      if (line.kind !== "action") return [];
      const { count } = countOf(statistics[side].team, line.subject);
      return [[line.action.id, count > 0 || isTrueZero(tables, line, side, span) ? count : null]];
    }),
  );
}

const whole = rowsOf(full);
const homeOnly = (key: string) => [whole[key]![0], null];

describe("a record of", () => {
  test("one team, and the other's key moments, compares only those", () => {
    const rows = rowsOf(records.oneTeam);
    expect(rows).toMatchObject({
      ...{ shots: whole.shots, crosses: whole.crosses, corner: whole.corner },
      ...Object.fromEntries(
        ["passes", "passRate", "losses", "foul"].map((key) => [key, homeOnly(key)]),
      ),
    });
    for (const key of ["possession", "ballsWon", "setPiece"]) expect(rows).not.toHaveProperty(key);
    expect(tableFigures(records.oneTeam, "away")).toEqual(["scored", "shots", "xg"]);
    expect(countsOf(records.oneTeam, "home")).toEqual(countsOf(full, "home"));
    expect(Object.values(countsOf(records.oneTeam, "away"))).not.toContain(0);
  });

  test("key moments has those, and xG", () => {
    const keys = ["xg", "shots", "onTarget", "offTarget", "corner", "crosses", "foul"];
    expect(rowsOf(records.keyMoments)).toEqual(
      Object.fromEntries(keys.map((key) => [key, whole[key]])),
    );
    const { shot, cross, corner, foul } = countsOf(full, "away");
    expect(countsOf(records.keyMoments, "away")).toEqual({ shot, cross, corner, foul });
  });

  test("one player has his figures, and none of a team", () => {
    const { sides, rows } = summarise(records.onePlayer);
    expect(sides).toEqual(["away"]);
    const readings = rows.map(
      (row) => cellOf(records.onePlayer, row, { side: "away", span: null }).reading,
    );
    expect(readings.filter((reading) => !reading?.selection.playerId)).toEqual([]);
    expect(rows.map(({ key }) => key)).toEqual(
      expect.arrayContaining(["passes", "passRate", "ballKept"]),
    );
    expect(rows.map(({ key }) => key)).not.toContain("possession");
    const { goal, ...others } = countsOf(records.onePlayer, "home");
    expect(new Set(Object.values(others))).toEqual(new Set([null]));
  });

  test("the first half, and then only shots, has possession for that half and says so", () => {
    const half = (period: 1 | 2) => ({ kind: "period", period }) as const;
    const { possession, passes } = rowsOf(full, half(1));
    expect(rowsOf(records.firstHalf)).toMatchObject({ shots: whole.shots, possession, passes });
    const periodsOf = (span: Span | null) =>
      measure(records.firstHalf, "possession", { side: "home", span })!.selection.periods;
    expect([periodsOf(null), periodsOf(half(1))]).toEqual([[1], undefined]);
    expect(rowsOf(records.firstHalf, half(2))).toMatchObject({
      ...{ possession: [null, null], passes: [null, null], losses: [null, null] },
      shots: rowsOf(full, half(2)).shots,
    });
    const { shot } = countsOf(full, "home", half(2));
    expect(countsOf(records.firstHalf, "home", half(2))).toEqual({ shot });
    expect(countsOf(records.firstHalf, "home", half(1))).toEqual(countsOf(full, "home", half(1)));
  });

  test("one team's shots and losses, and the other's goals, has no rate and nothing of the other", () => {
    const rows = rowsOf(records.shotsAndLosses);
    expect(rows).toMatchObject({ shots: [whole.shots![0]], losses: [whole.losses![0]] });
    for (const key of ["passes", "passRate", "ballKept"]) expect(rows).not.toHaveProperty(key);
    expect(tableFigures(records.shotsAndLosses, "away")).toEqual(["scored"]);
    expect(Object.values(countsOf(records.shotsAndLosses, "away"))).not.toContain(0);
  });
});

const home = { side: "home" } as const;
const away = { side: "away" } as const;
const corner = { actionTypeId: "corner" };
const pass = { ...home, actionTypeId: "pass" };
const touch = (side: "home" | "away", number?: number) => ({
  side,
  number,
  actionTypeId: "reception",
});

test.each<[string, Tag[], object]>([
  [
    "a goal that only keeps the score is no shot count",
    [...times(3, home), { ...away, adjective: "goal" }],
    { shots: [3] },
  ],
  [
    "a team with anything else tagged had no shot",
    [home, { ...away, actionTypeId: "foul" }],
    { shots: [1, 0], foul: [null, 1] },
  ],
  [
    "corners are counted, whatever their outcomes",
    [
      ...times(3, { ...home, ...corner }),
      { ...home, ...corner, adjective: "accurate" },
      ...times(2, { ...away, ...corner }),
    ],
    { corner: [4, 2] },
  ],
  [
    "a blocked shot is neither on target nor off",
    [
      { ...home, adjective: "blocked" },
      { ...home, adjective: "offTarget" },
    ],
    { shots: [2], onTarget: [0], offTarget: [1] },
  ],
  [
    "passes with no outcome are counted by their name, and make no rate",
    [...times(22, pass), { ...pass, adjective: "inaccurate" }],
    { pass: [23], losses: [1] },
  ],
  [
    "failed dribbles alone are losses, and no count of duels",
    times(3, { ...home, actionTypeId: "dribble", adjective: "lost" }),
    { losses: [3] },
  ],
  [
    "the two team buttons give possession, and nothing of passes",
    inTurn(
      times(6, [touch("home"), touch("home"), touch("home"), touch("away")]).flat(),
      30 * SECOND,
    ),
    { possession: [78, 22], shots: [0, 0] },
  ],
  [
    "receptions give Ball kept, and no pass accuracy",
    inTurn([touch("home", 4), touch("home", 6), touch("home", 7), touch("home", 9), touch("away")]),
    {
      shots: [0, 0],
      ballKept: [75, null],
      ballsWon: [null, 1],
      passes: [3, null],
      losses: [1, null],
    },
  ],
])("%s", (_, tags, rows) => {
  expect(rowsOf(tagged(match, ...tags))).toEqual(rows);
});

test("the last minutes are compared only with as many before them", () => {
  const beforeAt = (minutes: number) => {
    const tables = tagged(match, home, { ...home, clockMs: minutes * MINUTE });
    return cellOf(tables, { key: "shots" }, { ...home, span: { kind: "last", now: KICKOFF } })
      .before?.count;
  };
  expect([beforeAt(17), beforeAt(30)]).toEqual([undefined, 1]);
});

test("a pinned action has its count and its rate, until it is unpinned or deleted", () => {
  const pin = (tables: Tables) => after(tables, (now) => togglePin(now, "tackle"));
  const pinned = pin(full);
  expect(whole).not.toHaveProperty("tackle");
  expect(rowsOf(pinned)).toMatchObject({ tackle: whole.duels, "tackle rate": whole.duelRate });
  expect(rowsOf(pin(pinned))).toEqual(whole);
  const actionTypes = pinned.actionTypes.filter(({ id }) => id !== "tackle");
  expect(summarise({ ...pinned, actionTypes, events: [] }).own).toEqual([]);
});

test("xG goes by distance and angle, and is fixed for penalties and free kicks", () => {
  // From the spot: 11 m, and 2 atan(3.66 / 11) = 0.642 radians.
  expect(xgOf("shot", { x: 94 / 105, y: 0.5 })).toBeCloseTo(0.176, 3);
  expect(xgOf("shot", { x: 1, y: 0.5 })).toBeCloseTo(0.949, 3);
  expect(xgOf("shot", { x: 1, y: 0 })).toBeCloseTo(0.012, 3);
  expect([xgOf("penalty", null), xgOf("freeKickShot", null), xgOf("shot", null)]).toEqual([
    0.73,
    0.06,
    null,
  ]);
});

test("xG needs places for three shots in four, and says how many lack one", () => {
  const xgWith = (penalties: number) =>
    measure(tagged(match, home, ...times(penalties, { ...home, actionTypeId: "penalty" })), "xg", {
      ...home,
      span: null,
    });
  expect(xgWith(2)).toBeNull();
  expect(xgWith(3)?.xg).toEqual({ total: expect.closeTo(2.19), unplaced: 1 });
});

test("the run of xG ends on the total, with an own goal on the line that it counts for", () => {
  const sample = sampleMatch();
  const { lines, periods } = xgRunOf(sample, ["home", "away"], null, KICKOFF);
  expect(lines.map(({ steps }) => steps.flatMap(({ goal }) => goal ?? []))).toEqual([
    ["own", "scored", "scored", "scored"],
    ["scored", "scored"],
  ]);
  for (const { side, total, steps } of lines) {
    expect(total).toBeCloseTo(measure(sample, "xg", { side, span: null })!.xg!.total);
    expect(steps.filter(({ at }) => at < 0 || at > 1)).toEqual([]);
  }
  expect(periods.map(({ at }) => at)).toEqual([0, expect.closeTo(0.5, 1)]);
});
