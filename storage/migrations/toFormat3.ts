import { z } from "zod";
import { clockToFormat3 } from "./clockToFormat3";
import type { Migration, OldRow } from "./migration";
import { videosToFormat3 } from "./videosToFormat3";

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

export const toFormat3: Migration = {
  actionTypes: withNewMarks,
  settings: withReceptions,
  ...clockToFormat3,
  ...videosToFormat3,
};
