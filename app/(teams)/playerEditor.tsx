import { zodResolver } from "@hookform/resolvers/zod";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { useLeaveGuard } from "@/component/form/useLeaveGuard";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { PlayerDetails } from "@/component/teams/PlayerDetails";
import { Button } from "@/component/ui/Button";
import { randomId } from "@/device/ids";
import { explain } from "@/i18n";
import { playerForm, startingValues, type PlayerFields } from "@/rules/teams/players";
import { useTables } from "@/state/tables";
import { savePlayer } from "@/state/teams";

type Props = StaticScreenProps<{ teamId: string; playerId?: string }>;

export function PlayerEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { teamId, playerId } = route.params;
  const [id, setId] = useState(() => playerId ?? randomId());
  const [added, setAdded] = useState<PlayerFields | null>(null);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(playerForm),
    defaultValues: startingValues(useTables.getState(), teamId, playerId),
  });
  const leave = useLeaveGuard(formState.isDirty);

  const afterSaving = (next: (fields: PlayerFields) => void): (() => void) =>
    handleSubmit(async (fields) => {
      const refusal = await savePlayer({ ...fields, id, teamId });
      if (!refusal) next(fields);
      else if (refusal.key === "teams.error.shirtTaken") {
        setError("number", { message: explain(refusal) });
      }
    });
  const startNext = (fields: PlayerFields): void => {
    setAdded(fields);
    setId(randomId());
    reset(startingValues(useTables.getState(), teamId));
  };
  // After "add another", Save on the untouched form means that the last player was the last.
  const finished = added !== null && !formState.isDirty;

  return (
    <PushedScreen
      title={t(playerId ? "teams.editPlayer" : "teams.newPlayer")}
      action={
        <Button
          compact
          label={t(finished ? "teams.done" : "common.save")}
          onPress={finished ? () => leave() : afterSaving(() => leave())}
          testID="confirm"
        />
      }
    >
      <PlayerDetails control={control} />
      {!playerId && (
        <View className="gap-2">
          <Button
            tone="outline"
            label={t("teams.saveAndAdd")}
            onPress={afterSaving(startNext)}
            testID="add-another"
          />
          {added && (
            <Text role="alert" className="text-center text-body font-medium text-green">
              {t("teams.added", { number: added.number, name: added.name })}
            </Text>
          )}
        </View>
      )}
    </PushedScreen>
  );
}
