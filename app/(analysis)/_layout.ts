import { PatternBoardScreen } from "./patternBoard";
import { PatternsScreen } from "./patterns";
import { PatternTitleScreen } from "./patternTitle";
import { PlayerCardScreen } from "./playerCard";
import { VideoScreen } from "./video";
import { VideoFullScreen } from "./videoFullScreen";
import { VideoScoutingScreen } from "./videoScouting";

export const analysisScreens = {
  Patterns: PatternsScreen,
  // On iOS, a stroke to the right would otherwise swipe the screen away.
  PatternBoard: { screen: PatternBoardScreen, options: { gestureEnabled: false } },
  PatternTitle: PatternTitleScreen,
  PlayerCard: PlayerCardScreen,
  Video: VideoScreen,
  VideoFullScreen: {
    screen: VideoFullScreen,
    options: { orientation: "landscape", animation: "none" } as const,
  },
  VideoScouting: VideoScoutingScreen,
};
