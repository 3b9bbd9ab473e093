import { EntryEditorScreen } from "./entryEditor";
import { FormationScreen } from "./formation";
import { LineupScreen } from "./lineup";
import { LineupPitchScreen } from "./lineupPitch";
import { LineupSheetScreen } from "./lineupSheet";
import { MatchSetupScreen } from "./matchSetup";
import { TeamPickerScreen } from "./teamPicker";

export const matchScreens = {
  EntryEditor: EntryEditorScreen,
  Formation: FormationScreen,
  Lineup: LineupScreen,
  LineupPitch: LineupPitchScreen,
  LineupSheet: LineupSheetScreen,
  MatchSetup: MatchSetupScreen,
  TeamPicker: TeamPickerScreen,
};
