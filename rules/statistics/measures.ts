import type { Side, Tables } from "@/rules/core/model";
import type { Span } from "@/rules/log/span";
import { selectPlay } from "@/rules/tagging/play";
import { selectStatistics } from "./statistics";
import { figureOf, supportedPart, type Question } from "./support";
import type { Reading } from "./tally";
import { xgTotal } from "./xg";

/** Fewer events make no share of a team. */
export const FEWEST_FOR_SHARE = 10;

/** The figures that Summary, Players and the Player card show, by the key that names them. */
export const MEASURES = {
  xg: { figure: "shots" },
  possession: { figure: "possession" },
  scored: { figure: "scored" },
  shots: { figure: "shots" },
  onTarget: { figure: "shots", outcome: "success" },
  offTarget: { figure: "shots", outcome: "failure" },
  setPiece: { figure: "setPiece" },
  afterLoss: { figure: "afterLoss" },
  openPlay: { figure: "openPlay" },
  chancesCreated: { figure: "chancesCreated" },
  ballKept: { figure: "ballKept", rated: true },
  ballsWon: { figure: "ballsWon" },
  crosses: { figure: "crosses" },
  passes: { figure: "passes" },
  passRate: { figure: "passes", rated: true },
  passesReceived: { figure: "passesReceived" },
  intoFinalThird: { figure: "intoFinalThird" },
  finalPasses: { figure: "passes", zone: { third: 3, lane: null } },
  duels: { figure: "duels" },
  duelRate: { figure: "duels", rated: true },
  losses: { figure: "losses" },
  ownLosses: { figure: "losses", zone: { third: 1, lane: null } },
  saves: { actionId: "save" },
} satisfies Record<string, Question>;

export type Measure = keyof typeof MEASURES;
export type Whose = { side: Side; span: Span | null; playerId?: string };

function possessionOf(tables: Tables, { side, span }: Whose): Reading | null {
  const selection = supportedPart(tables, { side, span, figure: "possession" });
  if (!selection) return null;
  const { heldMs } = selectPlay(tables);
  const held = { home: 0, away: 0 };
  const events = { home: 0, away: 0 };
  for (const { event, owner } of selectStatistics(tables, span, selection.periods).all.events) {
    const ms = heldMs.get(event.id);
    if (ms === undefined || owner === "none") continue;
    held[owner] += ms;
    events[owner] += 1;
  }
  if (events.home + events.away < FEWEST_FOR_SHARE || held.home + held.away === 0) return null;
  const home = Math.round((100 * held.home) / (held.home + held.away));
  return { count: events[side], share: side === "home" ? home : 100 - home, selection };
}

/** `null` where the record does not support it. */
export function measure(tables: Tables, key: Measure, whose: Whose): Reading | null {
  if (key === "possession") return possessionOf(tables, whose);
  if (key === "xg") return xgTotal(tables, whose);
  return figureOf(tables, { ...whose, ...MEASURES[key] });
}
