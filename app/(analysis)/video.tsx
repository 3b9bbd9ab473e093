import type { StaticScreenProps } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { Review, type Purpose } from "@/component/video/Review";
import { usePlayable } from "@/component/video/usePlayable";
import { VideoFrame } from "@/component/video/VideoFrame";
import { stopWatching } from "@/state/video/clips";

export function VideoScreen({ route }: StaticScreenProps<Purpose | undefined>): ReactElement {
  const playable = usePlayable();
  useEffect(() => stopWatching, []);
  if (typeof playable === "string") return <VideoFrame problem={playable} />;
  return (
    <VideoFrame problem={null}>
      <Review playable={playable} purpose={route.params} />
    </VideoFrame>
  );
}
