import { DefaultPickerScreen } from "./defaultPicker";
import { SettingsScreen } from "./settings";

export const settingsScreens = { DefaultPicker: DefaultPickerScreen, Settings: SettingsScreen };
