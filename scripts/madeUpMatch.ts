import { changeMatch } from "@/rules/core/currentMatch";
import type { Side } from "@/rules/core/model";
import { MINUTE, SECOND } from "@/rules/core/time";
import { Dice } from "@/tests/support/dice";
import { inFollow } from "@/tests/support/follow";
import { after, KICKOFF } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";

/** Each side's defenders, midfielders and forwards, from left to right. */
const LINES = {
  home: [
    [21, 5, 4, 2],
    [14, 13, 6],
    [7, 9, 10],
  ],
  away: [
    [3, 21, 6, 2],
    [7, 11, 10],
    [4, 17, 18],
  ],
};
const LENGTH_MS = 44 * MINUTE;

/** A first half between the sample's squads, played by dice and tagged in Follow. */
export function madeUpMatch(seed: number) {
  const dice = new Dice(seed);
  const tags = [];
  let [clockMs, side, depth] = [0, "home" as Side, 0.5];
  function touch(
    actionTypeId = "reception",
    adjective: string | null = null,
    across = dice.within(0.1, 0.9),
  ) {
    const line = LINES[side][Math.min(2, Math.floor(depth * 3))]!;
    const number =
      line[Math.floor((actionTypeId === "shot" ? dice.within(0, 1) : across) * line.length)];
    const [x, y] = [depth, across].map((part) => +(side === "home" ? part : 1 - part).toFixed(2));
    clockMs += Math.round(dice.within(2, 7) * SECOND);
    tags.push({ clockMs, side, number, actionTypeId, adjective, x, y });
  }
  function turnOver() {
    [side, depth] = [side === "home" ? "away" : "home", 1 - depth];
  }
  while (clockMs < LENGTH_MS) {
    touch();
    depth = Math.min(0.93, Math.max(0.07, depth + dice.within(-0.14, 0.24)));
    if (depth < 0.8) {
      if (dice.chance(side === "home" ? 0.16 : 0.27)) turnOver();
      continue;
    }
    if (dice.chance(side === "home" ? 0.05 : 0.25)) {
      depth = 0.99;
      touch("corner", "accurate", 0.01);
      depth = 0.91;
    }
    if (depth === 0.91 || dice.chance(0.25)) {
      const outcome = dice.any([
        "goal",
        "onTarget",
        "onTarget",
        "offTarget",
        "offTarget",
        "blocked",
      ]);
      touch("shot", outcome, dice.within(0.35, 0.65));
      clockMs += 25 * SECOND;
    }
    turnOver();
  }
  return after(tagged(inFollow(), ...tags), (tables) =>
    changeMatch(tables, {
      status: "live",
      clockMs: clockMs + 2 * SECOND,
      runningSince: KICKOFF,
      competition: "A made-up match",
      date: "2026-10-10",
    }),
  );
}
