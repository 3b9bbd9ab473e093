import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Badge } from "@/component/ui/Badge";
import { Icon } from "@/component/ui/Icon";
import { kitsOf } from "@/component/ui/kits";
import { kicksOf, ROUNDS, type Kick } from "@/rules/clock/shootout";
import { SIDES } from "@/rules/core/model";
import { findMember, type Squads } from "@/rules/match/squads";
import { colors } from "@/theme/tokens";

type Props = {
  squads: Squads;
  kicks: readonly Kick[];
  chosenId: number | undefined;
  onChoose: (kick: Kick) => void;
};

/** Each side's kicks as ticks and crosses. Tapping one opens it to be corrected. */
export function KickBoard({ squads, kicks, chosenId, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const kits = kitsOf(squads);
  return (
    <View>
      {SIDES.map((side) => {
        const taken = kicksOf(kicks, side);
        const { code } = squads[side].team;
        return (
          <View key={side} className="flex-row gap-1">
            <View className="h-11 w-14 justify-center">
              <Badge text={code} color={kits[side]} />
            </View>
            <View className="flex-1 flex-row flex-wrap">
              {taken.map((kick, at) => (
                <Tappable
                  key={kick.id}
                  role="checkbox"
                  aria-checked={kick.id === chosenId}
                  aria-label={t("clock.shootout.kick", {
                    team: code,
                    number: at + 1,
                    who: findMember(squads, kick.playerId)?.shirtName ?? code,
                    result: t(kick.scored ? "clock.shootout.scored" : "clock.shootout.missed"),
                  })}
                  onPress={() => onChoose(kick)}
                  className={`h-11 w-11 items-center justify-center rounded-full border-2 active:opacity-60 ${kick.id === chosenId ? "border-blue" : "border-white"}`}
                  testID={`kick-${side}-${at + 1}`}
                >
                  <Icon
                    name={kick.scored ? "checkmark-circle" : "close-circle"}
                    size={36}
                    color={kick.scored ? colors.green : colors.danger}
                  />
                </Tappable>
              ))}
              {Array.from({ length: Math.max(0, ROUNDS - taken.length) }, (_, at) => (
                <View key={at} className="h-11 w-11 items-center justify-center">
                  <View className="h-7 w-7 rounded-full border-2 border-line" />
                </View>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}
