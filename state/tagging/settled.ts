import { useEffect, useState } from "react";
import { shallow } from "zustand/shallow";
import { useTables } from "@/state/core/tables";
import { useSheet } from "./sheet";

/**
 * What `read` makes of the data and the sheet, once the frame of their last change has been drawn.
 * A touch neither reads it nor draws it.
 */
export function useSettled<T>(read: () => T): T {
  const [value, setValue] = useState(read);
  useEffect(() => {
    let [due, stopped] = [false, false];
    let last: [T] | undefined;
    function readNow(): void {
      due = false;
      if (stopped) return;
      const now = read();
      if (last && shallow(last[0], now)) return;
      last = [now];
      setValue((was) => (shallow(was, now) ? was : now));
    }
    function readSoon(): void {
      if (!due) requestAnimationFrame(() => setTimeout(readNow));
      due = true;
    }
    const stops = [useTables.subscribe(readSoon), useSheet.subscribe(readSoon)];
    readNow();
    return () => {
      stopped = true;
      stops.forEach((stop) => stop());
    };
  }, [read]);
  return value;
}
