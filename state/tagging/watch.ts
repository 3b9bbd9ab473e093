import { useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { afterPaint } from "@/device/paint";
import type { Tables } from "@/rules/core/model";
import { useShownTime } from "@/state/clock/clock";
import { useTables } from "@/state/core/tables";
import { useToast } from "@/state/core/toast";
import { useSheet, type Sheet } from "./sheet";

/** It may also look at the clock and the toast. */
export type Read<T> = (tables: Tables, sheet: Sheet) => T;

export function readNow<T>(read: Read<T>): T {
  return read(useTables.getState(), useSheet.getState());
}

/** Calls back whenever something that a tagging screen shows has changed. Returns the way to stop. */
export function watch(onChange: () => void): () => void {
  const stops = [useTables, useSheet, useShownTime, useToast].map((store) =>
    store.subscribe(onChange),
  );
  return () => stops.forEach((stop) => stop());
}

const watchAfterPaint: typeof watch = (onChange) => watch(() => void afterPaint().then(onChange));

function useWatched<T>(subscribe: typeof watch, read: Read<T>): T {
  const readSame = useShallow<Read<T>, T>(readNow);
  return useSyncExternalStore(subscribe, () => readSame(read));
}

/** For a touch's answer, which is drawn in the touch's own frame. Values are compared by their fields. */
export function useAtOnce<T>(read: Read<T>): T {
  return useWatched(watch, read);
}

/** For all the rest, which a touch neither reads nor draws: it catches up after that frame. */
export function useSettled<T>(read: Read<T>): T {
  return useWatched(watchAfterPaint, read);
}
