import { EntryEditorScreen } from "./entryEditor";
import { FormationScreen } from "./formation";
import { LineupScreen } from "./lineup";
import { MatchSetupScreen } from "./matchSetup";
import { TeamPickerScreen } from "./teamPicker";

export const matchScreens = {
  EntryEditor: EntryEditorScreen,
  Formation: FormationScreen,
  Lineup: LineupScreen,
  MatchSetup: MatchSetupScreen,
  TeamPicker: TeamPickerScreen,
};
