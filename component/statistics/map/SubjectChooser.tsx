import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { outcomeName, variantName } from "@/component/log/selectionWords";
import { selectionKey } from "@/component/statistics/picking";
import { Pill } from "@/component/ui/Pill";
import { nameOf } from "@/i18n/names";
import type { ActionType, Tables } from "@/rules/core/model";
import { OUTCOMES } from "@/rules/core/rows/library";
import type { Figure, Subject } from "@/rules/log/subject";
import { mappable } from "@/rules/statistics/mapSubjects";
import { playerTally, selectStatistics } from "@/rules/statistics/statistics";
import type { Question } from "@/rules/statistics/support";
import { countedActions, countOf, variantsOf, variantSubject } from "@/rules/statistics/tally";
import { showSubject } from "@/state/statistics/statistics";
import { colors } from "@/theme/tokens";

type Props = {
  tables: Tables;
  /** The team or player on the map, and the span. */
  whose: Question;
  chosen: Partial<Subject> | "moves";
};
/** `count` is left out for what was not tagged. */
type Choice = { id: string; name: string; subject: Partial<Subject> | "moves"; count?: number };

const LINES: readonly Figure[][] = [["passes"], ["losses", "ballsWon"], ["duels"], ["events"]];
const WITH_OUTCOMES: readonly Figure[] = ["shots", "passes", "duels"];
const SHOTS = { figure: "shots" } as const;

const keyOf = (subject: Choice["subject"]): string =>
  subject === "moves" ? subject : selectionKey(subject);

const isPart = (subject: Choice["subject"]): boolean =>
  subject !== "moves" && Boolean(subject.outcome ?? subject.adjective);

/** A line for each figure with its outcomes and, when asked for, each action with its adjectives. */
export function SubjectChooser({ tables, whose, chosen }: Props): ReactElement {
  const { t } = useTranslation();
  const [byAction, setByAction] = useState(chosen !== "moves" && Boolean(chosen.actionId));
  const statistics = selectStatistics(tables, whose.span ?? null);
  const ofTeam = whose.side ? statistics[whose.side].team : statistics.all;
  const tally = whose.playerId ? playerTally(statistics, whose.playerId) : ofTeam;
  const countFor = (subject: Partial<Subject>): number | undefined =>
    mappable(tables, { ...whose, ...subject })?.count;

  function figureChoices(figure: Figure): Choice[] {
    const count = countFor({ figure });
    const outcomes = (count && WITH_OUTCOMES.includes(figure) ? OUTCOMES : []).map((outcome) => ({
      id: `subject-${figure}:${outcome}`,
      name: outcomeName(t, outcome, figure),
      subject: { figure, outcome },
      count: countFor({ figure, outcome }),
    }));
    const whole = { id: `map-${figure}`, name: t(`statistics.figure.${figure}`), count };
    return [{ ...whole, subject: { figure } }, ...outcomes.filter((each) => each.count)];
  }

  function actionChoices(action: ActionType): Choice[] {
    const name = nameOf.action(t, action);
    const variants = variantsOf(tally, action).map((variant) => ({
      id: `subject-${name}:${variantName(t, variant)}`,
      name: variantName(t, variant),
      subject: variantSubject(action, variant),
    }));
    return [{ id: `subject-${name}`, name, subject: { actionId: action.id } }, ...variants].map(
      (choice) => ({ ...choice, count: countOf(tally, choice.subject).count }),
    );
  }

  const line = (choices: Choice[]): ReactElement => (
    <View key={choices[0]?.id} className="flex-row flex-wrap gap-1.5">
      {choices.map(({ id, name, subject, count }) => (
        <Pill
          key={id}
          label={`${name} ${count ?? `· ${t("statistics.notTagged")}`}`}
          color={count === undefined || isPart(subject) ? colors.muted : colors.blue}
          selected={keyOf(subject) === keyOf(chosen)}
          onPress={() => (subject === "moves" ? showSubject(SHOTS, true) : showSubject(subject))}
          testID={id}
        />
      ))}
    </View>
  );

  const name = t("statistics.pitchView.moves");
  const moves: Choice = { id: "map-moves", name, subject: "moves", count: countFor(SHOTS) };
  return (
    <View className="gap-2" testID="subject-list">
      {line([moves, ...figureChoices("shots")])}
      {LINES.map((figures) => line(figures.flatMap(figureChoices)))}
      {byAction ? (
        countedActions(tally, tables.categories).map(actionChoices).map(line)
      ) : (
        <Pill
          icon="chevron-down"
          label={t("statistics.pitchView.byAction")}
          onPress={() => setByAction(true)}
          testID="map-action"
        />
      )}
    </View>
  );
}
