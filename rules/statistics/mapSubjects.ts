import type { Tables } from "@/rules/core/model";
import { select } from "@/rules/log/selection";
import type { Subject } from "@/rules/log/subject";
import { hasZones } from "./map";
import { figureOf, supportedPart, type Question } from "./support";
import type { Reading } from "./tally";

const USUAL = ["passes", "losses", "shots"] as const;

/** What can be mapped of one team, one player or both teams; `null` where it was not tagged. */
export function mappable(tables: Tables, question: Question): Reading | null {
  if (question.side ?? question.playerId) return figureOf(tables, question);
  const selection = supportedPart(tables, question);
  const count = selection ? select(tables, selection).length : 0;
  return selection && count > 0 ? { count, selection } : null;
}

/** What Pitch opens on: the first usual figure that has places, or else that has events. */
export function firstSubject(tables: Tables, { side, playerId }: Question): Partial<Subject> {
  const tagged = USUAL.filter((figure) => mappable(tables, { side, playerId, figure })?.count);
  const placed = tagged.find((figure) => side && hasZones(tables, { figure }, side));
  return { figure: placed ?? tagged[0] ?? "events" };
}
