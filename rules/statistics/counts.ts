import {
  SIDES,
  type ActionType,
  type Adjective,
  type Category,
  type Side,
  type Tables,
} from "@/rules/core/model";
import { isShot } from "@/rules/library/kinds";
import type { Span } from "@/rules/log/span";
import type { Subject } from "@/rules/log/subject";
import type { Owner } from "@/rules/match/owner";
import type { Member, Squads } from "@/rules/match/squads";
import { selectCoverage } from "./coverage";
import { playerTally, type Statistics } from "./statistics";
import { figureOf } from "./support";
import { countedGroups, countOf, variantsOf, variantSubject, type Tally } from "./tally";

type Counted = { key: string; subject: Partial<Subject> };

/** A line of the table by team. */
export type TeamLine =
  | { kind: "category"; key: string; category: Category }
  | (Counted & { kind: "total" })
  | (Counted & { kind: "action"; action: ActionType })
  | (Counted & { kind: "variant"; action: ActionType; variant: Adjective | undefined });

/** Every action and adjective that has an event, under its category. No line is all zeros. */
export function teamLines({ all }: Statistics, categories: Tables["categories"]): TeamLine[] {
  const linesOf = (action: ActionType): TeamLine[] => [
    { kind: "action", key: `action ${action.id}`, action, subject: { actionId: action.id } },
    ...variantsOf(all, action).map((variant): TeamLine => ({
      kind: "variant",
      key: `variant ${action.id} ${variant?.key ?? ""}`,
      action,
      variant,
      subject: variantSubject(action, variant),
    })),
  ];
  return [
    { kind: "total", key: "total", subject: { figure: "events" } },
    ...countedGroups(all, categories).flatMap(({ category, actions }): TeamLine[] => [
      { kind: "category", key: `category ${category.id}`, category },
      ...actions.flatMap(linesOf),
    ]),
  ];
}

/** Whether a team's 0 on this line is a fact, and not a want of tagging. */
export function isTrueZero(tables: Tables, line: TeamLine, side: Side, span: Span | null): boolean {
  if (line.kind === "total" || line.kind === "category") return true;
  if (selectCoverage(tables)[side].alone) return false;
  const figure = isShot(line.action.kind) ? "shots" : null;
  return figureOf(tables, { side, span, ...line.subject, figure }) !== null;
}

/** A line of the table by player: a team's total, a player, or a team's events with no player. */
export type PlayerCountLine = { key: string; owner: Owner; tally: Tally } & (
  { kind: "team" | "noPlayer" } | { kind: "player"; member: Member }
);
export type CountLine = TeamLine | PlayerCountLine;

/** Whoever has events of this subject, under his team. */
export function playerCountLines(
  statistics: Statistics,
  squads: Squads,
  subject: Partial<Subject>,
): PlayerCountLine[] {
  const lines = SIDES.flatMap((owner): PlayerCountLine[] => [
    { kind: "team", key: owner, owner, tally: statistics[owner].team },
    ...squads[owner].members.map((member): PlayerCountLine => {
      const tally = playerTally(statistics, member.id);
      return { kind: "player", key: member.id, owner, member, tally };
    }),
    { kind: "noPlayer", key: `${owner} none`, owner, tally: statistics[owner].noPlayer },
  ]);
  lines.push({ kind: "team", key: "none", owner: "none", tally: statistics.none.team });
  return lines.filter(({ tally }) => countOf(tally, subject).count > 0);
}
