import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { searchTeams, selectTeamListings, type TeamListing } from "@/rules/teams";
import { useTables } from "@/state/tables";

const FIRST_FRAME_ROWS = 2;

/**
 * The teams that match the query. Rows that swipe are slow to mount, so the first frame has only a
 * few, and the list rests while another screen covers it. `useDeferredValue` cannot do this: FlashList
 * changes its own state as it renders, and crashes when such a render is interrupted.
 */
export function useListings(query: string): TeamListing[] {
  const focused = useIsFocused();
  const current = useTables(selectTeamListings);
  const [listings, setListings] = useState(current);
  if (focused && listings !== current) setListings(current);

  const [opened, setOpened] = useState(false);
  useEffect(() => {
    // The first callback comes before that frame is drawn, and the second after it.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setOpened(true));
    });
    return () => cancelAnimationFrame(frame);
  }, []);

  return useMemo(
    () => searchTeams(listings, query).slice(0, opened ? undefined : FIRST_FRAME_ROWS),
    [listings, query, opened],
  );
}
