import { z } from "zod";
import { schemas, type Collection, type MatchEvent, type Row } from "@/rules/core/model";
import { migrate } from "@/storage/migrations/migrate";
import { seal, unseal } from "./envelope";
import { createEventCodec } from "./eventCodec";

type Rows = readonly Row<Collection>[];

const storedRows = z.object({ rows: z.array(z.looseObject({})) });

export type Format = {
  encode(collection: Collection, rows: Rows): string;
  decode(collection: Collection, value: string): Rows;
};

/** Turns a collection into its stored value and back. docs/storage.md describes the format. */
export function createFormat(): Format {
  const events = createEventCodec();
  return {
    encode: (collection, rows) =>
      seal(
        collection === "events"
          ? events.encode(rows as readonly MatchEvent[])
          : `"rows":${JSON.stringify(rows)}`,
      ),
    decode: (collection, value) =>
      unseal<Rows>(value, (members, version) =>
        collection === "events"
          ? events.decode(members)
          : z
              .array(schemas[collection])
              .parse(
                storedRows.parse(members).rows.map((row) => migrate(collection, row, version)),
              ),
      ),
  };
}
