import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { App } from "@/app/App";
import type { Tables } from "@/rules/core/model";
import { useStartup } from "@/state/startup";
import { fromStored, toStored } from "./matches";

/** Starts the whole app under the current phone preset, on whatever is stored. */
async function relaunch() {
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

/** Taps each control in turn, through Gesture Handler if it acts on touch. */
export async function tap(...testIds: string[]) {
  for (const testId of testIds) {
    const control = await screen.findByTestId(testId);
    if (control.props.onAccessibilityAction && !control.props.onClick) await touch(testId);
    else await act(async () => void fireEvent.press(control));
  }
}

export async function touch(testId: string, point = { x: 1, y: 1 }) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), [point]));
}

export async function stored() {
  const values = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return fromStored(Object.fromEntries(values) as Record<string, string>);
}
