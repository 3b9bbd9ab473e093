import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createSelector, weakMapMemoize } from "reselect";
import { WordButton } from "@/component/tagging/picker/WordButton";
import { StepLayer } from "@/component/tagging/StepLayer";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import { findRow } from "@/rules/core/change";
import type { ActionType, Tables } from "@/rules/core/model";
import { offeredAdjectives, selectActiveButtons } from "@/rules/library/library";
import { isFollowing } from "@/rules/tagging/follow";
import { useTables } from "@/state/core/tables";
import { skipQuestion } from "@/state/tagging/questions";
import { eventOfStep, isPassing, type Step } from "@/state/tagging/sheet";
import { useAtOnce, useSettled, type Read } from "@/state/tagging/watch";
import { colors, TOUCH } from "@/theme/tokens";
import { AdjectiveTiles } from "./AdjectiveTiles";

/** In the strip: an adjective's width, if there is room, and the least that a heading is worth. */
const [TILE_WIDTH, HEADING_WIDTH] = [76, 80];
const SKIP_WIDTH = 50;

/** Actions that offer the same adjectives have the same key, and share their tiles. */
const keyOf = weakMapMemoize((action: ActionType) => JSON.stringify(offeredAdjectives(action)));

/** One action for each set of adjectives that the grid may ask about. */
const selectAskable = createSelector([selectActiveButtons], (buttons) => {
  const asking = buttons.filter(({ action, variant }) => !variant && action.adjectives.length > 0);
  return new Map(asking.map(({ action }) => [keyOf(action), action]));
});

/** `inStrip`, as Follow asks on a phone, they leave the shirts in view. */
type Asked = { action: ActionType; inStrip: boolean };

function askedBy(tables: Tables, step: Step, { showsBoth }: SheetLayout): Asked | undefined {
  const event = step.kind === "adjective" ? eventOfStep(tables, step) : undefined;
  const action = event && findRow(tables.actionTypes, event.actionTypeId);
  return action && { action, inStrip: isPassing(step) && !showsBoth };
}

function Question({ layout, action, inStrip }: Asked & { layout: SheetLayout }): ReactElement {
  const { header, body } = layout;
  const { t } = useTranslation();
  const isAsked: Read<boolean> = (tables, { step }) => {
    const asked = askedBy(tables, step, layout);
    return asked?.inStrip === inStrip && keyOf(asked.action) === keyOf(action);
  };
  const chosen = useSettled((tables, sheet) =>
    isAsked(tables, sheet) ? (eventOfStep(tables, sheet.step)?.adjective ?? null) : null,
  );
  const tiles = { action, chosen, inRow: inStrip };
  if (!inStrip) {
    return (
      <StepLayer when={isAsked} box={body}>
        <AdjectiveTiles {...tiles} width={body.width} height={body.height} />
      </StepLayer>
    );
  }
  const room = header.width - TOUCH - SKIP_WIDTH;
  const wanted = offeredAdjectives(action).length * TILE_WIDTH;
  const width = room - wanted >= HEADING_WIDTH ? wanted : room;
  const left = header.left + TOUCH + room - width;
  return (
    <StepLayer when={isAsked} box={{ ...header, left, width: width + SKIP_WIDTH }}>
      <View style={styles.strip}>
        <AdjectiveTiles {...tiles} width={width} height={header.height} />
        <WordButton
          label={t("tagging.skip")}
          width={SKIP_WIDTH}
          onTouch={skipQuestion}
          testID="sheet-skip"
        />
      </View>
    </StepLayer>
  );
}

/** The grid's questions are drawn ahead, so that a touch only shows one. Any other is drawn as it is asked. */
export function AdjectiveStep({ layout }: { layout: SheetLayout }): ReactElement {
  const askable = useTables(selectAskable);
  const inStrip = useTables(isFollowing) && !layout.showsBoth;
  const other = useAtOnce((tables, { step }) => {
    const asked = askedBy(tables, step, layout);
    return asked?.inStrip === inStrip && askable.has(keyOf(asked.action)) ? undefined : asked;
  });
  return (
    <>
      {[...askable].map(([key, action]) => (
        <Question key={key} layout={layout} action={action} inStrip={inStrip} />
      ))}
      {other && <Question key={other.action.id} layout={layout} {...other} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: "row", alignItems: "center", backgroundColor: colors.amber },
});
