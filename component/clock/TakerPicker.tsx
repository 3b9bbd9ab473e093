import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Badge } from "@/component/ui/Badge";
import { kitsOf } from "@/component/ui/kits";
import { Pill } from "@/component/ui/Pill";
import type { Taker } from "@/rules/clock/shootout";
import type { Side } from "@/rules/core/model";
import { likelyPlayers } from "@/rules/match/candidates";
import { lineupAt } from "@/rules/match/lineup";
import type { Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { edgeOn, textOn } from "@/theme/contrast";
import { colors } from "@/theme/tokens";

type Props = { squads: Squads; side: Side; chosen: Taker | null; onPick: (taker: Taker) => void };

/** One side's shirts: those on the pitch at the end, or the whole squad. */
export function TakerPicker({ squads, side, chosen, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const [wholeSquad, setWholeSquad] = useState(false);
  const lineup = useTables((tables) => lineupAt(tables));
  const kicks = useTables((tables) => tables.kicks);
  const squad = squads[side];
  const kit = kitsOf(squads)[side];
  return (
    <View className="shrink grow basis-[300px] gap-1">
      <View className="flex-row items-center gap-2">
        <View accessible role="heading" aria-label={squad.team.name} className="flex-1 items-start">
          <Badge text={squad.team.code} color={kit} />
        </View>
        <Pill
          label={t("clock.shootout.teamOnly")}
          selected={chosen?.side === side && chosen.playerId === null}
          onPress={() => onPick({ side, playerId: null })}
          testID={`team-only-${side}`}
        />
        <Pill
          label={t("clock.shootout.squad")}
          selected={wholeSquad}
          onPress={() => setWholeSquad(!wholeSquad)}
          testID={`team-tab-${side}`}
        />
      </View>
      <View className="-mx-0.5 flex-row flex-wrap">
        {(wholeSquad ? squad.members : likelyPlayers(squad, lineup)).map((member) => {
          const picked = member.id === chosen?.playerId;
          const hasKicked = kicks.some(({ playerId }) => playerId === member.id);
          const fill = hasKicked ? colors.field : kit;
          const color = textOn(fill);
          return (
            <View key={member.id} className="w-1/4 p-0.5">
              <Tappable
                role="radio"
                aria-checked={picked}
                aria-label={`${squad.team.code} ${member.number} ${member.shirtName}`}
                accessibilityHint={hasKicked ? t("clock.shootout.hasKicked") : undefined}
                onPress={() => onPick({ side, playerId: member.id })}
                className="h-12 items-center justify-center rounded-lg px-0.5 active:opacity-60"
                style={{
                  backgroundColor: fill,
                  borderWidth: picked ? 4 : 1,
                  borderColor: picked ? colors.amber : edgeOn(fill),
                }}
                testID={`player-${side}-${member.number}`}
              >
                <Text
                  allowFontScaling={false}
                  className="font-condensed text-card leading-5"
                  style={{ color }}
                >
                  {member.number}
                </Text>
                <Text
                  numberOfLines={1}
                  allowFontScaling={false}
                  className={`font-condensed text-caption leading-4 ${hasKicked ? "line-through" : ""}`}
                  style={{ color }}
                >
                  {member.shirtName}
                </Text>
              </Tappable>
            </View>
          );
        })}
      </View>
    </View>
  );
}
