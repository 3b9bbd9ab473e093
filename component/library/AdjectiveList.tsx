import { useState, type ReactElement } from "react";
import { useFieldArray, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Button } from "@/component/ui/Button";
import { Pill } from "@/component/ui/Pill";
import { Section } from "@/component/ui/Section";
import { randomId } from "@/device/ids";
import { nameOf } from "@/i18n/names";
import type { ActionType } from "@/rules/core/model";
import { dormantAdjectives } from "@/rules/library/adjectiveEdits";
import type { ActionDraft } from "@/rules/library/libraryEdits";
import { AdjectiveLine } from "./AdjectiveLine";
import { FlickPreview } from "./FlickPreview";

/** `saved` is the action as it is stored, whose removed adjectives can be brought back. */
type Props = { control: Control<ActionDraft>; saved: ActionType | undefined };

export function AdjectiveList({ control, saved }: Props): ReactElement {
  const { t } = useTranslation();
  const { fields, append, swap, remove } = useFieldArray({ control, name: "adjectives" });
  const [newest, setNewest] = useState<string | null>(null);
  const dormant = saved ? dormantAdjectives(saved, fields) : [];

  const add = (): void => {
    const key = randomId();
    setNewest(key);
    append({ key, name: "", outcome: null, goal: null });
  };
  return (
    <Section title={t("library.adjectives")}>
      <Text className="text-caption text-muted">{t("library.adjectivesHint")}</Text>
      {fields.length > 0 && <FlickPreview control={control} />}
      {fields.map(({ id, key }, at) => (
        <AdjectiveLine
          key={id}
          control={control}
          at={at}
          count={fields.length}
          autoFocus={key === newest}
          dormant={dormant}
          onShift={(shift) => swap(at, at + shift)}
          onRemove={() => remove(at)}
        />
      ))}
      <Button
        compact
        tone="outline"
        label={t("library.addAdjective")}
        onPress={add}
        testID="add-adjective"
      />
      {dormant.length > 0 && (
        <>
          <Text className="text-caption text-muted">{t("library.hiddenAdjectives")}</Text>
          <View className="flex-row flex-wrap gap-2">
            {dormant.map((adjective) => {
              const { key, outcome, goal } = adjective;
              const name = nameOf.adjective(t, adjective);
              return (
                <Pill
                  key={key}
                  icon="arrow-undo"
                  label={name}
                  spoken={t("library.restoreNamed", { name })}
                  onPress={() => append({ key, name, outcome, goal }, { shouldFocus: false })}
                  testID={`show-adjective-${name}`}
                />
              );
            })}
          </View>
        </>
      )}
    </Section>
  );
}
