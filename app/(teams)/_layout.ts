import { ImportSquadScreen } from "./importSquad";
import { TeamEditorScreen } from "./teamEditor";
import { TeamsScreen } from "./teams";

export const teamScreens = {
  ImportSquad: ImportSquadScreen,
  TeamEditor: TeamEditorScreen,
  Teams: TeamsScreen,
};
