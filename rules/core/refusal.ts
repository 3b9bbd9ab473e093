import type { MessageKey } from "./messages";

/** Why a change was not made, as a message for the user. */
export class Refusal extends Error {
  readonly key: MessageKey;
  readonly values: Record<string, string | number>;

  constructor(key: MessageKey, values: Record<string, string | number> = {}) {
    super(key);
    this.key = key;
    this.values = values;
  }
}

/** A refusal that belongs under one field of a form. */
export class FieldRefusal extends Refusal {
  readonly field: string;

  constructor(field: string, key: MessageKey, values?: Refusal["values"]) {
    super(key, values);
    this.field = field;
  }
}

/** The row that a change is about, which an undo or a failed write may have taken away. */
export function required<T>(row: T | null | undefined): T {
  if (row === null || row === undefined) throw new Refusal("refusal.gone");
  return row;
}

/** Runs a rule and hands back its refusal as a value. Any other error is a fault, and is thrown. */
export function outcomeOf<T>(run: () => T): T | Refusal {
  try {
    return run();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
