import type { Position } from "@/rules/core/model";

/** Where a player stands: his line, and his flank from left (-1) to right (1). */
export type Station = { line: Position; flank: number };

/** The match roles offered in Lineup. A role may also be free text. */
export const ROLES = {
  GK: { line: "GK", flank: 0 },
  LB: { line: "DF", flank: -1 },
  CB: { line: "DF", flank: 0 },
  RB: { line: "DF", flank: 1 },
  DM: { line: "MF", flank: 0 },
  LM: { line: "MF", flank: -1 },
  CM: { line: "MF", flank: 0 },
  RM: { line: "MF", flank: 1 },
  AM: { line: "MF", flank: 0 },
  LW: { line: "FW", flank: -1 },
  ST: { line: "FW", flank: 0 },
  RW: { line: "FW", flank: 1 },
} as const satisfies Record<string, Station>;

export type RoleCode = keyof typeof ROLES;
export const ROLE_CODES = Object.keys(ROLES) as RoleCode[];

export function roleCodeOf(role: string): RoleCode | undefined {
  return ROLE_CODES.find((code) => code === role.trim().toUpperCase());
}

/** A listed role places the player; with any other, his primary position does. */
export function stationOf({ role, position }: { role: string; position: Position }): Station {
  const code = roleCodeOf(role);
  return code ? ROLES[code] : { line: position, flank: 0 };
}
