import { useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Text, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { ChoiceSheet } from "@/component/ui/ChoiceSheet";
import { Pill } from "@/component/ui/Pill";
import type { Player } from "@/rules/core/model";
import type { Plan } from "@/rules/match/sheetPlan";
import { playersOf } from "@/rules/teams/players";
import type { Choice } from "@/rules/teams/sheet/form";
import { goesBy, knownAs } from "@/rules/teams/sheet/matching";
import type { Row } from "@/rules/teams/sheet/rows";
import { useTables } from "@/state/core/tables";
import { SheetRow } from "./SheetRow";

/** More than any squad has. Text that is no team sheet may run to hundreds of lines. */
const MOST_LEFT_OUT = 40;

/** A screenful. These are drawn with the summary, and the rest after it has been painted. */
const FIRST_ROWS = 10;

/** The likeliest first: those who go by the line's name, then the wearer of its number. */
function candidates(squad: readonly Player[], { words, number }: Row): Player[] {
  const odds = (player: Player): number =>
    2 * Number(goesBy(knownAs(player), words)) + Number(player.number === number);
  return [...squad].sort((a, b) => odds(b) - odds(a));
}

type Props = { plan: Plan; teamId: string; color: string; onChoose: (choice: Choice) => void };

/** Each line as it was read, in the sheet's order. */
export function SheetRows({ plan, teamId, color, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const squad = useTables(useShallow((tables) => playersOf(tables, teamId)));
  const [askedKey, setAskedKey] = useState<string>();
  const asked = plan.rows.find(({ line }) => line.key === askedKey);
  const doubtful = plan.rows.filter(({ doubt, ticked }) => doubt && !ticked);
  const unshown = new Set(doubtful.slice(MOST_LEFT_OUT));
  const drawn = Math.max(FIRST_ROWS, useDeferredValue(plan.rows.length));
  const unplaced = [...plan.players.keys()].some(({ was, line }) => !was && !line.post?.position);

  function ask({ line }: Row): void {
    Keyboard.dismiss();
    setAskedKey(line.key);
  }

  function answer({ line }: Row, playerId: string | null): void {
    onChoose({ key: line.key, ticked: true, playerId });
    setAskedKey(undefined);
  }

  return (
    <View className="gap-1">
      {plan.rows
        .filter((row) => !unshown.has(row))
        .slice(0, drawn)
        .map((row) => (
          <SheetRow
            key={row.line.key}
            row={row}
            plan={plan}
            squad={squad}
            color={color}
            onTick={(ticked) => onChoose({ key: row.line.key, ticked })}
            onAsk={() => ask(row)}
          />
        ))}
      {unshown.size > 0 && (
        <Text className="text-caption text-muted">
          {t("teams.sheet.unshown", { count: unshown.size })}
        </Text>
      )}
      {unplaced && <Text className="text-caption text-muted">{t("teams.sheet.noPositions")}</Text>}
      {asked && (
        <ChoiceSheet
          title={t("teams.sheet.who", { name: asked.line.name || asked.line.text })}
          onClose={() => setAskedKey(undefined)}
        >
          <Text className="text-caption text-muted">{t("teams.sheet.whoHint")}</Text>
          <View className="flex-row flex-wrap gap-2">
            <Pill
              icon="person-add-outline"
              label={t("teams.newPlayer")}
              selected={asked.ticked && !asked.was}
              onPress={() => answer(asked, null)}
              testID="sheet-is-new"
            />
            {candidates(squad, asked).map(({ id, number, name }) => (
              <Pill
                key={id}
                label={`${number} ${name}`}
                selected={asked.was?.id === id}
                onPress={() => answer(asked, id)}
                testID={`sheet-is-${number}`}
              />
            ))}
          </View>
        </ChoiceSheet>
      )}
    </View>
  );
}
