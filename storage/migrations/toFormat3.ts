import { z } from "zod";
import type { Migration, OldRow } from "./migration";

/** For each preset whose kind format 3 changed: the kind that it had, and the one that it has. */
const KINDS: Record<string, [string | null, string]> = {
  cross: ["pass", "cross"],
  penalty: ["shot", "penalty"],
  freeKickShot: ["shot", "freeKickShot"],
  corner: [null, "setPiece"],
  freeKick: [null, "setPiece"],
};

/** A preset gets a new mark only where the user has changed neither its name nor that mark. */
function withNewMarks(action: OldRow): OldRow {
  if (action.name !== null) return action;
  const [had, has] = KINDS[String(action.id)] ?? [];
  const adjectives = z.array(z.looseObject({})).parse(action.adjectives);
  const wasOffTarget = ({ key, name, outcome }: OldRow): boolean =>
    key === "blocked" && name === null && outcome === "failure";
  return {
    ...action,
    kind: has && action.kind === had ? has : action.kind,
    adjectives: adjectives.map((each) => (wasOffTarget(each) ? { ...each, outcome: null } : each)),
  };
}

/**
 * Follow's first choice was an accurate pass, and is now a reception; any other choice stays. Follow
 * and the slide work differently, so their hints show again.
 */
function withReceptions({ followed, learned, ...settings }: OldRow): OldRow {
  const { actionTypeId, adjective } = Object(followed) as OldRow;
  const keepsChoice =
    followed !== undefined && !(actionTypeId === "pass" && adjective === "accurate");
  return {
    ...settings,
    ...(keepsChoice && { followed }),
    ...(Array.isArray(learned) && learned.includes("flick") && { learned: ["flick"] }),
  };
}

/** A clock that was set and left stopped, with an open offer of true times. */
const setWithOffer = z.object({
  currentPeriod: z.int(),
  clockMs: z.int(),
  runningSince: z.null(),
  periodsLeft: z.array(z.looseObject({})).default([]),
  trueTimes: z.object({ kickoffAt: z.int(), restarts: z.literal(false).optional() }),
});

/** The entries tell again all that an offer said, except when a clock that stands was set. */
function withoutOffer(row: OldRow): OldRow {
  const { trueTimes, ...match } = row;
  const { data } = setWithOffer.safeParse(row);
  if (!data) return match;
  const { currentPeriod: period, clockMs } = data;
  const others = data.periodsLeft.filter((left) => left.period !== period);
  const runningAt = data.trueTimes.kickoffAt + clockMs;
  return { ...match, periodsLeft: [...others, { period, clockMs, runningAt }] };
}

const oldSyncs = z.array(z.looseObject({ fileId: z.int(), atMs: z.int(), clockMs: z.int() }));

/**
 * In format 2 no period reached into another file. One that began late and was the first of its file
 * started with the file, or at its kickoff; it is now synced by that frame, which it says is its first.
 */
function onOneReel(video: OldRow): OldRow {
  const syncs = oldSyncs.parse(video.syncs).map((sync, _, all) => {
    const opensFile = !all.some(({ fileId, atMs }) => fileId === sync.fileId && atMs < sync.atMs);
    if (!opensFile || sync.clockMs === 0) return sync;
    const byMs = Math.min(sync.atMs, sync.clockMs);
    return { ...sync, atMs: sync.atMs - byMs, clockMs: sync.clockMs - byMs, first: true };
  });
  return { ...video, syncs };
}

export const toFormat3: Migration = {
  actionTypes: withNewMarks,
  settings: withReceptions,
  matches: (match) => ({ fromFormat: 2, ...withoutOffer(match) }),
  videos: onOneReel,
};
