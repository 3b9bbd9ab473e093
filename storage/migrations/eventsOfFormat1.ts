import { z } from "zod";

const storedEvents = z.looseObject({ rows: z.array(z.unknown()) });
const [ID, PERIOD, CLOCK, CREATED] = [0, 2, 3, 10];

const stepIn = (tuple: unknown[], at: number): number | undefined =>
  Number.isSafeInteger(tuple[at]) ? Number(tuple[at]) : undefined;

/**
 * Format 1 stored an event's id, time and creation as steps from the row before. This adds them up,
 * and gives the members as format 2 lays them out. A step that is lost cannot be worked out, so it
 * counts as the smallest one: the later rows open, early by that step.
 */
export function withoutSteps(members: unknown): unknown {
  const stored = storedEvents.parse(members);
  let [id, clockMs, createdAt, timeIsExact] = [0, 0, 0, true];
  let period: unknown;
  const rows = stored.rows.map((row) => {
    const tuple: unknown[] = Array.isArray(row) ? [...row] : [];
    const [idStep = 0, elapsed, drift] = [ID, CLOCK, CREATED].map((at) => stepIn(tuple, at));
    const timeIsSound = elapsed !== undefined && (clockMs + elapsed >= 0 || !timeIsExact);
    id += Math.max(1, idStep);
    if (timeIsSound) clockMs = Math.max(0, clockMs + elapsed);
    else if (Array.isArray(row) && row[PERIOD] !== period) clockMs = 0;
    createdAt += (timeIsSound ? elapsed : 0) + (drift ?? 0);
    timeIsExact &&= timeIsSound;
    if (!Array.isArray(row)) return row;
    period = row[PERIOD];
    // What is not sound stays a step, and so fails the row's check.
    tuple[ID] = idStep > 0 ? id : { step: row[ID] };
    tuple[CLOCK] = timeIsSound ? clockMs : { step: row[CLOCK] };
    tuple[CREATED] = drift === undefined ? { step: row[CREATED] } : createdAt;
    return tuple;
  });
  return { ...stored, since: 0, rows };
}
