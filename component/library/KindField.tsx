import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { ChoiceField, type Choice } from "@/component/form/ChoiceField";
import type { ActionKind } from "@/rules/core/model";
import { ACTION_KINDS } from "@/rules/core/rows/library";
import { isPass, isShot } from "@/rules/library/kinds";

type Kind = ActionKind | null;

function familyOf(kind: Kind): Kind {
  if (isShot(kind)) return "shot";
  return isPass(kind) ? "pass" : kind;
}

const FAMILIES = [null, ...ACTION_KINDS].filter((kind) => familyOf(kind) === kind);

/** An action's kind. The narrower kinds of a shot or a pass show only once that is chosen. */
export function KindField(props: { value: Kind; onChange: (kind: Kind) => void }): ReactElement {
  const { value, onChange } = props;
  const { t } = useTranslation();
  const family = familyOf(value);
  const narrower = ACTION_KINDS.filter((kind) => kind !== family && familyOf(kind) === family);
  const choice = (kind: Kind): Choice<Kind> => ({
    value: kind,
    label: t(`library.kind.${kind ?? "none"}`),
    testID: `is-${kind ?? "none"}`,
  });
  return (
    <View className="gap-3">
      <ChoiceField
        label={t("library.kind.label")}
        choices={FAMILIES.map(choice)}
        value={family}
        onChange={(picked) => picked !== family && onChange(picked)}
      />
      {(family === "shot" || family === "pass") && (
        <ChoiceField
          label={t("library.narrower.label")}
          choices={[
            { value: family, label: t(`library.narrower.${family}`), testID: "is-plain" },
            ...narrower.map(choice),
          ]}
          value={value}
          onChange={onChange}
        />
      )}
      <Text className="text-caption text-muted">{t(`library.kindHint.${value ?? "none"}`)}</Text>
    </View>
  );
}
