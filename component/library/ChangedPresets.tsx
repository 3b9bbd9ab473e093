import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/ui/Button";
import { ListCard } from "@/component/ui/ListCard";
import { Pill } from "@/component/ui/Pill";
import { Section } from "@/component/ui/Section";
import { changedPresets, type ChangedPreset } from "@/rules/library/changedPresets";
import { useTables } from "@/state/core/tables";
import { offerRestoringPresets } from "@/state/library/library";
import { shownNames } from "@/state/library/shownNames";

function PresetRow({ preset }: { preset: ChangedPreset }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, state, keptAs } = preset;
  return (
    <ListCard title={name} detail={t(`library.presetState.${state}`, { name: keptAs })}>
      {state === "held" ? (
        <Pill
          label={t("common.edit")}
          spoken={`${t("common.edit")}: ${name}`}
          onPress={() => navigation.navigate("ActionEditor", { actionId: id })}
          testID={`edit-preset-${name}`}
        />
      ) : (
        <Pill
          label={t("common.restore")}
          spoken={t("library.restoreNamed", { name })}
          onPress={() => void offerRestoringPresets(preset)}
          testID={`restore-preset-${name}`}
        />
      )}
    </ListCard>
  );
}

/** The presets of these collections that differ from a fresh install, to restore one or all. */
export function ChangedPresets({ among }: { among: ChangedPreset["of"][] }): ReactElement {
  const { t } = useTranslation();
  const changed = changedPresets(useTables(), shownNames).filter(({ of }) => among.includes(of));
  return (
    <View className="gap-3">
      {changed.length > 0 && (
        <Section title={t("library.changedPresets")}>
          {changed.map((preset) => (
            <PresetRow key={`${preset.of} ${preset.id}`} preset={preset} />
          ))}
        </Section>
      )}
      <Button
        compact
        tone="outline"
        label={t("library.restore")}
        onPress={() => void offerRestoringPresets()}
        testID="restore-presets"
      />
    </View>
  );
}
