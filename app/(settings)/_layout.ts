import { DefaultPickerScreen } from "./defaultPicker";
import { HelpScreen } from "./help";
import { SettingsScreen } from "./settings";

export const settingsScreens = {
  DefaultPicker: DefaultPickerScreen,
  Help: HelpScreen,
  Settings: SettingsScreen,
};
