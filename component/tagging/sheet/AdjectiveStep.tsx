import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import { asButton } from "@/component/touch/activation";
import { onRelease, type Finger } from "@/component/touch/fingers";
import { Layer } from "@/component/touch/Layer";
import { Surface } from "@/component/touch/Surface";
import { contains, type Box } from "@/component/ui/box";
import { fitLabel } from "@/component/ui/fitLabel";
import { OUTCOME_LOOK, OutcomeMark } from "@/component/ui/OutcomeMark";
import { nameOf } from "@/i18n/names";
import { findRow } from "@/rules/core/change";
import type { ActionType, Adjective } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import { offeredAdjectives } from "@/rules/library/library";
import { useTables } from "@/state/core/tables";
import { eventOfStep, useSheet } from "@/state/tagging/sheet";
import { answerAdjective } from "@/state/tagging/tagging";
import { colors, fonts, TOUCH } from "@/theme/tokens";

const GAP = 4;
const MARK = 22;
const FILLS = { success: colors.mint, failure: colors.blush };

type TileProps = Box & { adjective: Adjective; chosen: boolean };

const Tile = memo(function Tile({ adjective, chosen, ...box }: TileProps): ReactElement {
  const { t } = useTranslation();
  const { key, outcome } = adjective;
  const name = nameOf.adjective(t, adjective);
  const look = outcome && {
    borderColor: OUTCOME_LOOK[outcome].onLight,
    backgroundColor: FILLS[outcome],
  };
  const fontSize = fitLabel(name, box.width - 4 * GAP - MARK - 12, box.height - 4 * GAP, 30);
  return (
    <View
      {...asButton(name, () => answerAdjective(key))}
      aria-pressed={chosen}
      style={[styles.tile, box]}
      testID={`adjective-${name}`}
    >
      <View style={[styles.face, look, chosen && styles.chosen]}>
        {outcome && <OutcomeMark outcome={outcome} size={MARK} />}
        <Text allowFontScaling={false} style={[styles.name, { fontSize }]}>
          {name}
        </Text>
      </View>
    </View>
  );
});

type Props = { box: Box; action: ActionType; chosen: string | null };

const Adjectives = memo(function Adjectives({ box, action, chosen }: Props): ReactElement {
  const adjectives = offeredAdjectives(action);
  const cols = adjectives.length > 8 ? 3 : 2;
  const rows = Math.ceil(adjectives.length / cols);
  const [width, height] = [
    (box.width - 2 * GAP) / cols,
    Math.max(TOUCH, (box.height - GAP) / rows),
  ];
  const tiles = adjectives.map((adjective, at) => ({
    adjective,
    box: { left: GAP + (at % cols) * width, top: Math.floor(at / cols) * height, width, height },
  }));
  const keyAt = (at: Point): string | undefined =>
    tiles.find((tile) => contains(tile.box, at))?.adjective.key;
  // Too many to fit make a list that scrolls, and so must wait for the finger to lift.
  const scrolls = rows * height > box.height;

  function land(at: Point): Finger | void {
    const key = keyAt(at);
    if (key) return scrolls ? onRelease(at, () => answerAdjective(key)) : answerAdjective(key);
  }

  const surface = (
    <Surface
      onLand={land}
      buttonAt={keyAt}
      scrolls={scrolls}
      style={{ height: rows * height }}
      testID="adjectives"
    >
      {tiles.map(({ adjective, box: place }, at) => (
        <Tile key={at} adjective={adjective} chosen={adjective.key === chosen} {...place} />
      ))}
    </Surface>
  );
  return scrolls ? <ScrollView>{surface}</ScrollView> : surface;
});

type LayerProps = { box: Box; actionId: string; shown: boolean; chosen: string | null };

const ActionLayer = memo(function ActionLayer({
  box,
  actionId,
  shown,
  chosen,
}: LayerProps): ReactElement {
  const action = useTables((tables) => findRow(tables.actionTypes, actionId));
  return (
    <Layer shown={shown} box={box}>
      {action && <Adjectives box={box} action={action} chosen={chosen} />}
    </Layer>
  );
});

/** An action's tiles stay mounted once they have been asked for, so the next time they only show. */
export function AdjectiveStep({ box }: { box: Box }): ReactElement[] {
  const step = useSheet((sheet) => (sheet.step.kind === "adjective" ? sheet.step : null));
  const event = useTables((tables) => (step ? eventOfStep(tables, step) : undefined));
  const [asked, setAsked] = useState<string[]>([]);
  if (event && !asked.includes(event.actionTypeId)) setAsked([...asked, event.actionTypeId]);
  return asked.map((id) => {
    const shown = id === event?.actionTypeId;
    return (
      <ActionLayer
        key={id}
        box={box}
        actionId={id}
        shown={shown}
        chosen={shown ? event.adjective : null}
      />
    );
  });
}

const styles = StyleSheet.create({
  tile: { position: "absolute", padding: GAP },
  face: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: GAP,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  chosen: { borderWidth: 6, borderColor: colors.ink },
  name: { flexShrink: 1, fontFamily: fonts.condensed, color: colors.ink, textAlign: "center" },
});
