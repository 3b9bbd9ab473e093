import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { asSlider } from "@/component/touch/activation";
import { Chip } from "@/component/ui/Chip";
import { Pill } from "@/component/ui/Pill";
import { sampleMatch } from "./support/matches";
import { launch, tap } from "./support/phone";

/** Android gives a handler that sees only a later finger the pointer type 3, and iOS a touch's 0. */
const pointerType = Platform.OS === "android" ? 3 : 0;
let tapsMade = 0;

/**
 * A tap that rolls a little, as Gesture Handler reports it. While a palm is down, React Native's own
 * touch events go to the palm's view, so the control hears nothing else.
 */
async function tapBesidePalm(testId: string, ending = "onTouchesUp") {
  const { handlers } = getByGestureTestId(testId);
  const absoluteX = 100 * ++tapsMade;
  const at = (y: number) => {
    const touches = [{ id: 0, x: 20, y, absoluteX, absoluteY: 100 + y }];
    return { numberOfTouches: 1, pointerType, changedTouches: touches, allTouches: touches };
  };
  await act(async () => handlers.onTouchesDown(at(10)));
  await act(async () => handlers.onTouchesMove(at(22)));
  await act(async () => handlers[ending](at(22)));
}

test("with a palm down, pills and a screen's tabs take a tap", async () => {
  await launch(sampleMatch());
  await tap("tab-statistics");
  await screen.findByTestId("view-counts");
  await tapBesidePalm("view-counts");
  expect(screen.getByTestId("view-counts")).toBeSelected();

  await tap("tab-home", "open-library");
  await tapBesidePalm("filter-3", "onTouchesCancelled");
  expect(screen.getByTestId("filter-3")).not.toBeChecked();
  await tapBesidePalm("filter-3");
  expect(screen.getByTestId("filter-3")).toBeChecked();
  expect(screen.queryByTestId("action-Shot")).toBeNull();
});

test("a pill acts once for a finger that both hear, once for TalkBack, and never while disabled", async () => {
  const press = jest.fn();
  const pill = (disabled: boolean) => (
    <GestureHandlerRootView>
      <Pill label="Shots" onPress={press} disabled={disabled} testID="pill" />
    </GestureHandlerRootView>
  );
  render(pill(false));
  await tapBesidePalm("pill");
  fireEvent.press(screen.getByTestId("pill"), { nativeEvent: { pageX: 900, pageY: 122 } });
  expect(press).toHaveBeenCalledTimes(1);
  fireEvent.press(screen.getByTestId("pill"), { nativeEvent: {} });
  expect(press).toHaveBeenCalledTimes(2);

  screen.rerender(pill(true));
  await tapBesidePalm("pill");
  expect(press).toHaveBeenCalledTimes(2);
});

test("a screen reader hears which button is on, and can step a slider", () => {
  const step = jest.fn();
  render(
    <GestureHandlerRootView>
      <Chip spoken="Follow" pressed onTouch={jest.fn()} testID="on" />
      <Pill label="Reserves" selected={false} onTouch={jest.fn()} testID="off" />
      <View {...asSlider("Position", step)} />
    </GestureHandlerRootView>,
  );
  expect(screen.getByTestId("on")).toBeSelected();
  expect(screen.getByTestId("off")).not.toBeSelected();

  const slider = screen.getByLabelText("Position");
  expect(slider.props).toMatchObject({ accessibilityRole: "adjustable" });
  expect(slider.props.role).toBeUndefined();
  for (const actionName of ["increment", "decrement"]) {
    fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } });
  }
  expect(step.mock.calls).toEqual([[1], [-1]]);
});

test("no scroll view that fits can be dragged, which on iOS cancels a rolling tap", async () => {
  await launch(sampleMatch());
  const walk = [
    "tab-scouting",
    "tab-log",
    "tab-statistics",
    "tab-home",
    "open-library",
    "add-action",
  ];
  for (const testId of walk) {
    await tap(testId);
    const views = screen.UNSAFE_root.findAll(({ type }) => String(type) === "RCTScrollView");
    const bouncing = views.filter(
      ({ props }) => props.alwaysBounceVertical !== false || props.alwaysBounceHorizontal !== false,
    );
    expect([testId, views.length > 0, bouncing.length]).toEqual([testId, true, 0]);
  }
});
