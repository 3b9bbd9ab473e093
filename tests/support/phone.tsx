import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { App } from "@/app/App";
import type { Tables } from "@/rules/core/model";
import { useStartup } from "@/state/startup";
import { fromStored, toStored } from "./matches";

/** Starts the whole app under the current phone preset, on whatever is stored. */
async function relaunch() {
  const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: phone, screen: phone });
  useStartup.setState(useStartup.getInitialState());
  render(<App />);
  await screen.findByTestId("tab-home", {}, { timeout: 30_000 });
}

/** Starts the app as a fresh install, or on a phone that already holds `tables`. */
export async function launch(tables?: Tables) {
  await AsyncStorage.clear();
  if (tables) await AsyncStorage.multiSet(Object.entries(await toStored(tables)));
  await relaunch();
}

/** Taps each control in turn. One that acts on touch is activated as VoiceOver does it. */
export async function tap(...testIds: string[]) {
  for (const testId of testIds) {
    const control = await screen.findByTestId(testId);
    await act(
      async () =>
        void fireEvent(control, control.props.onAccessibilityTap ? "accessibilityTap" : "press"),
    );
  }
}

let touchesMade = 0;

/** One finger through these points of a control, as Gesture Handler reports it. */
export async function touch(testId: string, ...points: { x: number; y: number }[]) {
  const { handlers } = getByGestureTestId(testId);
  // Far from the touch before, which is then no bounce.
  const apart = 1000 * ++touchesMade;
  const at = ({ x, y }) => ({
    changedTouches: [{ id: 0, x, y, absoluteX: x + apart, absoluteY: y }],
  });
  await act(async () => handlers.onTouchesDown(at(points[0])));
  for (const point of points.slice(1)) await act(async () => handlers.onTouchesMove(at(point)));
  await act(async () => handlers.onTouchesUp(at(points.at(-1))));
}

export async function stored() {
  const values = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return fromStored(Object.fromEntries(values) as Record<string, string>);
}
