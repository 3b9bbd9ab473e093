import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { fitLabel } from "@/component/grid/fitLabel";
import type { Size } from "@/component/pitch/PitchLines";
import type { Box } from "@/component/tagging/taggingLayout";
import { TouchDown } from "@/component/touch/TouchDown";
import { kitsOf } from "@/component/ui/kits";
import type { Member, Squads } from "@/rules/match/squads";
import type { PickerRow } from "@/rules/tagging/picker";
import { pick } from "@/state/quickEntries";
import { showMorePlayers } from "@/state/sheet";
import { edgeOn, textOn } from "@/theme/contrast";
import { colors, fonts, textSizes, TOUCH } from "@/theme/tokens";

const GUTTER = 4;

type ShirtProps = Box & { member: Member; code: string; color: string; large: boolean };

const Shirt = memo(function Shirt({
  member,
  code,
  color,
  large,
  ...box
}: ShirtProps): ReactElement {
  const name = member.shirtName;
  const ink = textOn(color);
  const number = Math.min(40, Math.max(24, box.height * 0.45));
  return (
    <TouchDown
      label={`${code} ${member.number} ${name}`}
      onTouch={() => pick({ teamId: member.teamId, playerId: member.id })}
      style={[styles.place, box]}
      testID={`player-${member.side}-${member.number}`}
    >
      <View style={[styles.face, { backgroundColor: color, borderColor: edgeOn(color) }]}>
        <Text
          allowFontScaling={false}
          style={[styles.text, { color: ink, fontSize: number, lineHeight: number * 1.05 }]}
        >
          {member.number}
        </Text>
        {large && box.height > TOUCH && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[
              styles.text,
              { color: ink, fontSize: fitLabel(name, box.width - 8, number * 0.62, 20) },
            ]}
          >
            {name}
          </Text>
        )}
      </View>
    </TouchDown>
  );
});

type Props = Size & { rows: readonly PickerRow[]; squads: Squads };

/** The picker's shirts. Each keeps its view when the team tab changes, and only moves. */
export const ShirtBoard = memo(function ShirtBoard({
  rows,
  squads,
  width,
  height,
}: Props): ReactElement {
  const { t } = useTranslation();
  const kits = useMemo(() => kitsOf(squads), [squads]);
  const smallRows = rows.filter((row) => !row.large).length;
  const small = Math.min(height / rows.length, Math.max(TOUCH, (0.85 * height) / rows.length));
  const large = (height - smallRows * small) / (rows.length - smallRows);
  const heightOf = (row: PickerRow): number => (row.large ? large : small);

  const places = rows.flatMap((row, at) => {
    const across = (width - 2 * GUTTER) / Math.max(row.places.length, row.large ? 5 : 6);
    const start = (width - across * row.places.length) / 2;
    const top = rows.slice(0, at).reduce((sum, above) => sum + heightOf(above), 0);
    return row.places.map((place, col) => ({
      place,
      large: row.large,
      box: { left: start + col * across, top, width: across, height: heightOf(row) },
    }));
  });
  const more = places.find(({ place }) => place === "more");

  return (
    <View style={{ width, height }}>
      {[...squads.home.members, ...squads.away.members].map((member) => {
        const found = places.find(({ place }) => place === member);

        return (
          found && (
            <Shirt
              key={member.id}
              member={member}
              code={squads[member.side].team.code}
              color={kits[member.side]}
              large={found.large}
              {...found.box}
            />
          )
        );
      })}
      {more && (
        <TouchDown
          label={t("tagging.more")}
          onTouch={showMorePlayers}
          style={[styles.place, more.box]}
          testID="player-more"
        >
          <View style={[styles.face, styles.more]}>
            <Text allowFontScaling={false} style={[styles.text, styles.moreText]}>
              {t("tagging.more")}
            </Text>
          </View>
        </TouchDown>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  place: { position: "absolute", padding: 2 },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    borderWidth: 1,
  },
  text: { maxWidth: "100%", fontFamily: fonts.condensed },
  more: { backgroundColor: colors.field, borderColor: colors.line },
  moreText: { color: colors.ink, fontSize: textSizes.body },
});
