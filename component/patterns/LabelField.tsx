import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TextField } from "@/component/form/TextField";
import { Button } from "@/component/ui/Button";
import { LABEL_LENGTH } from "@/rules/patterns/drawing";
import { selectSketch } from "@/rules/patterns/patterns";
import { useTables } from "@/state/core/tables";
import { closeLabel, editPlayer, useBoard } from "@/state/patterns/board";

type Props = { id: string; otherwise: ReactNode };

/**
 * The label of the chosen player, which saves as it is typed. It takes the place of another field,
 * above the keyboard, so that the board does not move.
 */
export function LabelField({ id, otherwise }: Props): ReactElement {
  const { t } = useTranslation();
  const index = useBoard(({ labelling }) => labelling?.index);
  const player = useTables((tables) => selectSketch(tables, id).tokens[index ?? -1]);
  if (!player) return <>{otherwise}</>;
  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">
        <TextField
          key={index}
          label={t("patterns.label", { limit: LABEL_LENGTH })}
          defaultValue={player.label}
          onChangeText={(label) => editPlayer(id, { label: label.trim() })}
          onSubmitEditing={closeLabel}
          maxLength={LABEL_LENGTH}
          autoFocus
          selectTextOnFocus
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          testID="token-label"
        />
      </View>
      <Button label={t("common.done")} onPress={closeLabel} compact testID="label-done" />
    </View>
  );
}
