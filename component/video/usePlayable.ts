import { useState } from "react";
import { locateCopy } from "@/device/videoFiles";
import { selectSquads, type Squads } from "@/rules/match/squads";
import { findFile, selectFootage, type Footage, type VideoFile } from "@/rules/video/footage";
import { useTables } from "@/state/core/tables";
import { usePlayback } from "@/state/video/playback";

/** The file that the player is in, and the address to play it from. */
export type Playable = {
  squads: Squads;
  footage: Footage;
  file: VideoFile;
  uri: string;
  onFailure: (uri: string) => void;
};

/** Why there is nothing to play. */
export type VideoProblem = "noMatch" | "none" | "missing" | "broken";

/** What the video screens need in order to play, or what is lacking. */
export function usePlayable(): Playable | VideoProblem {
  const squads = useTables(selectSquads);
  const footage = useTables(selectFootage);
  const file = findFile(
    footage,
    usePlayback((playback) => playback.fileId),
  );
  const [failedUri, onFailure] = useState<string>();
  if (!squads) return "noMatch";
  if (!file) return "none";
  // Looked up on every render, as the system may purge the cache at any time.
  const uri = locateCopy(file.localUri);
  if (uri === null) return "missing";
  return uri === failedUri ? "broken" : { squads, footage, file, uri, onFailure };
}
