import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Review } from "@/component/video/Review";
import { useFootage } from "@/component/video/useFootage";
import { VideoFrame } from "@/component/video/VideoFrame";
import { selectVideo } from "@/rules/video/video";
import { useTables } from "@/state/tables";

/** `watch` plays the clips of the selection at once. */
type Props = StaticScreenProps<{ watch?: boolean } | undefined>;

export function VideoScreen(_props: Props): ReactElement {
  const footage = useFootage();
  const [openedWith] = useState(() => selectVideo(useTables.getState())?.localUri);
  if (typeof footage === "string") return <VideoFrame problem={footage} />;
  // A video that has just been attached needs its kickoff before anything else.
  const unsynced = footage.video.localUri !== openedWith && footage.video.kickoffOffsetMs === 0;
  return (
    <VideoFrame problem={null}>
      <Review footage={footage} firstPanel={unsynced ? 1 : "markers"} />
    </VideoFrame>
  );
}
