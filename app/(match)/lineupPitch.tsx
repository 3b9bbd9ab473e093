import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { choicesOf } from "@/component/form/ChoiceField";
import { NoMatch } from "@/component/frame/NoMatch";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { ShapeField } from "@/component/match/lineup/ShapeField";
import { SquadOnPitch } from "@/component/match/lineup/SquadOnPitch";
import { kitsOf } from "@/component/ui/kits";
import { ViewTabs } from "@/component/ui/ViewTabs";
import { SIDES, type Side } from "@/rules/core/model";
import { selectSquads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";

export function LineupPitchScreen(): ReactElement {
  const { t } = useTranslation();
  const squads = useTables(selectSquads);
  const [shown, setShown] = useState<Side>("home");
  return (
    <PushedScreen title={t("match.pitch.title")}>
      {squads ? (
        <View className="-mt-2 w-full max-w-lg gap-3 self-center">
          <ViewTabs
            tabs={choicesOf("pitch-team", SIDES, (side) => squads[side].team.name)}
            chosen={shown}
            onChoose={setShown}
            even
          />
          <ShapeField key={`shape ${shown}`} squad={squads[shown]} />
          <SquadOnPitch key={shown} squad={squads[shown]} kit={kitsOf(squads)[shown]} />
        </View>
      ) : (
        <NoMatch />
      )}
    </PushedScreen>
  );
}
