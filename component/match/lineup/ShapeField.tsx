import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceField, choicesOf } from "@/component/form/ChoiceField";
import { FoldingField } from "@/component/form/FoldingField";
import { selectPlayersASide, withStatus } from "@/rules/match/lineupEdits";
import { shapeOf } from "@/rules/match/shaping";
import type { Squad } from "@/rules/match/squads";
import { SHAPES } from "@/rules/teams/shapes";
import { useTables } from "@/state/core/tables";
import { lineUpAs } from "@/state/match/matchSetup";

const SIZES = Object.keys(SHAPES).map(Number).reverse();

/** The side's present shape, which unfolds the others for any number of players a side. */
export function ShapeField({ squad }: { squad: Squad }): ReactElement {
  const { t } = useTranslation();
  const starters = withStatus(squad, "starter");
  const shape = shapeOf(starters);
  const usual = useTables(selectPlayersASide);
  const [size, setSize] = useState(SIZES.includes(starters.length) ? starters.length : usual);
  return (
    <FoldingField
      label={t("match.pitch.formation")}
      value={shape || undefined}
      placeholder={t("match.pitch.choose")}
      startsOpen={starters.length === 0}
      testID="shape"
    >
      {(close) => (
        <View className="gap-3">
          <ChoiceField
            label={t("match.pitch.size")}
            choices={choicesOf("size", SIZES)}
            value={size}
            onChange={setSize}
          />
          <ChoiceField
            label={t("match.pitch.lines")}
            choices={choicesOf("shape", SHAPES[size] ?? [])}
            value={shape}
            onChange={(chosen) => lineUpAs(squad.side, chosen) && close()}
          />
        </View>
      )}
    </FoldingField>
  );
}
