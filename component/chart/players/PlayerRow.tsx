import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { CardIcon } from "@/component/chart/CardIcon";
import { Pickable } from "@/component/chart/picking";
import { NOTHING, readingText, readingWords } from "@/component/chart/readingWords";
import { Tappable } from "@/component/touch/Tappable";
import { LIMITS } from "@/rules/core/model";
import type { PlayerFigure, PlayerLine, Readings } from "@/rules/stats/players";
import { rate } from "@/state/statistics";
import { edgeOn, textOn } from "@/theme/contrast";
import { colors, fonts, TOUCH } from "@/theme/tokens";
import { table, TIGHT } from "./table";

type CellsProps = {
  figures: readonly PlayerFigure[];
  readings: Readings;
  name: string;
  /** Ends the cells' testIDs, such as `home-10`. */
  id: string;
};

function Cells({ figures, readings, name, id }: CellsProps): ReactElement[] {
  const { t } = useTranslation();
  return figures.map((figure) => {
    const reading = readings[figure];
    const { main, detail } = readingWords(reading);
    const label = `${name}, ${t(`statistics.figure.${figure}`)} ${readingText(reading)}`;
    const testID = `${figure}-${id}`;
    return reading.count === 0 ? (
      <View
        key={figure}
        accessible
        role="img"
        aria-label={label}
        testID={testID}
        style={table.cell}
      >
        <Text {...TIGHT} style={[table.main, table.nil]}>
          {main}
        </Text>
      </View>
    ) : (
      <Pickable
        key={figure}
        selection={reading.selection}
        {...{ label, testID }}
        style={table.cell}
      >
        <Text {...TIGHT} style={table.main}>
          {main}
        </Text>
        {detail ? (
          <Text allowFontScaling={false} style={table.detail}>
            {detail}
          </Text>
        ) : null}
      </Pickable>
    );
  });
}

/** The team's line, or that of its events with no player. */
export function TotalRow(props: CellsProps): ReactElement {
  return (
    <View style={[table.row, table.shaded]}>
      <View style={table.who}>
        <Text style={[table.name, styles.total]}>{props.name}</Text>
      </View>
      <Cells {...props} />
      <View style={table.cell} />
    </View>
  );
}

/** His shirt, name, minutes and cards. It opens his card. */
function Who({ line, kit }: { line: PlayerLine; kit: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, minutes, cards } = line;
  const id = `${member.side}-${member.number}`;
  const spoken = [
    `${member.number} ${member.name}`,
    `${t("statistics.minutesPlayed")} ${minutes ?? 0}`,
    ...cards.map((card) => t(`common.card.${card}`)),
  ];
  return (
    <Tappable
      role="button"
      aria-label={spoken.join(", ")}
      accessibilityHint={t("statistics.openCard")}
      onPress={() => navigation.navigate("PlayerCard", { playerId: member.id })}
      testID={`player-row-${id}`}
      className="active:opacity-60"
      style={table.who}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.shirt,
          { backgroundColor: kit, borderColor: edgeOn(kit), color: textOn(kit) },
        ]}
      >
        {member.number}
      </Text>
      <View style={table.named}>
        <Text {...TIGHT} style={table.name}>
          {member.shirtName}
        </Text>
        <View style={table.under}>
          <Text {...TIGHT} style={table.minutes}>
            <Text testID={`minutes-${id}`}>{minutes ?? 0}</Text>′
          </Text>
          {cards.map((card, at) => (
            <CardIcon key={at} card={card} />
          ))}
        </View>
      </View>
    </Tappable>
  );
}

type RowProps = { line: PlayerLine; kit: string };

export function PlayerRow(
  props: RowProps & { figures: readonly PlayerFigure[]; onRate: () => void },
): ReactElement {
  const { line, kit, figures, onRate } = props;
  const { t } = useTranslation();
  const { member, rating } = line;
  const id = `${member.side}-${member.number}`;
  return (
    <View style={table.row}>
      <Who line={line} kit={kit} />
      <Cells figures={figures} readings={line} name={member.shirtName} id={id} />
      <Tappable
        role="button"
        aria-label={`${member.shirtName}, ${t("statistics.column.rating")} ${rating ?? NOTHING}`}
        accessibilityHint={t("statistics.rate")}
        onPress={onRate}
        testID={`rating-${id}`}
        className="active:opacity-60"
        style={table.cell}
      >
        <Text {...TIGHT} style={[table.main, styles.rating]}>
          {rating ?? NOTHING}
        </Text>
      </Tappable>
    </View>
  );
}

const MARKS = Array.from({ length: LIMITS.rating }, (_, at) => at + 1);

/** Every mark is in view, so that a player takes one tap. */
export function RatingRow({ line, kit }: RowProps): ReactElement {
  const { t } = useTranslation();
  const { member, rating } = line;
  return (
    <View style={[table.row, styles.rated]}>
      <Who line={line} kit={kit} />
      <View role="radiogroup" aria-label={member.shirtName} style={styles.marks}>
        {MARKS.map((mark) => (
          <Tappable
            key={mark}
            role="radio"
            aria-checked={mark === rating}
            aria-label={t("statistics.rateAs", { player: member.shirtName, rating: mark })}
            onPress={() => rate(line, mark)}
            testID={`rate-${member.side}-${member.number}-${mark}`}
            className="active:opacity-60"
            style={[styles.mark, mark === rating && styles.chosen]}
          >
            <Text {...TIGHT} style={[table.main, mark === rating && styles.chosenText]}>
              {mark}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const SHIRT = 30;

const styles = StyleSheet.create({
  shirt: {
    alignSelf: "center",
    width: SHIRT,
    marginHorizontal: (TOUCH - SHIRT) / 2,
    overflow: "hidden",
    borderRadius: 8,
    borderWidth: 1,
    fontFamily: fonts.condensed,
    fontSize: 18,
    lineHeight: SHIRT - 2,
    textAlign: "center",
  },
  total: { alignSelf: "center", flex: 1, paddingLeft: (TOUCH - SHIRT) / 2 },
  rating: { color: colors.blue },
  rated: { paddingVertical: 4, paddingRight: 4 },
  marks: { flexGrow: 5, flexBasis: 5 * TOUCH, flexDirection: "row", flexWrap: "wrap" },
  mark: {
    width: "20%",
    height: TOUCH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.field,
  },
  chosen: { backgroundColor: colors.blue },
  chosenText: { color: colors.white },
});
