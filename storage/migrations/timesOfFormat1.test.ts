import type { MatchEvent } from "@/rules/core/model";
import { MINUTE } from "@/rules/core/time";
import { checkRows } from "@/storage/format";
import { Scout } from "@/tests/support/clockPlay";

test("what format 1 shows to be timed by hand or by the video stays when its period is mended", () => {
  const scout = new Scout().tagAt(0).at(0.01).press().tagAt(5, 6);
  scout.at(7).tag(undefined, { clockMs: 123_456 }).tagAt(8, 9);
  scout.at(46).tag(undefined, { clockMs: 40 * MINUTE });
  scout.at(47).press().at(62).press().tagAt(63, 100).at(110).finish();
  // From the video, the next day.
  scout.at(1500).tag(undefined, { clockMs: 600_040 }).at(1501).tag(undefined, { clockMs: 660_040 });
  const events = checkRows("events", [...scout.tables.events], 1).rows as MatchEvent[];
  const mended = new Scout({ ...scout.tables, events }).at(2000).began(-1).tables.events;
  const [m1, m6, m7, m9, m10, m38, m40] = [1, 6, 7, 9, 10, 38, 40].map((m) => m * MINUTE);
  expect(mended.map(({ clockMs }) => clockMs)).toEqual([
    m1,
    m6,
    m7,
    123_456,
    m9,
    m10,
    m40,
    m1,
    m38,
    600_040,
    660_040,
  ]);
});

test("a note of format 1 was timed by hand if its time is whole seconds", () => {
  const notes = [0, 61_000, 61_234].map((clockMs, at) => ({
    id: at + 1,
    matchId: "match",
    period: 1,
    clockMs,
    text: "Windy",
  }));
  const marked = checkRows("notes", notes, 1).rows.filter((note) => "timedBy" in note);
  expect(marked).toMatchObject([{ clockMs: 61_000, timedBy: "hand" }]);
});
