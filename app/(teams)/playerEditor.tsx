import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { SaveButton } from "@/component/form/SaveButton";
import { useSave } from "@/component/form/useSave";
import { useZodForm } from "@/component/form/useZodForm";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { PlayerDetails } from "@/component/teams/PlayerDetails";
import { Button } from "@/component/ui/Button";
import { randomId } from "@/device/ids";
import { findRow } from "@/rules/core/change";
import type { Player } from "@/rules/core/model";
import { playerForm, startingValues } from "@/rules/teams/players";
import { useTables } from "@/state/core/tables";
import { savePlayer } from "@/state/teams/teams";

type Props = StaticScreenProps<{ teamId: string; playerId?: string }>;

export function PlayerEditorScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { teamId, playerId } = route.params;
  const [id, setId] = useState(() => playerId ?? randomId());
  const [added, setAdded] = useState<Player>();
  const form = useZodForm(playerForm, startingValues(useTables.getState(), teamId, playerId));
  const { save, saveAndStay, leave } = useSave(form, (fields) =>
    savePlayer({ ...fields, id, teamId }),
  );

  const addAnother = (): void =>
    saveAndStay(() => {
      const tables = useTables.getState();
      setAdded(findRow(tables.players, id));
      setId(randomId());
      form.reset(startingValues(tables, teamId));
    });
  // After "add another", Save on the untouched form means that the last player was the last.
  const finished = added !== undefined && !form.formState.isDirty;
  const done = <SaveButton label={t("common.done")} onPress={leave} />;

  return (
    <PushedScreen
      title={t(playerId ? "teams.editPlayer" : "teams.newPlayer")}
      action={finished ? done : <SaveButton onPress={save} />}
    >
      {added && (
        <Text role="alert" className="text-body font-medium text-green">
          {t("teams.added", { number: added.number, name: added.name })}
        </Text>
      )}
      {/* Each new player gets new fields, so that the name takes the focus again. */}
      <PlayerDetails key={id} control={form.control} onNext={playerId ? undefined : addAnother} />
      {!playerId && (
        <Button
          tone="outline"
          label={t("teams.saveAndAdd")}
          onPress={addAnother}
          testID="add-another"
        />
      )}
    </PushedScreen>
  );
}
