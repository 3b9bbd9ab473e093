import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Tappable } from "@/component/touch/Tappable";
import { Icon } from "@/component/ui/Icon";
import { edgeOn, textOn } from "@/theme/contrast";
import { swatches } from "@/theme/tokens";
import { Field } from "./Field";

type Swatch = [name: keyof typeof swatches | "current", color: string];
type Props = { label: string; value: string; onChange: (color: string) => void };

const SWATCHES = Object.entries(swatches) as Swatch[];

/** The theme's swatches, plus the colour that the field opened with if it is not among them. */
export function ColorField({ label, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [offered] = useState<Swatch[]>(() =>
    SWATCHES.some(([, color]) => color === value) ? SWATCHES : [["current", value], ...SWATCHES],
  );
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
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
    </Field>
  );
}
