import * as fc from "fast-check";
import { z } from "zod";
import { patchRows, type Keyed } from "@/rules/core/change";
import { schemas, type Collection } from "@/rules/core/model";

type Schema = z.core.JSONSchema.JSONSchema;

/** Far past any time or count, and small enough to be subtracted exactly. */
const LARGEST = 2 ** 50;

function anyValue(schema: Schema, everyField: boolean): fc.Arbitrary<unknown> {
  const of = (inner: unknown) => anyValue(inner as Schema, everyField);
  const choices = schema.anyOf ?? schema.oneOf;
  const [min, max] = [schema.minimum ?? -LARGEST, schema.maximum ?? LARGEST].map((limit) =>
    Math.max(-LARGEST, Math.min(LARGEST, limit)),
  ) as [number, number];
  // A field that is null would show nothing of its type.
  if (choices && everyField)
    return fc.oneof(...choices.filter(({ type }) => type !== "null").map(of));
  if (choices) return fc.oneof(...choices.map(of));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ("const" in schema) return fc.constant(schema.const);
  if (Array.isArray(schema.type))
    return fc.oneof(...schema.type.map((type) => of({ ...schema, type })));
  switch (schema.type) {
    case "null":
      return fc.constant(null);
    case "boolean":
      return fc.boolean();
    case "integer":
      return fc.bigInt(BigInt(min), BigInt(max)).map(Number);
    case "number":
      // JSON has no negative zero.
      return fc.double({ min, max, noNaN: true }).map((number) => number + 0);
    case "string":
      if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
      return fc.string({
        unit: fc.constantFrom("a", "B", " ", "ć", "⚽", '"', "\\", "\n"),
        minLength: schema.minLength,
        maxLength: schema.maxLength,
      });
    case "array":
      if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map(of));
      return fc.array(of(schema.items), {
        minLength: schema.minItems ?? Number(everyField),
        size: "xsmall",
      });
    case "object": {
      const fields = Object.entries(schema.properties ?? {});
      if (fields.length === 0) break;
      return fc.record(Object.fromEntries(fields.map(([name, field]) => [name, of(field)])), {
        requiredKeys: everyField ? undefined : (schema.required ?? []),
        noNullPrototype: true,
      });
    }
  }
  throw new Error(`Teach anyRows this kind of field: ${JSON.stringify(schema)}`);
}

/** Rows drawn from the collection's own schema, so that a new field is covered by itself. */
export function anyRows(collection: Collection, { everyField = false, minLength = 0 } = {}) {
  const schema = schemas[collection];
  const row = anyValue(z.toJSONSchema(schema), everyField).filter(
    (one) => schema.safeParse(one).success,
  ) as fc.Arbitrary<Keyed>;
  return fc.array(row, { minLength, maxLength: 4 }).map((put) => patchRows([], { put }));
}
