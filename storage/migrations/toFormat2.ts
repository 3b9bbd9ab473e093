import { z } from "zod";
import type { Migration, OldRow } from "./migration";

// The presets as format 2 brought them in. Later presets must not change what this step does.
const KINDS = {
  pass: ["pass", "longBall", "cross", "throughBall"],
  dribble: ["dribble"],
  duel: ["tackle", "aerialDuel", "looseBall"],
  loss: ["ballLost"],
};
const OUTCOMES = {
  success: ["accurate", "won", "goal", "onTarget", "saved"],
  failure: ["inaccurate", "lost", "offTarget", "blocked", "woodwork", "missed"],
};

function markOf(marks: Record<string, unknown[]>, key: unknown): string | null {
  return Object.keys(marks).find((mark) => marks[mark]?.includes(key)) ?? null;
}

/** A preset that the user renamed may now mean anything, so it gets no marks. */
function withMarks({ isShot, ...action }: OldRow): OldRow {
  const untouched = action.name === null;
  const adjectives = z.array(z.looseObject({})).parse(action.adjectives);
  return {
    ...action,
    kind: isShot ? "shot" : untouched ? markOf(KINDS, action.id) : null,
    adjectives: adjectives.map((adjective) => ({
      ...adjective,
      outcome: untouched && adjective.name === null ? markOf(OUTCOMES, adjective.key) : null,
    })),
  };
}

/** Format 1 had one file. Its first kickoff was 0 until it was set, and stays a kickoff at 0. */
export function videoToFormat2(video: OldRow): OldRow {
  const { id, localUri, durationMs, kickoffOffsetMs, laterOffsetsMs } = video;
  const kickoffs = [kickoffOffsetMs, ...z.array(z.unknown()).parse(laterOffsetsMs)];
  return {
    id,
    files: [{ id: 1, localUri, durationMs, attachedAt: 0 }],
    syncs: kickoffs.flatMap((atMs, index) =>
      atMs === null ? [] : [{ period: index + 1, fileId: 1, atMs, clockMs: 0 }],
    ),
  };
}

export const toFormat2: Migration = {
  actionTypes: withMarks,
  matches: (match) => ({
    ...match,
    fromFormat: 1,
    playedIn: "halves",
    extraLengthMin: Math.max(1, Math.round(Number(match.periodLengthMin) / 3)),
  }),
  substitutions: (row) => ({ ...row, kind: "substitution" }),
  bookings: (row) => ({ ...row, kind: "booking" }),
  notes: (row) => ({ ...row, kind: "note" }),
  videos: videoToFormat2,
};
