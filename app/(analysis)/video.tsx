import type { StaticScreenProps } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { Review, type Purpose } from "@/component/video/Review";
import { useVideoProblem } from "@/component/video/useVideoProblem";
import { VideoFrame } from "@/component/video/VideoFrame";
import { stopWatching } from "@/state/video/clips";

export function VideoScreen({ route }: StaticScreenProps<Purpose | undefined>): ReactElement {
  const problem = useVideoProblem();
  useEffect(() => stopWatching, []);
  return (
    <VideoFrame problem={problem}>
      <Review purpose={route.params} />
    </VideoFrame>
  );
}
