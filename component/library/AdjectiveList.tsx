import { useState, type ReactElement } from "react";
import { useController, useFieldArray, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Button } from "@/component/ui/Button";
import { IconButton } from "@/component/ui/IconButton";
import { Pill } from "@/component/ui/Pill";
import { Section } from "@/component/ui/Section";
import { randomId } from "@/device/ids";
import { nameOf } from "@/i18n/names";
import type { Adjective } from "@/rules/core/model";
import type { Shift } from "@/rules/core/ordering";
import type { ActionDraft } from "@/rules/library/libraryEdits";
import { colors } from "@/theme/tokens";
import { NameField } from "./NameField";
import { OrderButtons } from "./OrderButtons";

const GOALS = ["for", "against"] as const;

type LineProps = {
  control: Control<ActionDraft>;
  at: number;
  count: number;
  autoFocus: boolean;
  onShift: (shift: Shift) => void;
  onRemove: () => void;
};

function Line({ control, autoFocus, onRemove, ...order }: LineProps): ReactElement {
  const { t } = useTranslation();
  const { at } = order;
  const label = t("library.adjectiveNumber", { number: at + 1 });
  const name = useWatch({ control, name: `adjectives.${at}.name` }) || label;
  const goal = useController({ control, name: `adjectives.${at}.goal` }).field;
  return (
    <View className="gap-2 rounded-lg border border-edge p-2">
      <NameField
        control={control}
        name={`adjectives.${at}.name`}
        label={label}
        autoCapitalize="none"
        autoFocus={autoFocus}
        testID={`adjective-name-${at + 1}`}
      />
      <View className="flex-row flex-wrap items-center justify-end">
        <View className="grow flex-row gap-2">
          {GOALS.map((kind) => (
            <Pill
              key={kind}
              label={t(`library.goal.${kind}`)}
              spoken={`${name}: ${t(`library.goal.${kind}`)}`}
              color={colors.green}
              selected={goal.value === kind}
              onPress={() => goal.onChange(goal.value === kind ? null : kind)}
              testID={`adjective-goal-${kind}-${at + 1}`}
            />
          ))}
        </View>
        <OrderButtons name={name} {...order} />
        <IconButton
          icon="trash-outline"
          color={colors.danger}
          label={t("library.removeNamed", { name })}
          onPress={onRemove}
          testID={`remove-adjective-${at + 1}`}
        />
      </View>
    </View>
  );
}

/** `saved` is the action's stored adjectives, whose hidden ones can be brought back. */
type Props = { control: Control<ActionDraft>; saved: readonly Adjective[] };

export function AdjectiveList({ control, saved }: Props): ReactElement {
  const { t } = useTranslation();
  const { fields, append, swap, remove } = useFieldArray({ control, name: "adjectives" });
  const [newest, setNewest] = useState<string | null>(null);
  const hidden = saved.filter(
    (adjective) => adjective.hidden && !fields.some(({ key }) => key === adjective.key),
  );

  const add = (): void => {
    const key = randomId();
    setNewest(key);
    append({ key, name: "", goal: null });
  };
  return (
    <Section title={t("library.adjectives")}>
      <Text className="text-caption text-muted">{t("library.adjectivesHint")}</Text>
      {fields.map(({ id, key }, at) => (
        <Line
          key={id}
          control={control}
          at={at}
          count={fields.length}
          autoFocus={key === newest}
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
      {hidden.length > 0 && (
        <Text className="text-caption text-muted">{t("library.hiddenAdjectives")}</Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {hidden.map((adjective) => {
          const name = nameOf.adjective(t, adjective);
          return (
            <Pill
              key={adjective.key}
              icon="eye-off"
              label={name}
              spoken={t("library.showNamed", { name })}
              onPress={() => append({ key: adjective.key, name, goal: adjective.goal })}
              testID={`show-adjective-${name}`}
            />
          );
        })}
      </View>
    </Section>
  );
}
