import { useEffect, useState } from "react";

/** Long enough for a touch's own frame to be drawn first. */
const AFTER_FRAME_MS = 40;

/**
 * `value` a moment late, and `first` until then. React's own deferred value will not do: it renders at once in
 * the next task, which is still ahead of the touch's frame.
 */
export function useLater<T>(value: T, first = value): T {
  const [later, setLater] = useState(first);
  useEffect(() => {
    if (value === later) return;
    const timer = setTimeout(() => setLater(value), AFTER_FRAME_MS);
    return () => clearTimeout(timer);
  }, [value, later]);
  return later;
}

/** `value` at once while its layer is shown; while it is hidden, only after the touch's frame. */
export function useWhenShown<T>(shown: boolean, value: T): T {
  const later = useLater(value);
  return shown ? value : later;
}
