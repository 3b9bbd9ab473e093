import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NoMatch } from "@/component/frame/NoMatch";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { ShapeField } from "@/component/lineup/ShapeField";
import { SquadOnPitch } from "@/component/lineup/SquadOnPitch";
import { kitsOf } from "@/component/ui/kits";
import { Pill } from "@/component/ui/Pill";
import { SIDES, type Side } from "@/rules/core/model";
import { selectSquads } from "@/rules/match/squads";
import { useTables } from "@/state/tables";

export function LineupPitchScreen(): ReactElement {
  const { t } = useTranslation();
  const squads = useTables(selectSquads);
  const [shown, setShown] = useState<Side>("home");
  return (
    <PushedScreen title={t("setup.pitch.title")}>
      {squads ? (
        <View className="-mt-3 w-full max-w-lg gap-3 self-center">
          <View className="flex-row gap-2">
            {SIDES.map((side) => (
              <Pill
                key={side}
                label={squads[side].team.name}
                selected={side === shown}
                onPress={() => setShown(side)}
                className="flex-1"
                testID={`pitch-team-${side}`}
              />
            ))}
          </View>
          <ShapeField key={`shape ${shown}`} squad={squads[shown]} />
          <SquadOnPitch key={shown} squad={squads[shown]} kit={kitsOf(squads)[shown]} />
        </View>
      ) : (
        <NoMatch />
      )}
    </PushedScreen>
  );
}
