import { useState } from "react";
import { locateCopy } from "@/device/videoFiles";
import { selectSquads, type Squads } from "@/rules/match/squads";
import { selectFootage, type Footage } from "@/rules/video/footage";
import { fileAt } from "@/rules/video/reel";
import { useTables } from "@/state/core/tables";
import { usePlayback } from "@/state/video/playback";

/** The reel, the copy that is at the playhead, and the address to play that from. */
export type Playable = {
  squads: Squads;
  footage: Footage;
  localUri: string;
  uri: string;
  onFailure: (uri: string) => void;
};

/** Why there is nothing to play. */
export type VideoProblem = "noMatch" | "none" | "missing" | "broken";

/** What the video screens need in order to play, or what is lacking. */
export function usePlayable(): Playable | VideoProblem {
  const squads = useTables(selectSquads);
  const footage = useTables(selectFootage);
  const localUri = usePlayback(({ atMs }) => fileAt(footage, atMs)?.localUri);
  const [failedUri, onFailure] = useState<string>();
  if (!squads) return "noMatch";
  if (!localUri) return "none";
  // Looked up on every render, as the system may purge the cache at any time.
  const uri = locateCopy(localUri);
  if (uri === null) return "missing";
  return uri === failedUri ? "broken" : { squads, footage, localUri, uri, onFailure };
}
