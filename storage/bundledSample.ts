import { sampleSchema, type Sample } from "@/rules/sample";

/** The sample match, or `null` if its asset cannot be read. */
export function readSample(): Sample | null {
  try {
    return sampleSchema.parse(require("@/assets/data/sample.json"));
  } catch {
    return null;
  }
}
