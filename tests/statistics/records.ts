import type { MatchEvent, Side, Tables } from "@/rules/core/model";
import { MINUTE, SECOND } from "@/rules/core/time";
import { GOAL } from "@/rules/library/presets";
import { ownerOf } from "@/rules/match/owner";
import { otherSide, selectSquads } from "@/rules/match/squads";
import { Dice } from "@/tests/support/dice";
import { emptyMatch, member } from "@/tests/support/matches";
import { tagged } from "@/tests/support/tagged";

export type Tag = Parameters<typeof tagged>[1];

export const times = <T>(count: number, tag: T) => Array<T>(count).fill(tag);

/** These tags, one every `gapMs` from `fromMs`. */
export const inTurn = (tags: Tag[], gapMs = 3 * SECOND, fromMs = 0): Tag[] =>
  tags.map((tag, at) => ({ ...tag, clockMs: fromMs + at * gapMs }));

/** A made-up match of about 2,000 events, with both teams tagged in full. */
export function playedMatch(seed: number): Tables {
  const match = emptyMatch();
  const dice = new Dice(seed);
  const squads = selectSquads(match)!;
  const tags: Tag[] = [];
  for (const period of [1, 2] as const) {
    let [side, depth, clockMs] = ["home" as Side, 0.5, 0];
    const add = (actionTypeId: string, adjective: string | null = null, by = side) => {
      const { number } = dice.any(squads[by].members.filter(({ status }) => status === "starter"));
      const [x, y] = [side === "home" ? depth : 1 - depth, dice.within(0.15, 0.85)].map(
        (fraction) => Math.round(fraction * 1000) / 1000,
      );
      tags.push({ side: by, number, actionTypeId, adjective, period, clockMs, x, y });
      clockMs += Math.round(dice.within(1.5, 4) * SECOND);
    };
    const turn = () => ([side, depth] = [otherSide(side), 1 - depth]);
    while (clockMs < 45 * MINUTE) {
      if (depth > 0.8 && dice.chance(0.25)) {
        if (dice.chance(0.3)) add("corner");
        const outcome = dice.any([
          "goal",
          "blocked",
          ...times(3, "onTarget"),
          ...times(5, "offTarget"),
        ]);
        add("shot", outcome);
        if (outcome === "onTarget") add("save", "routine", otherSide(side));
        turn();
      } else if (depth > 0.7 && dice.chance(0.15)) {
        add("cross", "inaccurate");
        turn();
      } else if (dice.chance(0.03)) add("foul", null, otherSide(side));
      else if (dice.chance(0.1)) add("tackle", dice.any(["won", "lost"]), otherSide(side));
      else if (dice.chance(side === "home" ? 0.75 : 0.85)) {
        add("pass", "accurate");
        depth = Math.min(0.93, Math.max(0.07, depth + dice.within(-0.1, 0.15)));
      } else {
        add("pass", "inaccurate");
        turn();
      }
    }
  }
  return tagged(match, ...tags);
}

const isShot = ({ actionTypeId }: MatchEvent) =>
  ["shot", "penalty", "freeKickShot"].includes(actionTypeId);
const isGoal = (event: MatchEvent) =>
  event.adjective === "goal" || event.actionTypeId === "ownGoal";
const isKeyMoment = (event: MatchEvent) =>
  isShot(event) || ["cross", "corner"].includes(event.actionTypeId);
const isLoss = ({ actionTypeId, adjective }: MatchEvent) =>
  actionTypeId === "ballLost" ||
  (actionTypeId === "dribble"
    ? adjective === "lost"
    : adjective === "inaccurate" && actionTypeId !== "corner");

/** Five ways in which people tag only a part of a match. */
export function partialRecords(full: Tables) {
  const squads = selectSquads(full)!;
  const isHome = (event: MatchEvent) => ownerOf(event, squads) === "home";
  const only = (keeps: (event: MatchEvent) => boolean): Tables => ({
    ...full,
    events: full.events.filter(keeps),
  });
  const ten = member(full, "away", 10).id;
  const byMenu = (goal: MatchEvent): MatchEvent => ({
    ...goal,
    actionTypeId: GOAL,
    adjective: null,
    teamId: squads[isHome(goal) === (goal.adjective === "goal") ? "home" : "away"].team.id,
    playerId: null,
    x: null,
    y: null,
  });
  return {
    oneTeam: only((event) => isHome(event) || isKeyMoment(event)),
    keyMoments: only((event) => isKeyMoment(event) || event.actionTypeId === "foul"),
    onePlayer: {
      ...full,
      events: full.events.flatMap((event) =>
        isGoal(event) ? byMenu(event) : event.playerId === ten ? event : [],
      ),
    },
    firstHalf: only((event) => event.period === 1 || isShot(event)),
    shotsAndLosses: only(
      (event) => isGoal(event) || (isHome(event) && (isShot(event) || isLoss(event))),
    ),
  };
}
