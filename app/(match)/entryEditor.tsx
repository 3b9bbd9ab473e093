import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useRef, useState, type ComponentRef, type ReactElement } from "react";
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
import { selectMatch } from "@/rules/core/currentMatch";
import { findEntry } from "@/rules/core/entries";
import type { Entry, Match } from "@/rules/core/model";
import { FieldRefusal, type Refusal } from "@/rules/core/refusal";
import { selectSquads, type Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { saveCorrection, startCorrection, type Correction } from "@/state/log/corrections";
import { deleteEntry } from "@/state/tagging/entries";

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

type EditorProps = Correction & { match: Match; squads: Squads };

function Editor({ origin, standsForRed, match, squads }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useEntryForm(origin, match, squads);
  const { stored } = form;
  const { isDirty, errors } = form.formState;
  const body = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const [deleted, setDeleted] = useState(false);
  const gone = useTables((tables) => stored !== undefined && !findEntry(tables, stored.id));
  const { save, leave } = useSave(form, store, {
    onInvalid: () => body.current?.scrollTo({ y: 0 }),
    keepsDraft: gone,
  });

  // A refusal names other entries and is long to read, so it stays above the form.
  async function store(entry: Entry): Promise<Refusal | null> {
    const refusal = stored && !isDirty ? null : await saveCorrection(entry, !stored);
    return refusal && new FieldRefusal("root", refusal.key, refusal.values);
  }

  function remove(entry: Entry): void {
    if (!deleteEntry(entry)) return;
    setDeleted(true);
    leave();
  }

  if (gone && !deleted) return <Gone />;
  return (
    <PushedScreen
      title={t(stored ? `log.kind.${stored.kind}` : "log.addTitle")}
      scrolls={false}
      action={<SaveButton onPress={save} />}
    >
      <KeyboardAwareScrollView ref={body} bottomOffset={96} keyboardShouldPersistTaps="handled">
        <View className="gap-4 px-4 pb-8 pt-2">
          {errors.root && (
            <View className="rounded-lg bg-blush p-3">
              <FieldError error={errors.root.message} />
            </View>
          )}
          {standsForRed && <Text className="text-body text-muted">{t("log.secondYellow")}</Text>}
          <EntryFields form={form} />
          {stored && (
            <Button
              compact
              tone="danger"
              label={t("common.delete")}
              onPress={() => remove(stored)}
              testID="entry-delete"
            />
          )}
        </View>
      </KeyboardAwareScrollView>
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
