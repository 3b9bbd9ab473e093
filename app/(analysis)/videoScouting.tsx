import type { ReactElement } from "react";
import { useVideoProblem } from "@/component/video/useVideoProblem";
import { VideoFrame } from "@/component/video/VideoFrame";
import { VideoTagging } from "@/component/video/VideoTagging";
import { selectSquads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";

export function VideoScoutingScreen(): ReactElement {
  const problem = useVideoProblem();
  const squads = useTables(selectSquads);
  return problem || !squads ? <VideoFrame problem={problem} /> : <VideoTagging squads={squads} />;
}
