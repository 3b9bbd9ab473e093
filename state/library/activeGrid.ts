import { changeSettings } from "@/rules/core/settings";
import { perform } from "@/state/core/tables";

export function chooseGrid(activeGridId: string): void {
  perform((tables) => changeSettings(tables, { activeGridId }));
}
