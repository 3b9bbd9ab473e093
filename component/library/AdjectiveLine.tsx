import type { ReactElement } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ItemButton } from "@/component/ui/ItemButton";
import { OUTCOME_LOOK } from "@/component/ui/OutcomeMark";
import { Pill } from "@/component/ui/Pill";
import { nameOf, outcomeName } from "@/i18n/names";
import type { Adjective } from "@/rules/core/model";
import type { Shift } from "@/rules/core/ordering";
import { OUTCOMES } from "@/rules/core/rows/library";
import { sameName } from "@/rules/core/text";
import type { ActionDraft } from "@/rules/library/libraryEdits";
import { NameField } from "./NameField";
import { OrderButtons } from "./OrderButtons";

const GOALS = ["for", "against"] as const;

type Props = {
  control: Control<ActionDraft>;
  at: number;
  count: number;
  autoFocus: boolean;
  /** The removed adjectives that this line brings back if it takes one's name. */
  dormant: readonly Adjective[];
  onShift: (shift: Shift) => void;
  onRemove: () => void;
};

/** One adjective of the action's form, with its marks. A second tap takes a mark off. */
export function AdjectiveLine(props: Props): ReactElement {
  const { control, autoFocus, dormant, onRemove, ...order } = props;
  const { t } = useTranslation();
  const { at } = order;
  const label = t("library.adjectiveNumber", { number: at + 1 });
  const name = useWatch({ control, name: `adjectives.${at}.name` }) || label;
  const kind = useWatch({ control, name: "kind" });
  const outcome = useController({ control, name: `adjectives.${at}.outcome` }).field;
  const goal = useController({ control, name: `adjectives.${at}.goal` }).field;
  const earlier = dormant.find((each) => sameName(nameOf.adjective(t, each), name));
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
      <View className="flex-row flex-wrap gap-2">
        {OUTCOMES.map((mark) => (
          <Pill
            key={mark}
            icon={OUTCOME_LOOK[mark].icon}
            color={OUTCOME_LOOK[mark].onLight}
            label={outcomeName(t, kind, mark)}
            spoken={`${name}: ${outcomeName(t, kind, mark)}`}
            selected={outcome.value === mark}
            onPress={() => outcome.onChange(outcome.value === mark ? null : mark)}
            grow
            testID={`adjective-${mark}-${at + 1}`}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap items-center justify-end">
        <View className="grow flex-row gap-2">
          {GOALS.map((mark) => (
            <Pill
              key={mark}
              label={t(`library.goal.${mark}`)}
              spoken={`${name}: ${t(`library.goal.${mark}`)}`}
              selected={goal.value === mark}
              onPress={() => goal.onChange(goal.value === mark ? null : mark)}
              testID={`adjective-goal-${mark}-${at + 1}`}
            />
          ))}
        </View>
        <OrderButtons name={name} {...order} />
        <ItemButton
          does="remove"
          name={name}
          onPress={onRemove}
          testID={`remove-adjective-${at + 1}`}
        />
      </View>
      {earlier && (earlier.outcome !== outcome.value || earlier.goal !== goal.value) && (
        <Pill
          icon="arrow-undo"
          label={t("library.earlierMarks")}
          onPress={() => {
            outcome.onChange(earlier.outcome);
            goal.onChange(earlier.goal);
          }}
          testID={`earlier-marks-${at + 1}`}
        />
      )}
    </View>
  );
}
