import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SaveButton } from "@/component/form/SaveButton";
import { useSave } from "@/component/form/useSave";
import { useZodForm } from "@/component/form/useZodForm";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { FixedTeams } from "@/component/match/setup/FixedTeams";
import { FixtureDetails } from "@/component/match/setup/FixtureDetails";
import { TeamField } from "@/component/match/setup/TeamField";
import { SIDES, type Side } from "@/rules/core/model";
import { fixtureForm, typedFixture } from "@/rules/match/fixture";
import { initialFixture, saveMatchDetails, saveNewMatch } from "@/state/match/matchSetup";

/** `editing` changes the current match. `picked` is how the team picker answers. */
type Props = StaticScreenProps<{ editing?: boolean; picked?: { side: Side; teamId: string } }>;

export function MatchSetupScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { editing = false, picked } = route.params;
  const form = useZodForm(fixtureForm, typedFixture(initialFixture(editing)));
  const { control, getValues, setValue, trigger } = form;
  const { save } = useSave(form, editing ? saveMatchDetails : saveNewMatch, {
    next: editing ? undefined : () => navigation.dispatch(StackActions.replace("Lineup")),
  });

  useEffect(() => {
    if (!picked) return;
    setValue(`${picked.side}TeamId`, picked.teamId, { shouldDirty: true });
    // Either choice can cause or clear "the same team twice".
    const fields = SIDES.map((side) => `${side}TeamId` as const);
    void trigger(fields.filter((field) => getValues(field) !== ""));
  }, [picked, getValues, setValue, trigger]);

  return (
    <PushedScreen
      title={t(editing ? "match.editTitle" : "match.title")}
      action={<SaveButton label={editing ? undefined : t("match.toLineup")} onPress={save} />}
    >
      {editing ? (
        <FixedTeams />
      ) : (
        SIDES.map((side) => <TeamField key={side} control={control} side={side} />)
      )}
      <FixtureDetails control={control} />
    </PushedScreen>
  );
}
