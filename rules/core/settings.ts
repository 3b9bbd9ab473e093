import type { Change } from "./change";
import type { Settings, Tables } from "./model";

export const FIRST_SETTINGS: Settings = {
  id: "settings",
  defaultPlayerId: null,
  defaultTeamId: null,
  locale: null,
  sampleLoaded: false,
  activeGridId: null,
};

/** Who is credited: a team, and perhaps one of its players. */
export type Credit = { teamId: string; playerId: string | null };

export function selectSettings(tables: Tables): Settings {
  return tables.settings[0] ?? FIRST_SETTINGS;
}

export function changeSettings(tables: Tables, fields: Partial<Settings>): Change {
  return { settings: { put: [{ ...selectSettings(tables), ...fields }] } };
}

/** The default is a player or a team, never both. */
export function defaultFields(
  credit: Credit | null,
): Pick<Settings, "defaultPlayerId" | "defaultTeamId" | "defaultHeirs"> {
  return {
    defaultPlayerId: credit?.playerId ?? null,
    defaultTeamId: credit && credit.playerId === null ? credit.teamId : null,
    defaultHeirs: undefined,
  };
}
