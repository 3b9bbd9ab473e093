import { useEffect, useState } from "react";
import { afterPaint } from "@/device/paint";

/**
 * `value` a frame late, and `first` until then. React's own deferred value will not do: it renders
 * at once in the next task, which is still ahead of the touch's frame.
 */
export function useLater<T>(value: T, first = value): T {
  const [later, setLater] = useState(first);
  useEffect(() => {
    if (value !== later) void afterPaint().then(() => setLater(value));
  }, [value, later]);
  return later;
}
