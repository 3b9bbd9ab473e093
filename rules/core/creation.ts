import { v5 } from "uuid";

/** What a rule needs from outside to create rows. A preview and the change itself make the same ones. */
export type Creation = { now: number; idSeed: string };

/** The uuid of the new row that `name` stands for in this creation. */
export function newId({ idSeed }: Creation, name: string): string {
  return v5(name, idSeed);
}
