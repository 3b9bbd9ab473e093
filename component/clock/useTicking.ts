import { useEffect } from "react";
import { tick } from "@/state/clock/clock";

/** Keeps the time on screen current, just as each second turns, while the match clock runs. */
export function useTicking(runningSince: number | null): void {
  useEffect(() => {
    if (runningSince === null) return;
    let timer: ReturnType<typeof setTimeout>;
    const next = (): void => {
      timer = setTimeout(next, tick());
    };
    next();
    return () => clearTimeout(timer);
  }, [runningSince]);
}
