import type { ReactElement } from "react";
import { useFootage } from "@/component/video/useFootage";
import { VideoDesk } from "@/component/video/VideoDesk";
import { VideoFrame } from "@/component/video/VideoFrame";

export function VideoScoutingScreen(): ReactElement {
  const footage = useFootage();
  return typeof footage === "string" ? (
    <VideoFrame lack={footage} />
  ) : (
    <VideoDesk footage={footage} />
  );
}
