import { useEffect, useMemo, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { shallow } from "zustand/shallow";
import { kitsOf, type Kits } from "@/component/ui/kits";
import type { Tables } from "@/rules/core/model";
import { SECOND, type MatchTime } from "@/rules/core/time";
import type { Span } from "@/rules/log/span";
import type { Squads } from "@/rules/match/squads";
import { spanOf, type SpanChoice } from "@/rules/statistics/spans";
import { useTables } from "@/state/core/tables";
import { matchTimeNow } from "@/state/log/selection";

/** What every page of Statistics draws from. */
export type Review = {
  tables: Tables;
  squads: Squads;
  kits: Kits;
  span: Span | null;
  now: MatchTime;
};

const REFRESH_MS = 20 * SECOND;

/** The match clock's reading, renewed often enough for figures that count in minutes. */
function useMatchTime(): MatchTime {
  const [now, setNow] = useState(matchTimeNow);
  useEffect(() => {
    const timer = setInterval(() => {
      const next = matchTimeNow();
      setNow((shown) => (shallow(shown, next) ? shown : next));
    }, REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

export function useReview(tables: Tables, squads: Squads, choice: SpanChoice): Review {
  const now = useMatchTime();
  const kits = useMemo(() => kitsOf(squads), [squads]);
  return useMemo(
    () => ({ tables, squads, kits, span: spanOf(tables, choice, now), now }),
    [tables, squads, kits, choice, now],
  );
}

/** The data, renewed only when the play changes: not at each key typed on a Player card. */
export function usePlayTables(): Tables {
  const play = useTables(useShallow(({ matchPlayers, noteDrafts, ...rest }) => rest));
  return useMemo(() => ({ ...useTables.getState(), ...play }), [play]);
}
