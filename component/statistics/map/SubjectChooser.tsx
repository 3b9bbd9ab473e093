import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { outcomeName, variantName } from "@/component/log/selectionWords";
import { selectionKey } from "@/component/statistics/picking";
import { List } from "@/component/ui/List";
import { Pill } from "@/component/ui/Pill";
import { nameOf } from "@/i18n/names";
import type { ActionType, Tables } from "@/rules/core/model";
import { OUTCOMES } from "@/rules/core/rows/library";
import type { Figure, Subject } from "@/rules/log/subject";
import {
  countedActions,
  countOf,
  variantsOf,
  variantSubject,
  type Tally,
} from "@/rules/statistics/tally";
import { colors, GUTTER } from "@/theme/tokens";

type Props = {
  tables: Tables;
  /** The events of the team or player on the map. */
  tally: Tally;
  chosen: Partial<Subject>;
  onChoose: (subject: Partial<Subject>) => void;
};
type Choice = { id: string; name: string; subject: Partial<Subject> };

const FIGURES: readonly Figure[] = ["events", "passes", "shots", "duels"];

/** A line for each figure and each action, with its outcomes or adjectives beside it. */
export function SubjectChooser({ tables, tally, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const lines = [
    ...FIGURES.filter((figure) => figure === "events" || countOf(tally, { figure }).count > 0),
    ...countedActions(tally, tables.categories),
  ];

  function choicesOf(line: Figure | ActionType): Choice[] {
    if (typeof line === "string") {
      const outcomes = OUTCOMES.map((outcome) => ({
        id: `${line}:${outcome}`,
        name: outcomeName(t, outcome, line),
        subject: { figure: line, outcome },
      })).filter(({ subject }) => countOf(tally, subject).count > 0);
      const name = t(`statistics.figure.${line}`);
      return [{ id: line, name, subject: { figure: line } }, ...outcomes];
    }
    const name = nameOf.action(t, line);
    const variants = variantsOf(tally, line).map((variant) => ({
      id: `${name}:${variantName(t, variant)}`,
      name: variantName(t, variant),
      subject: variantSubject(line, variant),
    }));
    return [{ id: name, name, subject: { actionId: line.id } }, ...variants];
  }

  return (
    <List
      data={lines}
      keyExtractor={(line) => (typeof line === "string" ? line : `action ${line.id}`)}
      renderItem={({ item }) => (
        <View style={styles.line}>
          {choicesOf(item).map(({ id, name, subject }, at) => (
            <Pill
              key={at}
              label={`${name} ${countOf(tally, subject).count}`}
              color={at === 0 ? colors.blue : colors.muted}
              selected={selectionKey(subject) === selectionKey(chosen)}
              onPress={() => onChoose(subject)}
              testID={`subject-${id}`}
            />
          ))}
        </View>
      )}
      testID="subject-list"
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 6,
    marginHorizontal: GUTTER,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
