import { z } from "zod";
import { schemas, type Collection, type MatchEvent, type Row } from "@/rules/model";
import { seal, unseal } from "./envelope";
import { createEventCodec } from "./eventCodec";

type Rows = readonly Row<Collection>[];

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
      unseal<Rows>(value, (members) =>
        collection === "events"
          ? events.decode(members)
          : z.object({ rows: z.array(schemas[collection]) }).parse(members).rows,
      ),
  };
}
