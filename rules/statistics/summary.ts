import { SIDES, type ActionType, type Side, type Tables } from "@/rules/core/model";
import { spanBefore, type Span } from "@/rules/log/span";
import type { Figure } from "@/rules/log/subject";
import { selectStatistics, type Statistics, type TeamTallies } from "./statistics";
import { countOf, frequentActions, rateOf, type Reading } from "./tally";

type Read = (tallies: TeamTallies) => Reading;
/** A team's reading is left out unless it has, in the whole match, events that `needs` counts. */
type Plan = { read: Read; needs: Read };

/** `before` holds the readings of the minutes before, when the span is the last minutes. */
export type Line = Record<Side, Reading | null> & { before?: Record<Side, Reading | null> };

const total =
  (figure: Figure): Read =>
  ({ team }) =>
    countOf(team, { figure });
const rate =
  (figure: Figure): Read =>
  ({ team }) =>
    rateOf(team, { figure });
const placed =
  (figure: Figure): Read =>
  ({ thirds }) => ({
    count: Object.values(thirds).reduce((sum, third) => sum + countOf(third, { figure }).count, 0),
    selection: {},
  });
const plain = (read: Read): Plan => ({ read, needs: read });

const PLANS = {
  shots: plain(total("shots")),
  onTarget: {
    read: ({ team }) => countOf(team, { figure: "shots", outcome: "success" }),
    needs: rate("shots"),
  },
  offTarget: {
    read: ({ team }) => countOf(team, { figure: "shots", outcome: "failure" }),
    needs: rate("shots"),
  },
  passes: plain(total("passes")),
  passRate: plain(rate("passes")),
  finalPasses: {
    read: ({ thirds }) => countOf(thirds[3], { figure: "passes" }),
    needs: placed("passes"),
  },
  duelRate: plain(rate("duels")),
  duels: plain(total("duels")),
  losses: plain(total("losses")),
  ownLosses: {
    read: ({ thirds }) => countOf(thirds[1], { figure: "losses" }),
    needs: placed("losses"),
  },
} satisfies Record<string, Plan>;

export type FigureKey = keyof typeof PLANS;

/** A team that was followed may really have had no shot, but not no pass. */
const MAY_BE_NIL: readonly FigureKey[] = ["shots", "onTarget", "offTarget"];
const MOST_OWN_ACTIONS = 8;
/** A summary with fewer lines is filled up with the most frequent of the other actions. */
const FULL_PAGE = 9;

export type Summary = {
  /** The teams that have events in the match. */
  sides: Side[];
  figures: (Line & { key: FigureKey })[];
  others: (Line & { action: ActionType })[];
  own: (Line & { action: ActionType })[];
  /** How many of the user's own actions found no room. */
  moreOwn: number;
  teamless: Reading;
  spanBefore: Span | null;
};

function isOwn({ preset, name }: ActionType): boolean {
  return !preset || name !== null;
}

/** The lines of the Summary. What was never tagged is left out, not shown as 0. */
export function summarise(tables: Tables, span: Span | null): Summary {
  const whole = selectStatistics(tables, null);
  const before = span?.kind === "last" ? spanBefore(tables, span) : null;
  const [now, earlier] = [
    selectStatistics(tables, span),
    before && selectStatistics(tables, before),
  ];
  const sides = SIDES.filter((side) => whole[side].team.actions.size > 0);

  function lineOf(read: Read, shown: readonly Side[]): Line {
    const of = (statistics: Statistics, side: Side): Reading | null =>
      shown.includes(side) ? read(statistics[side]) : null;
    const both = (from: Statistics): Line => ({ home: of(from, "home"), away: of(from, "away") });
    return { ...both(now), ...(earlier && { before: both(earlier) }) };
  }

  function actionLine(action: ActionType): Line & { action: ActionType } {
    const subject = { actionId: action.id };
    const reader = rateOf(whole.all, subject).count > 0 ? rateOf : countOf;
    return { action, ...lineOf(({ team }) => reader(team, subject), sides) };
  }

  const tagged = (key: FigureKey): Side[] =>
    sides.filter((side) => PLANS[key].needs(whole[side]).count > 0);
  const figures = (Object.keys(PLANS) as FigureKey[])
    .filter((key) => tagged(key).length > 0 && (key !== "duels" || tagged("duelRate").length === 0))
    .map((key) => ({
      key,
      ...lineOf(PLANS[key].read, MAY_BE_NIL.includes(key) ? sides : tagged(key)),
    }));

  const actions = frequentActions(whole.all).filter(({ id }) =>
    sides.some((side) => whole[side].team.actions.has(id)),
  );
  const own = actions.filter(isOwn);
  const others = actions.filter((action) => !isOwn(action) && !action.kind && !action.goal);
  return {
    sides,
    figures,
    others: others.slice(0, Math.max(0, FULL_PAGE - figures.length - own.length)).map(actionLine),
    own: own.slice(0, MOST_OWN_ACTIONS).map(actionLine),
    moreOwn: Math.max(0, own.length - MOST_OWN_ACTIONS),
    teamless: countOf(now.none.team, { figure: "events" }),
    spanBefore: before,
  };
}
