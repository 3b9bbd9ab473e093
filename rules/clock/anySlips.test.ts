import * as fc from "fast-check";
import type { Period } from "@/rules/core/model";
import { orient } from "@/rules/core/pitch";
import { MINUTE, nextPeriod } from "@/rules/core/time";
import { changeFormat } from "@/rules/match/format";
import { minute, Scout } from "@/tests/support/clockPlay";
import type { Mend } from "./startTimes";

const FORMATS = [
  { playedIn: "halves", periodLengthMin: 45, extraLengthMin: 15 },
  { playedIn: "quarters", periodLengthMin: 15, extraLengthMin: 5 },
] as const;

/** How the analyst fares in one period. */
const conduct = fc.record({
  kickoff: fc.constantFrom(
    "onTime",
    "late",
    "lateThenSet",
    "mistyped",
    "wrongPeriod",
    "falseStart",
  ),
  middle: fc.constantFrom("nothing", "pausesTelevision", "pausesByMistake", "strays"),
  whistle: fc.constantFrom("pauses", "pausesThenTags", "switches", "forgets"),
  swapsAt: fc.constantFrom(0, 2, null),
  turnsPlaces: fc.boolean(),
  breakMin: fc.constantFrom(2, 5, 15),
});

test("any mix of slips is mended by the true start times, and Undo takes the mend back", () => {
  const periods = fc.array(conduct, { minLength: 4, maxLength: 4 });
  const property = fc.property(fc.constantFrom(...FORMATS), periods, (format, conducts) => {
    const scout = new Scout();
    scout.apply(changeFormat(scout.tables, format));
    const trueEnds = scout.match.homeAttacksLeft;
    const count = format.playedIn === "halves" ? 2 : 4;
    const end = format.periodLengthMin + 1;
    const mend: Required<Mend> = { starts: { 3: null, 4: null }, resumed: {} };
    const truth: object[] = [];
    let [kickoff, runsOn] = [0, false];

    for (const [index, how] of conducts.slice(0, count).entries()) {
      const period = (index + 1) as Period;
      const isLeft = trueEnds.includes(period);
      const other = nextPeriod(period);
      let paused = 0;
      const at = (minutes: number) => scout.at(kickoff + paused + minutes);
      const run = (chosen: Period) => {
        if (scout.match.currentPeriod !== chosen) scout.choose(chosen);
        if (scout.match.runningSince === null) scout.start();
      };
      const tag = (minutes: number, trueMinutes = minutes) => {
        const place = { x: 0.75, y: ((truth.length % 7) + 1) / 8 };
        at(minutes).tag(orient(place, isLeft));
        truth.push({ period, clockMs: trueMinutes * MINUTE, ...place });
      };
      const swapAt = (minutes: number) => {
        const { homeAttacksLeft, currentPeriod } = scout.match;
        const isWrong = homeAttacksLeft.includes(currentPeriod) !== isLeft;
        if (runsOn && isWrong && how.swapsAt === minutes) scout.swap(how.turnsPlaces);
      };
      mend.starts[period] = minute(kickoff);

      const slip = runsOn ? "none" : how.kickoff;
      if (slip === "falseStart") {
        at(-1.5);
        run(period);
        at(-0.75).choose(period === 1 ? 2 : ((period - 1) as Period));
      }
      at(0);
      if (slip === "onTime" || slip === "falseStart") run(period);
      if (slip === "wrongPeriod") run(other ?? period);
      swapAt(0);
      tag(0.5);
      tag(1.5);
      swapAt(2);
      tag(3);
      at(4);
      if (!runsOn) run(period);
      if (slip === "lateThenSet" || slip === "mistyped") scout.set(slip === "mistyped" ? 1 : 4);
      tag(5);

      const clockPeriod = scout.match.currentPeriod;
      const stray = nextPeriod(clockPeriod);
      at(6);
      if (how.middle === "pausesTelevision") {
        scout.press();
        tag(6.25, 6);
        paused = 3;
      } else if (how.middle === "pausesByMistake") {
        scout.press();
        mend.resumed[scout.now] = scout.now;
        tag(7);
      } else if (how.middle === "strays" && stray) {
        run(stray);
        tag(7);
      }
      at(how.middle === "pausesTelevision" ? 6 : 8);
      run(clockPeriod);
      tag(9);
      const byHand = { period, clockMs: 123_000, x: null, y: null };
      scout.tag(undefined, { ...byHand, timedBy: index % 2 ? "hand" : "video" });
      truth.push(byHand);
      tag(end - 0.5);

      at(end);
      runsOn = how.whistle === "forgets";
      if (how.whistle === "switches" && other && other !== clockPeriod) scout.choose(other);
      else if (!runsOn) scout.press();
      if (how.whistle === "pausesThenTags") tag(end + 0.25, end);
      kickoff += paused + end + how.breakMin;
    }

    const before = scout.at(kickoff).finish().tables;
    scout.at(kickoff + 600).mend(mend);
    expect(scout.tables.events).toMatchObject(truth);
    expect(scout.minutes()).toBe(count * format.periodLengthMin);
    const mended = scout.tables.events;
    expect(scout.mend(mend).tables.events).toEqual(mended);
    for (const undo of scout.undos.slice(-2).reverse()) undo();
    expect(scout.tables).toEqual(before);
  });
  fc.assert(property, { seed: 24, numRuns: 300 });
});
