import { PatternsScreen } from "./patterns";
import { PlayerCardScreen } from "./playerCard";
import { VideoScreen } from "./video";
import { VideoScoutingScreen } from "./videoScouting";

export const analysisScreens = {
  Patterns: PatternsScreen,
  PlayerCard: PlayerCardScreen,
  Video: VideoScreen,
  VideoScouting: VideoScoutingScreen,
};
