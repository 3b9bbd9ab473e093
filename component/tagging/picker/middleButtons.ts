import type { TFunction } from "i18next";
import type { Size } from "@/component/ui/box";
import type { Kits } from "@/component/ui/kits";
import type { Squads } from "@/rules/match/squads";
import { chooseDefault, pick, toggleMoving, type Purpose } from "@/state/tagging/picker";
import { showTeamTab } from "@/state/tagging/sheet";
import type { ButtonSpec } from "./PickerButton";
import { leftSide, middleBox, rightSide } from "./pickerLayout";

/** `credits` if it answers with a team, and so may be slid from as a shirt is. */
export type MiddleButton = ButtonSpec & { credits?: boolean };

type Scene = { squads: Squads; kits: Kits; turned: boolean; purpose: Purpose; size: Size };

/** The column between the teams: their tabs, the swap of two shirts, and each team with no player. */
export function middleButtons(
  t: TFunction,
  { squads, kits, turned, purpose, size }: Scene,
): MiddleButton[] {
  const teams = [leftSide(turned), rightSide(turned)].map((side, at) => ({
    side,
    at,
    team: squads[side].team,
    bar: { color: kits[side], onLeft: at === 0 },
  }));
  const tabs = teams.map(({ side, at, team, bar }): MiddleButton => {
    const text = t("tagging.squad", { team: team.code });
    return {
      testID: `team-tab-${side}`,
      box: middleBox(size, at),
      label: text,
      text,
      bar,
      act: () => showTeamTab(side),
    };
  });
  const wholeTeams = teams.map(({ side, at, team, bar }): MiddleButton => {
    const text = t("tagging.teamOnly", { team: team.code });
    const act = (): void => pick({ teamId: team.id, playerId: null });
    return {
      testID: `team-only-${side}`,
      box: middleBox(size, 3 + at),
      label: text,
      text,
      bar,
      act,
      credits: true,
    };
  });
  const box = middleBox(size, 2);
  const move: MiddleButton = {
    testID: "move-shirts",
    box,
    label: t("tagging.moveTitle"),
    icon: "move",
    filled: purpose === "move",
    act: toggleMoving,
  };
  const none: MiddleButton = {
    testID: "default-none",
    box,
    label: t("tagging.none"),
    text: t("tagging.none"),
    act: () => chooseDefault(null),
  };
  if (purpose === "move") return [move];
  if (purpose === "leaves" || purpose === "enters") return [];
  if (purpose === "booked") return tabs;
  return [...tabs, purpose === "default" ? none : move, ...wholeTeams];
}
