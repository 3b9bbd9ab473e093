import { ImportSquadScreen } from "./importSquad";
import { PlayerEditorScreen } from "./playerEditor";
import { TeamEditorScreen } from "./teamEditor";
import { TeamsScreen } from "./teams";

export const teamScreens = {
  ImportSquad: ImportSquadScreen,
  PlayerEditor: PlayerEditorScreen,
  TeamEditor: TeamEditorScreen,
  Teams: TeamsScreen,
};
