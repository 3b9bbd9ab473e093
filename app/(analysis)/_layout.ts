import { PatternBoardScreen } from "./patternBoard";
import { PatternsScreen } from "./patterns";
import { PatternTitleScreen } from "./patternTitle";
import { PlayerCardScreen } from "./playerCard";
import { StarredScreen } from "./starred";
import { VideoScreen } from "./video";
import { VideoFullScreen } from "./videoFullScreen";
import { VideoScoutingScreen } from "./videoScouting";

/** On iOS, a stroke or a scrub to the right would otherwise swipe the screen away. */
const NO_BACK_SWIPE = { gestureEnabled: false };

export const analysisScreens = {
  Patterns: PatternsScreen,
  PatternBoard: { screen: PatternBoardScreen, options: NO_BACK_SWIPE },
  PatternTitle: PatternTitleScreen,
  PlayerCard: PlayerCardScreen,
  Starred: StarredScreen,
  Video: { screen: VideoScreen, options: NO_BACK_SWIPE },
  VideoFullScreen: {
    screen: VideoFullScreen,
    options: { ...NO_BACK_SWIPE, orientation: "landscape", animation: "none" } as const,
  },
  VideoScouting: { screen: VideoScoutingScreen, options: NO_BACK_SWIPE },
};
