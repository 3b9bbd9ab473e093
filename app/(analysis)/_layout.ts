import { PatternBoardScreen } from "./patternBoard";
import { PatternsScreen } from "./patterns";
import { PatternTitleScreen } from "./patternTitle";
import { PlayerCardScreen } from "./playerCard";
import { VideoScreen } from "./video";
import { VideoScoutingScreen } from "./videoScouting";

export const analysisScreens = {
  Patterns: PatternsScreen,
  // On iOS, a stroke to the right would otherwise swipe the screen away.
  PatternBoard: { screen: PatternBoardScreen, options: { gestureEnabled: false } },
  PatternTitle: PatternTitleScreen,
  PlayerCard: PlayerCardScreen,
  Video: VideoScreen,
  VideoScouting: VideoScoutingScreen,
};
