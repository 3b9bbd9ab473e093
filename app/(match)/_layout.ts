import { EntryEditorScreen } from "./entryEditor";
import { LineupScreen } from "./lineup";
import { MatchSetupScreen } from "./matchSetup";

export const matchScreens = {
  EntryEditor: EntryEditorScreen,
  Lineup: LineupScreen,
  MatchSetup: MatchSetupScreen,
};
