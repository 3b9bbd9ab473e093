import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BandScreen } from "@/component/frame/BandScreen";
import { NoMatch } from "@/component/frame/NoMatch";
import { NothingFound, NothingTagged } from "@/component/log/EmptyLog";
import { FilterBar } from "@/component/log/FilterBar";
import { LogList } from "@/component/log/LogList";
import { LogToolbar } from "@/component/log/LogToolbar";
import { PlayerFilter } from "@/component/log/PlayerFilter";
import { selectSquads, type Squads } from "@/rules/match/squads";
import { countEvents, filterEntries, selectEntries } from "@/rules/stats/log";
import { useLogView } from "@/state/logFilter";
import { useTables } from "@/state/tables";

function MatchLog({ squads }: { squads: Squads }): ReactElement {
  const all = useTables(selectEntries);
  const actions = useTables((tables) => tables.actionTypes);
  const filter = useLogView((view) => view.filter);
  const [choosingPlayer, setChoosingPlayer] = useState(false);
  const { entries, count } = useMemo(() => {
    const found = filterEntries(all, filter, squads, actions);
    return { entries: found, count: countEvents(found) };
  }, [all, filter, squads, actions]);

  function body(): ReactElement {
    if (choosingPlayer) {
      return <PlayerFilter squads={squads} onDone={() => setChoosingPlayer(false)} />;
    }
    if (entries.length > 0) return <LogList entries={entries} squads={squads} />;
    return all.length > 0 ? <NothingFound /> : <NothingTagged />;
  }

  return (
    <>
      <FilterBar
        squads={squads}
        choosingPlayer={choosingPlayer}
        onChoosingPlayer={setChoosingPlayer}
      />
      <LogToolbar count={count} />
      {body()}
    </>
  );
}

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const squads = useTables(selectSquads);
  return (
    <BandScreen title={t("common.tab.log")}>
      {squads ? <MatchLog squads={squads} /> : <NoMatch />}
    </BandScreen>
  );
}
