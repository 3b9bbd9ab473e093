import { z } from "zod";

export const LIMITS = {
  events: 10_000,
  noteLength: 1000,
  teamName: 40,
  playerName: 60,
  shirtNumber: 99,
  gridRows: 4,
  gridCols: 7,
  gridMinCells: 2,
  rating: 10,
} as const;

export const SIDES = ["home", "away"] as const;
export const PERIODS = [1, 2, 3, 4] as const;
export const POSITIONS = ["GK", "DF", "MF", "FW"] as const;
export const LOCALES = ["en", "es", "it"] as const;

// The kinds of field that the rows of several collections share.
export const id = z.string().min(1);
export const color = z.string().regex(/^#[0-9a-f]{6}$/i);
export const millis = z.int().min(0);
export const period = z.literal(PERIODS);
export const fraction = z.number().min(0).max(1);
export const side = z.enum(SIDES);
