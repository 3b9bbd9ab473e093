import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { WordButton } from "@/component/tagging/picker/WordButton";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import { Layer } from "@/component/touch/Layer";
import { findRow } from "@/rules/core/change";
import { offeredAdjectives } from "@/rules/library/library";
import { useTables } from "@/state/core/tables";
import { skipQuestion } from "@/state/tagging/questions";
import { eventOfStep, isPassing, useSheet } from "@/state/tagging/sheet";
import { colors, TOUCH } from "@/theme/tokens";
import { AdjectiveTiles } from "./AdjectiveTiles";

/** In the strip: an adjective's width, if there is room, and the least that a heading is worth. */
const [TILE_WIDTH, HEADING_WIDTH] = [76, 80];
const SKIP_WIDTH = 50;

/** `inStrip`, as Follow asks on a phone, they leave the shirts in view. */
type Asked = { actionId: string; inStrip: boolean };
type Props = Asked & { layout: SheetLayout; shown: boolean; chosen: string | null };

const ActionLayer = memo(function ActionLayer(props: Props): ReactElement | null {
  const { layout, actionId, inStrip, shown, chosen } = props;
  const { header, body } = layout;
  const { t } = useTranslation();
  const action = useTables((tables) => findRow(tables.actionTypes, actionId));
  if (!action) return null;
  const tiles = { action, chosen, inRow: inStrip };
  if (!inStrip) {
    return (
      <Layer shown={shown} box={body}>
        <AdjectiveTiles {...tiles} width={body.width} height={body.height} />
      </Layer>
    );
  }
  const room = header.width - TOUCH - SKIP_WIDTH;
  const wanted = offeredAdjectives(action).length * TILE_WIDTH;
  const width = room - wanted >= HEADING_WIDTH ? wanted : room;
  const left = header.left + TOUCH + room - width;
  return (
    <Layer shown={shown} box={{ ...header, left, width: width + SKIP_WIDTH }}>
      <View style={styles.strip}>
        <AdjectiveTiles {...tiles} width={width} height={header.height} />
        <WordButton
          label={t("tagging.skip")}
          width={SKIP_WIDTH}
          onTouch={skipQuestion}
          testID="sheet-skip"
        />
      </View>
    </Layer>
  );
});

/** An action's tiles stay mounted once they have been asked for, so the next time they only show. */
export function AdjectiveStep({ layout }: { layout: SheetLayout }): ReactElement[] {
  const step = useSheet((sheet) => (sheet.step.kind === "adjective" ? sheet.step : null));
  const event = useTables((tables) => (step ? eventOfStep(tables, step) : undefined));
  const inStrip = step !== null && isPassing(step) && !layout.showsBoth;
  const isNow = (each: Asked): boolean =>
    each.actionId === event?.actionTypeId && each.inStrip === inStrip;
  const [asked, setAsked] = useState<Asked[]>([]);
  if (event && !asked.some(isNow)) setAsked([...asked, { actionId: event.actionTypeId, inStrip }]);
  return asked.map((each, at) => (
    <ActionLayer
      key={at}
      layout={layout}
      {...each}
      shown={isNow(each)}
      chosen={isNow(each) ? (event?.adjective ?? null) : null}
    />
  ));
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: "row", alignItems: "center", backgroundColor: colors.amber },
});
