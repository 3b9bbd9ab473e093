import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useConfirm } from "@/state/confirm";

/** The longest gap between two taps that phones count as a double tap. */
const DOUBLE_TAP_MS = 300;

/** Lies under the confirm dialog and outlasts it, so that a double tap hits nothing behind it. */
export function SecondTapShield(): ReactElement | null {
  const asking = useConfirm(({ asked }) => asked !== null);
  const [up, setUp] = useState(false);
  if (asking && !up) setUp(true);

  useEffect(() => {
    if (asking || !up) return;
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [asking, up]);

  return up ? <View collapsable={false} className="absolute inset-0" /> : null;
}
