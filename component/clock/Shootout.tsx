import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Button } from "@/component/ui/Button";
import { IconButton } from "@/component/ui/IconButton";
import { ScrollView } from "@/component/ui/ScrollView";
import { shootoutWinner, sideToKick, type Taker } from "@/rules/clock/shootout";
import { findRow } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import { SIDES } from "@/rules/core/model";
import { formatScore, selectShootoutScore } from "@/rules/match/score";
import { findMember, type Squads } from "@/rules/match/squads";
import { finishMatch } from "@/state/clock/clock";
import { changeKick, deleteKick, recordKick } from "@/state/clock/shootout";
import { useTables } from "@/state/core/tables";
import { colors } from "@/theme/tokens";
import { KickBoard } from "./KickBoard";
import { TakerPicker } from "./TakerPicker";

/** The kick being entered or, with an `id`, corrected. */
type Chosen = Taker & { id?: number };

export function Shootout({ squads }: { squads: Squads }): ReactElement {
  const { t } = useTranslation();
  const kicks = useTables((tables) => tables.kicks);
  const score = useTables(selectShootoutScore) ?? { home: 0, away: 0 };
  const finished = useTables((tables) => selectMatch(tables)?.status === "finished");
  const [chosen, setChosen] = useState<Chosen | null>(null);
  const corrected = findRow(kicks, chosen?.id ?? null);
  const winner = shootoutWinner(kicks);

  function answer(scored: boolean): void {
    if (!chosen) return;
    const { side, playerId } = chosen;
    if (corrected) changeKick({ ...corrected, side, playerId, scored });
    else recordKick({ side, playerId }, scored);
    setChosen(null);
  }

  function status(): string {
    if (chosen) {
      const member = findMember(squads, chosen.playerId);
      const who = member ? `${member.number} ${member.shirtName}` : squads[chosen.side].team.code;
      return t(corrected ? "clock.shootout.correcting" : "clock.shootout.taking", { who });
    }
    if (winner) return t("clock.shootout.won", { team: squads[winner].team.name });
    const side = sideToKick(kicks);
    return side
      ? t("clock.shootout.next", { team: squads[side].team.name })
      : t("clock.shootout.first");
  }

  return (
    <>
      <View className="flex-row items-center gap-3 px-4">
        <Text
          testID="shootout-score"
          allowFontScaling={false}
          className="font-condensed text-wordmark leading-[52px] text-ink"
        >
          {formatScore(score)}
        </Text>
        <Text
          aria-live="polite"
          // The shirts below must not move between one kick and the next.
          numberOfLines={winner || corrected ? undefined : 2}
          maxFontSizeMultiplier={1.1}
          testID="shootout-status"
          className="flex-1 text-body font-medium text-ink"
        >
          {status()}
        </Text>
      </View>
      <ScrollView contentContainerClassName="gap-2 px-4 pb-2">
        <KickBoard
          squads={squads}
          kicks={kicks}
          chosenId={corrected?.id}
          onChoose={(kick) => setChosen(kick.id === corrected?.id ? null : kick)}
        />
        <View className="flex-row flex-wrap gap-x-4 gap-y-2">
          {SIDES.map((side) => (
            <TakerPicker
              key={side}
              squads={squads}
              side={side}
              chosen={chosen}
              onPick={(taker) => setChosen({ ...taker, id: corrected?.id })}
            />
          ))}
        </View>
      </ScrollView>
      <View className="flex-row items-center gap-2 border-t border-line px-4 py-1.5">
        {corrected && (
          <IconButton
            icon="trash-outline"
            color={colors.danger}
            label={t("common.delete")}
            onPress={() => {
              deleteKick(corrected);
              setChosen(null);
            }}
            testID="kick-delete"
          />
        )}
        {winner && !chosen && !finished ? (
          <Button grow label={t("clock.finish")} onPress={finishMatch} testID="finish-match" />
        ) : (
          [false, true].map((scored) => (
            <Button
              key={String(scored)}
              grow
              tone={scored ? "primary" : "danger"}
              label={t(scored ? "clock.shootout.scored" : "clock.shootout.missed")}
              disabled={!chosen}
              onPress={() => answer(scored)}
              testID={scored ? "kick-scored" : "kick-missed"}
            />
          ))
        )}
      </View>
    </>
  );
}
