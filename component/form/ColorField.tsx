import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { edgeOn, textOn } from "@/theme/contrast";
import { swatches } from "@/theme/tokens";
import { Field } from "./Field";

type Swatch = readonly [name: keyof typeof swatches | "current", color: string];
type Props = { label: string; value: string; onChange: (color: string) => void };

const SWATCHES = Object.entries(swatches) as [Swatch[0], string][];

/** The theme's swatches, plus the colour that the field opened with if it is not among them. */
export function ColorField({ label, value, onChange }: Props): ReactElement {
  const [offered] = useState<Swatch[]>(() =>
    SWATCHES.some(([, color]) => color === value) ? SWATCHES : [["current", value], ...SWATCHES],
  );
  return (
    <Field label={label}>
      <Swatches label={label} offered={offered} value={value} onChange={onChange} />
    </Field>
  );
}

export function Swatches(props: Props & { offered: readonly Swatch[] }): ReactElement {
  const { label, offered, value, onChange } = props;
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
      {offered.map(([name, color]) => (
        <Tappable
          key={name}
          role="radio"
          aria-checked={color === value}
          aria-label={t(`common.color.${name}`)}
          testID={`color-${name}`}
          onPress={() => onChange(color)}
          className="h-11 w-11 items-center justify-center rounded-full border active:opacity-60"
          style={{ backgroundColor: color, borderColor: edgeOn(color) }}
        >
          {color === value && <Icon name="checkmark" size={26} color={textOn(color)} />}
        </Tappable>
      ))}
    </View>
  );
}
