import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useRef, useState, type ComponentRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { EntryFields } from "@/component/entryForm/EntryFields";
import { useEntryForm } from "@/component/entryForm/useEntryForm";
import { FieldError } from "@/component/form/Field";
import { useLeaveGuard } from "@/component/form/useLeaveGuard";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";
import { Pill } from "@/component/ui/Pill";
import { explain } from "@/i18n";
import type { Entry, Match } from "@/rules/core/model";
import { selectMatch } from "@/rules/match/match";
import { selectSquads, type Squads } from "@/rules/match/squads";
import { saveCorrection, startCorrection, type Correction } from "@/state/corrections";
import { deleteEntry } from "@/state/entries";
import { useTables } from "@/state/tables";
import { colors } from "@/theme/tokens";

type EditorProps = Correction & { match: Match; squads: Squads };

function Editor({ origin, entry, standsForRed, match, squads }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useEntryForm(origin, entry, squads);
  const { isDirty, isSubmitting, errors } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const body = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const showErrors = (): void => body.current?.scrollTo({ y: 0 });

  async function save(corrected: Entry): Promise<void> {
    const refusal = entry && !isDirty ? null : await saveCorrection(corrected, entry);
    if (!refusal) return leave();
    form.setError("root", { message: explain(refusal) });
    showErrors();
  }

  return (
    <PushedScreen
      title={t(entry ? `log.kind.${form.draft.kind}` : "log.addTitle")}
      scrolls={false}
      action={
        <Button
          compact
          label={t("common.save")}
          disabled={isSubmitting}
          onPress={() => form.handleSubmit(save, showErrors)()}
          testID="confirm"
        />
      }
    >
      <KeyboardAwareScrollView ref={body} bottomOffset={48} keyboardShouldPersistTaps="handled">
        <View className="gap-4 px-4 pb-8 pt-2">
          {errors.root && (
            <View className="rounded-lg bg-blush p-3">
              <FieldError error={errors.root.message} />
            </View>
          )}
          {standsForRed && <Text className="text-body text-muted">{t("log.secondYellow")}</Text>}
          <EntryFields form={form} match={match} isNew={!entry} />
          {entry && (
            <Pill
              icon="trash-outline"
              color={colors.danger}
              label={t("common.delete")}
              onPress={() => deleteEntry(entry) && leave()}
              className="mt-4 self-start"
              testID="entry-delete"
            />
          )}
        </View>
      </KeyboardAwareScrollView>
    </PushedScreen>
  );
}

function Gone(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PushedScreen title={t("common.tab.log")}>
      <EmptyState icon="list-outline" title={t("log.gone")} hint={t("log.goneHint")}>
        <Button label={t("common.back")} onPress={() => navigation.goBack()} />
      </EmptyState>
    </PushedScreen>
  );
}

/** Edits the entry with this id, of any kind; with no id, adds one that was missed. */
export function EntryEditorScreen({
  route,
}: StaticScreenProps<{ entryId?: number }>): ReactElement {
  const [correction] = useState(() => startCorrection(route.params.entryId));
  const match = useTables(selectMatch);
  const squads = useTables(selectSquads);
  if (!correction || !match || !squads) return <Gone />;
  return <Editor {...correction} match={match} squads={squads} />;
}
