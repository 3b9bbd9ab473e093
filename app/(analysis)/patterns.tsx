import { useNavigation } from "@react-navigation/native";
import { lightFormat } from "date-fns/lightFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { PatternCard } from "@/component/patterns/PatternCard";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";
import { IconButton } from "@/component/ui/IconButton";
import { ItemButton } from "@/component/ui/ItemButton";
import { List } from "@/component/ui/List";
import { SwipeToDelete } from "@/component/ui/SwipeToDelete";
import { formatDay } from "@/i18n/dates";
import type { Pattern, Row } from "@/rules/core/model";
import { tidy } from "@/rules/core/text";
import { hasChanges, selectNewDraft, selectPatterns } from "@/rules/patterns/patterns";
import { useTables } from "@/state/core/tables";
import {
  deletePattern,
  discardChanges,
  duplicatePattern,
  newPatternId,
} from "@/state/patterns/patterns";
import { colors } from "@/theme/tokens";

function SavedPattern({ pattern }: { pattern: Pattern }): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { id: patternId, title, updatedAt } = pattern;
  const unsaved = useTables((tables) => hasChanges(tables, patternId));
  const day = formatDay(lightFormat(updatedAt, "yyyy-MM-dd"), i18n.language);
  const rename = (): void => navigation.navigate("PatternTitle", { patternId });
  const copy = (): void => duplicatePattern(pattern);
  const remove = (): void => deletePattern(pattern);
  return (
    <SwipeToDelete id={patternId} onDelete={remove}>
      <PatternCard
        title={title}
        detail={unsaved ? t("patterns.unsavedChanges") : day}
        drawing={pattern}
        onPress={() => navigation.navigate("PatternBoard", { patternId })}
        testID="pattern-row"
      >
        <ItemButton does="rename" name={title} onPress={rename} testID="rename-pattern" />
        <ItemButton does="duplicate" name={title} onPress={copy} testID="duplicate-pattern" />
        <ItemButton does="delete" name={title} onPress={remove} testID="delete-pattern" />
      </PatternCard>
    </SwipeToDelete>
  );
}

function UnsavedPattern({ draft }: { draft: Row<"patternDrafts"> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PatternCard
      title={tidy(draft.title) || t("patterns.untitled")}
      detail={t("patterns.notSaved")}
      drawing={draft}
      onPress={() => navigation.navigate("PatternBoard", { patternId: draft.id })}
      testID="pattern-draft"
    >
      <IconButton
        icon="trash-outline"
        color={colors.danger}
        label={t("patterns.discardChanges")}
        onPress={() => discardChanges(draft.id)}
        testID="discard-draft"
      />
    </PatternCard>
  );
}

export function PatternsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patterns = useTables(selectPatterns);
  const draft = useTables((tables) => {
    const unsaved = selectNewDraft(tables);
    return unsaved && hasChanges(tables, unsaved.id) ? unsaved : undefined;
  });
  const draw = (): void => navigation.navigate("PatternBoard", { patternId: newPatternId() });
  const label = draft ? t("patterns.resume") : t("patterns.add");
  return (
    <PushedScreen
      title={t("patterns.heading")}
      scrolls={false}
      action={<Button compact label={label} onPress={draw} testID="new-pattern" />}
    >
      {patterns.length === 0 && !draft ? (
        <EmptyState
          icon="easel-outline"
          title={t("patterns.emptyTitle")}
          hint={t("patterns.emptyHint")}
        >
          <Button label={t("patterns.drawFirst")} onPress={draw} />
        </EmptyState>
      ) : (
        <List<Pattern | Row<"patternDrafts">>
          data={draft ? [draft, ...patterns] : patterns}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View className="px-4 py-1.5">
              {"updatedAt" in item ? (
                <SavedPattern pattern={item} />
              ) : (
                <UnsavedPattern draft={item} />
              )}
            </View>
          )}
        />
      )}
    </PushedScreen>
  );
}
