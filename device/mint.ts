import { randomUUID } from "expo-crypto";
import type { Mint } from "@/rules/model";

export function mint(): Mint {
  return { newId: randomUUID, now: Date.now() };
}
