import { useEffect } from "react";
import { locateCopy } from "@/device/videoFiles";
import { selectSquads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { forgetFailure, usePlayback, useShownCopy } from "@/state/video/playback";

export type VideoProblem = "noMatch" | "none" | "missing" | "broken";

/** Why there is nothing to play, or `null` if there is. */
export function useVideoProblem(): VideoProblem | null {
  const squads = useTables(selectSquads);
  const localUri = useShownCopy();
  const failed = usePlayback((playback) => playback.failed);
  useEffect(() => forgetFailure, []);
  if (!squads) return "noMatch";
  if (!localUri) return "none";
  // Looked up on every render, as the system may purge the cache at any time.
  if (locateCopy(localUri) === null) return "missing";
  return localUri === failed ? "broken" : null;
}
