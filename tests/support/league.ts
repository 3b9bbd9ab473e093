import squads from "@/assets/data/squads.json";
import type { Tables } from "@/rules/core/model";
import { importTeam, leagueSchema } from "@/rules/teams/bundled";
import { after, freshInstall, creation } from "./matches";

export const CLUBS = leagueSchema.parse(squads).divisions.flatMap(({ teams }) => teams);

/** `tables` with these bundled clubs imported; all 44 unless some are named. */
export function withClubs(names?: string[], tables: Tables = freshInstall()) {
  const clubs = CLUBS.filter(({ name }) => names?.includes(name) ?? true);
  return after(tables, ...clubs.map((club) => (now: Tables) => importTeam(now, club, creation())));
}
