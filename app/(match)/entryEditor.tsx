import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { FieldError } from "@/component/form/Field";
import { SaveButton } from "@/component/form/SaveButton";
import { useSave } from "@/component/form/useSave";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { EntryFields } from "@/component/log/editor/EntryFields";
import { useEntryForm } from "@/component/log/editor/useEntryForm";
import { Button } from "@/component/ui/Button";
import { EmptyState } from "@/component/ui/EmptyState";
import { STILL_IF_IT_FITS } from "@/component/ui/ScrollView";
import { findRow } from "@/rules/core/change";
import { selectMatch } from "@/rules/core/currentMatch";
import { findEntry } from "@/rules/core/entries";
import type { Match } from "@/rules/core/model";
import { FieldRefusal, Refusal } from "@/rules/core/refusal";
import type { Edit } from "@/rules/log/draftSchema";
import type { Listed } from "@/rules/log/listed";
import { selectSquads, type Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import {
  deleteListed,
  saveCorrection,
  startCorrection,
  type Correction,
  type ToCorrect,
} from "@/state/log/corrections";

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

type EditorProps = { correction: Correction; match: Match; squads: Squads };

function Editor({ correction, match, squads }: EditorProps): ReactElement {
  const { half, standsForRed } = correction;
  const { t } = useTranslation();
  const form = useEntryForm(correction, match, squads);
  const { stored } = form;
  const { isDirty, errors } = form.formState;
  const body = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const [deleting, setDeleting] = useState(false);
  const listed = stored ?? half;
  const gone = useTables((tables) => stored !== undefined && !findEntry(tables, stored.id));
  const deleted = useTables(
    (tables) => deleting && (half ? !findRow(tables.halfEntries, half.id) : gone),
  );
  const { save, leave } = useSave(form, store, {
    onInvalid: showError,
    keepsDraft: gone,
  });

  function showError(): void {
    if (form.getFieldState("returnTime").invalid) body.current?.scrollToEnd();
    else body.current?.scrollTo({ y: 0 });
  }

  // A refusal names other entries and is long to read, so it stays above the form.
  async function store(edit: Edit): Promise<Refusal | "declined" | null> {
    const outcome = stored && !isDirty ? null : await saveCorrection(edit, correction);
    return outcome instanceof Refusal
      ? new FieldRefusal("root", outcome.key, outcome.values)
      : outcome;
  }

  // Deleting may ask a question first, so the editor leaves only once the entry has gone.
  const leaveNow = useEffectEvent(leave);
  useEffect(() => void (deleted && leaveNow()), [deleted]);

  function remove(row: Listed): void {
    setDeleting(true);
    deleteListed(row);
  }

  if (gone && !deleted) return <Gone />;
  return (
    <PushedScreen
      title={t(listed ? `log.kind.${listed.kind}` : "log.addTitle")}
      scrolls={false}
      action={<SaveButton onPress={save} />}
    >
      <KeyboardAwareScrollView
        {...STILL_IF_IT_FITS}
        ref={body}
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-4 px-4 pb-8 pt-2">
          {errors.root && (
            <View className="rounded-lg bg-blush p-3">
              <FieldError error={errors.root.message} />
            </View>
          )}
          {standsForRed && <Text className="text-body text-muted">{t("log.secondYellow")}</Text>}
          <EntryFields form={form} choosesKind={!listed} />
          {listed && (
            <Button
              compact
              tone="danger"
              label={t("common.delete")}
              onPress={() => remove(listed)}
              testID="entry-delete"
            />
          )}
        </View>
      </KeyboardAwareScrollView>
    </PushedScreen>
  );
}

/** Edits an entry of any kind, finishes a half entry, or adds one that was missed. */
export function EntryEditorScreen({ route }: StaticScreenProps<ToCorrect>): ReactElement {
  const [correction] = useState(() => startCorrection(route.params));
  const match = useTables(selectMatch);
  const squads = useTables(selectSquads);
  if (!correction || !match || !squads) return <Gone />;
  return <Editor correction={correction} match={match} squads={squads} />;
}
