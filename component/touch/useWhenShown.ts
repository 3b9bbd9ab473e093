import { useDeferredValue } from "react";

/** `value` at once while its layer is shown; while hidden, only after the tap's frame is drawn. */
export function useWhenShown<T>(shown: boolean, value: T): T {
  const deferred = useDeferredValue(value);
  return shown ? value : deferred;
}
