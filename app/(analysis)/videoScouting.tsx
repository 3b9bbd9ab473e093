import type { ReactElement } from "react";
import { useFootage } from "@/component/video/useFootage";
import { VideoFrame } from "@/component/video/VideoFrame";
import { VideoTagging } from "@/component/video/VideoTagging";

export function VideoScoutingScreen(): ReactElement {
  const footage = useFootage();
  return typeof footage === "string" ? (
    <VideoFrame problem={footage} />
  ) : (
    <VideoTagging footage={footage} />
  );
}
