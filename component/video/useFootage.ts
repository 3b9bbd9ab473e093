import { useState } from "react";
import { locateCopy } from "@/device/videoFiles";
import type { Match, VideoAttachment } from "@/rules/core/model";
import { selectMatch } from "@/rules/match/match";
import { selectSquads, type Squads } from "@/rules/match/squads";
import { selectVideo } from "@/rules/video/video";
import { useTables } from "@/state/tables";
import type { PictureProps } from "./Picture";

export type Footage = PictureProps & { match: Match; squads: Squads; video: VideoAttachment };

/** Why there is nothing to play. */
export type VideoProblem = "noMatch" | "none" | "missing" | "broken";

/** What the video screens need in order to play, or what is lacking. */
export function useFootage(): Footage | VideoProblem {
  const match = useTables(selectMatch);
  const squads = useTables(selectSquads);
  const video = useTables(selectVideo);
  const [failedUri, onFailure] = useState<string>();
  if (!match || !squads) return "noMatch";
  if (!video) return "none";
  // Looked up on every render, as the system may purge the cache at any time.
  const uri = locateCopy(video.localUri);
  if (uri === null) return "missing";
  return uri === failedUri ? "broken" : { match, squads, video, uri, onFailure };
}
