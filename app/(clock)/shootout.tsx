import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Shootout } from "@/component/clock/Shootout";
import { NoMatch } from "@/component/frame/NoMatch";
import { PushedScreen } from "@/component/frame/PushedScreen";
import { selectSquads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";

export function ShootoutScreen(): ReactElement {
  const { t } = useTranslation();
  const squads = useTables(selectSquads);
  return (
    <PushedScreen title={t("clock.shootout.title")} scrolls={false}>
      {squads ? <Shootout squads={squads} /> : <NoMatch />}
    </PushedScreen>
  );
}
