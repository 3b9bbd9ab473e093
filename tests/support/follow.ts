import type { Settings, Tables } from "@/rules/core/model";
import { changeSettings } from "@/rules/core/settings";
import { selectPlay } from "@/rules/tagging/play";
import { after, emptyMatch } from "./matches";

/** The empty match in Follow, on the Full grid. */
export function inFollow(settings: Partial<Settings> = {}) {
  return after(emptyMatch(), (tables) =>
    changeSettings(tables, { following: true, activeGridId: "full", ...settings }),
  );
}

/** Each event as Play reads it, such as `pass accurate`. */
export function asRead(tables: Tables) {
  return selectPlay(tables).entries.flatMap((entry) =>
    entry.kind === "event" ? [entry.actionTypeId, entry.adjective].filter(Boolean).join(" ") : [],
  );
}
