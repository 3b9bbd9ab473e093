import type { ReactElement } from "react";
import { usePlayable } from "@/component/video/usePlayable";
import { VideoFrame } from "@/component/video/VideoFrame";
import { VideoTagging } from "@/component/video/VideoTagging";

export function VideoScoutingScreen(): ReactElement {
  const playable = usePlayable();
  return typeof playable === "string" ? (
    <VideoFrame problem={playable} />
  ) : (
    <VideoTagging {...playable} />
  );
}
