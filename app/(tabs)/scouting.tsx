import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LiveClockBar } from "@/component/clock/LiveClockBar";
import { BandScreen } from "@/component/frame/BandScreen";
import { NoMatch } from "@/component/frame/NoMatch";
import { TaggingScreen } from "@/component/tagging/screen/TaggingScreen";
import { selectMatch } from "@/rules/core/currentMatch";
import { selectSquads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";

export function ScoutingScreen(): ReactElement {
  const { t } = useTranslation();
  const footer = useBottomTabBarHeight();
  const match = useTables(selectMatch);
  const squads = useTables(selectSquads);
  if (!match || !squads) {
    return (
      <BandScreen title={t("common.tab.scouting")}>
        <NoMatch />
      </BandScreen>
    );
  }
  return (
    <TaggingScreen
      squads={squads}
      footer={footer}
      clockBar={<LiveClockBar match={match} squads={squads} />}
    />
  );
}
