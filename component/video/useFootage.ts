import { useState } from "react";
import { locateCopy } from "@/device/videoFiles";
import { selectMatch } from "@/rules/match";
import type { Match, VideoAttachment } from "@/rules/model";
import { selectSquads, type Squads } from "@/rules/squads";
import { selectVideo } from "@/rules/video";
import { useTables } from "@/state/tables";
import type { PictureProps } from "./Picture";

export type Footage = PictureProps & { match: Match; squads: Squads; video: VideoAttachment };

/** Why there is nothing to play. */
export type Lack = "noMatch" | "none" | "missing" | "broken";

/** What the video screens need in order to play, or what is lacking. */
export function useFootage(): Footage | Lack {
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
