import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";
import { Pickable } from "@/component/statistics/picking";
import { NOTHING, readingText, readingWords } from "@/component/statistics/readingWords";
import { Tappable } from "@/component/touch/Tappable";
import type { PlayerFigure, PlayerLine, Readings } from "@/rules/statistics/players";
import type { SpanChoice } from "@/rules/statistics/spans";
import { colors } from "@/theme/tokens";
import { PlayerName } from "./PlayerName";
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
    const { main, detail } = reading ? readingWords(reading) : { main: NOTHING, detail: "" };
    const value = reading ? readingText(reading) : t("statistics.notTagged");
    const label = `${name}, ${t(`statistics.row.${figure}`)} ${value}`;
    const testID = `${figure}-${id}`;
    return !reading?.count ? (
      <Text
        key={figure}
        {...TIGHT}
        role="img"
        aria-label={label}
        testID={testID}
        style={[table.main, table.nil]}
      >
        {main}
      </Text>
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
        <Text className="flex-1 self-center pl-2" style={table.name}>
          {props.name}
        </Text>
      </View>
      <Cells {...props} />
      <View style={table.cell} />
    </View>
  );
}

type RowProps = {
  line: PlayerLine;
  kit: string;
  figures: readonly PlayerFigure[];
  span: SpanChoice;
  onRate: (playerId: string) => void;
};

export const PlayerRow = memo(function PlayerRow(props: RowProps): ReactElement {
  const { line, kit, figures, span, onRate } = props;
  const { t } = useTranslation();
  const { member, rating } = line;
  const id = `${member.side}-${member.number}`;
  return (
    <View style={table.row}>
      <PlayerName line={line} kit={kit} span={span} />
      <Cells figures={figures} readings={line.readings} name={member.shirtName} id={id} />
      <Tappable
        role="button"
        aria-label={`${member.shirtName}, ${t("statistics.column.rating")} ${rating ?? NOTHING}`}
        accessibilityHint={t("statistics.rate")}
        onPress={() => onRate(member.id)}
        testID={`rating-${id}`}
        className="active:opacity-60"
        style={table.cell}
      >
        <Text {...TIGHT} style={[table.main, { color: colors.blue }]}>
          {rating ?? NOTHING}
        </Text>
      </Tappable>
    </View>
  );
});
