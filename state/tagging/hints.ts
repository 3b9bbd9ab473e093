import type { Settings } from "@/rules/core/model";
import { changeSettings, selectSettings } from "@/rules/core/settings";
import { submit, useTables } from "@/state/core/tables";

export type Gesture = NonNullable<Settings["learned"]>[number];

/** A gesture that has been used needs no more hints. If this write fails, its hint merely stays. */
export function learn(gesture: Gesture): void {
  if (selectSettings(useTables.getState()).learned?.includes(gesture)) return;
  void submit((tables) =>
    changeSettings(tables, { learned: [...(selectSettings(tables).learned ?? []), gesture] }),
  );
}
