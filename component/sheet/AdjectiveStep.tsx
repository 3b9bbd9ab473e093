import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import { fitLabel } from "@/component/grid/fitLabel";
import type { Size } from "@/component/pitch/PitchLines";
import { Layer } from "@/component/touch/Layer";
import { TouchDown } from "@/component/touch/TouchDown";
import { Pill } from "@/component/ui/Pill";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
import type { ActionType } from "@/rules/core/model";
import { offeredAdjectives } from "@/rules/library/library";
import { useSheet } from "@/state/sheet";
import { useTables } from "@/state/tables";
import { answerAdjective, eventOfStep } from "@/state/tagging";
import { edgeOn } from "@/theme/contrast";
import { colors, fonts, TOUCH } from "@/theme/tokens";

const GAP = 4;
const GUTTER = 8;

type Props = Size & { action: ActionType; chosen: string | null };

const Adjectives = memo(function Adjectives({
  action,
  chosen,
  width,
  height,
}: Props): ReactElement {
  const { t } = useTranslation();
  const color = useTables((tables) => findRow(tables.categories, action.categoryId)?.color);
  const choices = offeredAdjectives(action).map((adjective) => ({
    key: adjective.key,
    name: nameOf.adjective(t, adjective),
  }));
  const cols = choices.length > 8 ? 3 : 2;
  const tile = {
    width: Math.floor((width - 2 * GUTTER) / cols),
    height: Math.floor(height / Math.ceil(choices.length / cols)),
  };

  // Too many to fit: a list that scrolls, and so must wait for the finger to lift.
  if (tile.height < TOUCH) {
    return (
      <ScrollView contentContainerClassName="flex-row flex-wrap gap-2 px-3">
        {choices.map(({ key, name }) => (
          <Pill
            key={key}
            label={name}
            selected={key === chosen}
            onPress={() => answerAdjective(key)}
            testID={`adjective-${name}`}
          />
        ))}
      </ScrollView>
    );
  }
  const edge = { borderColor: edgeOn(color ?? colors.blue) };
  return (
    <View style={styles.tiles}>
      {choices.map(({ key, name }, place) => (
        <TouchDown
          key={place}
          label={name}
          onTouch={() => answerAdjective(key)}
          style={tile}
          testID={`adjective-${name}`}
        >
          <View style={[styles.face, edge, key === chosen && styles.chosen]}>
            <Text
              allowFontScaling={false}
              style={[
                styles.name,
                { fontSize: fitLabel(name, tile.width - 28, tile.height - 20, 30) },
              ]}
            >
              {name}
            </Text>
          </View>
        </TouchDown>
      ))}
    </View>
  );
});

/** The last action's tiles stay mounted, so that the next action only relabels them. */
export function AdjectiveStep(size: Size): ReactElement {
  const step = useSheet((sheet) => (sheet.step.kind === "adjective" ? sheet.step : null));
  const event = useTables((tables) => (step ? eventOfStep(tables, step) : undefined));
  const [actionId, setActionId] = useState<string | null>(null);
  if (event && event.actionTypeId !== actionId) setActionId(event.actionTypeId);
  const action = useTables((tables) => findRow(tables.actionTypes, actionId));
  return (
    <Layer shown={event !== undefined}>
      {action && <Adjectives action={action} chosen={event?.adjective ?? null} {...size} />}
    </Layer>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: GUTTER },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    margin: GAP,
    borderRadius: 12,
    borderWidth: 2,
  },
  chosen: { borderWidth: 5, backgroundColor: colors.field },
  name: { fontFamily: fonts.condensed, color: colors.ink, textAlign: "center" },
});
