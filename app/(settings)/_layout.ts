import { SettingsScreen } from "./settings";

export const settingsScreens = { Settings: SettingsScreen };
