import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BandScreen } from "@/component/frame/BandScreen";
import { useIsShort } from "@/component/frame/useIsShort";
import { NothingFound, NothingTagged } from "@/component/log/EmptyLog";
import { FilterBar } from "@/component/log/filter/FilterBar";
import { HistoryButton } from "@/component/log/HistoryButton";
import { LogList } from "@/component/log/LogList";
import { LogToolbar } from "@/component/log/LogToolbar";
import { useWhileFocused } from "@/component/log/useWhileFocused";
import { countEvents, selectEntries } from "@/rules/core/entries";
import { withHalfEntries } from "@/rules/log/listed";
import { select } from "@/rules/log/selection";
import { selectSquads, type Squads } from "@/rules/match/squads";
import { useTables } from "@/state/core/tables";
import { useSelection } from "@/state/log/selection";

function SelectedEntries({ squads }: { squads: Squads }): ReactElement {
  const selection = useWhileFocused(useSelection);
  const tables = useWhileFocused(useTables);
  const entries = select(tables, selection);
  const rows = withHalfEntries(tables, selection, entries);
  const anyTagged = selectEntries(tables).length + tables.halfEntries.length > 0;
  const empty = anyTagged ? <NothingFound /> : <NothingTagged tab="log" />;
  return (
    <>
      <LogToolbar count={countEvents(entries)} listed={entries.length} />
      {rows.length > 0 ? <LogList entries={rows} squads={squads} /> : empty}
    </>
  );
}

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const squads = useTables(selectSquads);
  const short = useIsShort();
  return (
    <BandScreen title={t("common.tab.log")} action={<HistoryButton />}>
      <View className={short ? "pt-2" : ""}>
        <FilterBar compact={short} />
      </View>
      {squads ? <SelectedEntries squads={squads} /> : <NothingTagged tab="log" />}
    </BandScreen>
  );
}
