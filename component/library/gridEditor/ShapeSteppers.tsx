import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { shallow } from "zustand/shallow";
import { Field, FieldError } from "@/component/form/Field";
import type { IconName } from "@/component/ui/Icon";
import { IconButton } from "@/component/ui/IconButton";
import { explain } from "@/i18n";
import type { Refusal } from "@/rules/core/refusal";
import { shapeRefusal, type Shape } from "@/rules/library/gridEdits";
import { colors } from "@/theme/tokens";

type StepperProps = { axis: keyof Shape; value: number; onChange: (value: number) => void };

function Stepper({ axis, value, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const button = (way: "fewer" | "more", icon: IconName, next: number): ReactElement => (
    <IconButton
      icon={icon}
      color={colors.blue}
      label={t(`library.grids.${axis}.${way}`)}
      repeats
      onPress={() => onChange(next)}
      testID={`${axis}-${way}`}
    />
  );
  return (
    <View className="flex-1">
      <Field label={t(`library.grids.${axis}.label`)}>
        <View className="flex-row items-center justify-between rounded-lg border border-line bg-field">
          {button("fewer", "remove", value - 1)}
          <Text aria-live="polite" className="text-card font-semibold text-ink" testID={axis}>
            {value}
          </Text>
          {button("more", "add", value + 1)}
        </View>
      </Field>
    </View>
  );
}

type Props = {
  shape: Shape;
  onChange: (shape: Shape) => void;
  /** Why a step was refused is told for as long as these stay the same. */
  scope?: readonly unknown[];
  /** At the end of the row. */
  children?: ReactNode;
};

/** The buttons stay live at a limit, so that a step past it is told why it is refused. */
export function ShapeSteppers({ shape, onChange, scope, children }: Props): ReactElement {
  const { rows, cols } = shape;
  const [last, setLast] = useState<{ refusal: Refusal | null; scope: Props["scope"] }>();
  if (last && !shallow(last.scope, scope)) setLast(undefined);
  const step = (next: Shape): void => {
    const refusal = shapeRefusal(next);
    setLast({ refusal, scope });
    if (!refusal) onChange(next);
  };
  return (
    <View className="gap-1">
      <View className="flex-row items-end gap-3">
        <Stepper axis="rows" value={rows} onChange={(next) => step({ rows: next, cols })} />
        <Stepper axis="cols" value={cols} onChange={(next) => step({ rows, cols: next })} />
        {children}
      </View>
      <FieldError error={last?.refusal ? explain(last.refusal) : undefined} />
    </View>
  );
}
