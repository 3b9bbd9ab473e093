import type { StaticScreenProps } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { FormText } from "@/component/form/FormText";
import { SaveButton } from "@/component/form/SaveButton";
import { useDraft } from "@/component/form/useDraft";
import { useZodForm } from "@/component/form/useZodForm";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { Board } from "@/component/patterns/Board";
import { BoardTools } from "@/component/patterns/BoardTools";
import { LabelField } from "@/component/patterns/LabelField";
import { ScrollView } from "@/component/ui/ScrollView";
import { selectSketch, titleForm } from "@/rules/patterns/patterns";
import { useTables } from "@/state/core/tables";
import { closeLabel, resetBoard } from "@/state/patterns/board";
import { discardChanges, saveBoard, typeTitle } from "@/state/patterns/patterns";

/** `patternId` may be one that has not been saved yet. */
type Props = StaticScreenProps<{ patternId: string }>;

export function PatternBoardScreen({ route }: Props): ReactElement {
  const { patternId: id } = route.params;
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const stored = useTables((tables) => selectSketch(tables, id).title);
  const form = useZodForm(titleForm, { title: stored });
  const { save } = useDraft(form, {
    keep: ({ title }) => typeTitle(id, title),
    store: ({ title }) => saveBoard(id, title),
    onInvalid: closeLabel,
  });

  useEffect(() => resetBoard, [id]);
  // Discarding the draft, or undoing that, changes the title from outside the field.
  useEffect(() => {
    if (stored !== form.getValues("title")) form.reset({ title: stored });
  }, [stored, form]);

  async function discard(): Promise<void> {
    if (await discardChanges(id)) resetBoard();
  }

  const title = (
    <FormText
      control={form.control}
      name="title"
      label={t("patterns.title")}
      placeholder={t("patterns.titleExample")}
      returnKeyType="done"
      testID="pattern-title"
    />
  );
  const field = <LabelField id={id} otherwise={title} />;
  const tools = <BoardTools id={id} onDiscard={discard} />;
  return (
    <PushedScreen
      title={t("patterns.boardHeading")}
      scrolls={false}
      action={<SaveButton onPress={save} />}
    >
      {width > height ? (
        <View className="flex-1 flex-row gap-4 px-4 pb-2">
          <Board id={id} />
          <View className="w-[328px]">
            <ScrollView contentContainerClassName="gap-3" keyboardShouldPersistTaps="handled">
              {field}
              {tools}
            </ScrollView>
          </View>
        </View>
      ) : (
        <View className="flex-1 gap-2 px-4 pb-2">
          {field}
          <Board id={id} />
          {tools}
        </View>
      )}
    </PushedScreen>
  );
}
