import { useEffect, useState } from "react";
import { useTables } from "@/state/core/tables";
import { useSheet } from "@/state/tagging/sheet";

/** Long enough for a touch's own frame to be drawn first. */
const AFTER_FRAME_MS = 40;

/** What `read` makes of the data and the sheet. A touch neither reads it nor draws it. */
export function useSettled<T>(read: () => T): T {
  const [value, setValue] = useState(read);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const show = (): void => void (read() !== value && setValue(read));
    function readSoon(): void {
      clearTimeout(timer);
      timer = setTimeout(show, AFTER_FRAME_MS);
    }
    const stops = [useTables.subscribe(readSoon), useSheet.subscribe(readSoon)];
    readSoon();
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [read, value]);
  return value;
}
