import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { BackHandler, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { centreOf } from "./support/followOnPhone";
import { emptyMatch, member } from "./support/matches";
import { launch, stored, tap, touch } from "./support/phone";

jest.mock("expo-haptics", () => {
  const buzz = () => jest.fn(async () => undefined);
  return {
    ...jest.requireActual("expo-haptics"),
    impactAsync: buzz(),
    notificationAsync: buzz(),
    selectionAsync: buzz(),
    performAndroidHapticsAsync: buzz(),
  };
});

test("a fresh install loads the sample", async () => {
  await launch();
  expect(screen.getByText("No match yet")).toBeTruthy();
  await tap("load-sample");
  expect(screen.getByText("France 4–2 Croatia")).toBeTruthy();
});

test("four touches store a whole event", async () => {
  const tables = emptyMatch();
  await launch(tables);
  await tap("tab-scouting", "cell-1-1", "adjective-goal", "player-away-17");
  await touch("pitch-area", { x: 0, y: 0 });
  expect((await stored()).events).toMatchObject([
    {
      actionTypeId: "shot",
      adjective: "goal",
      playerId: member(tables, "away", 17).id,
      x: 0,
      y: 0,
    },
  ]);
  expect(screen.getByTestId("score")).toHaveTextContent("FRA 0–1 CRO");
});

test("the back button closes the sheet first, and keeps the event", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await launch(emptyMatch());
  await tap("tab-scouting", "cell-1-1");
  const back = listen.mock.calls.at(-1)![1] as () => boolean;
  await act(async () => expect(back()).toBe(true));
  expect(screen.queryByTestId("adjective-goal")).toBeNull();
  expect(back()).toBe(false);
  expect((await stored()).events).toHaveLength(1);
});

test("neither a tag nor a tick of the clock redraws the grid", async () => {
  await launch(emptyMatch());
  await tap("tab-scouting", "clock-toggle");
  const drawn = () => screen.getAllByTestId(/^cell-/).map((cell) => cell.props.children);
  const before = drawn();
  await tap("cell-1-1", "adjective-goal", "player-away-17", "sheet-skip");
  const shown = screen.getByTestId("clock").props.children;
  await waitFor(() => expect(screen.getByTestId("clock")).not.toHaveTextContent(shown), {
    timeout: 30_000,
  });
  const redrawn = drawn().filter((children, at) => children !== before[at]);
  expect(redrawn).toHaveLength(0);
});

test("a flick and a slide are a whole event, and each of their answers feels different", async () => {
  await launch(emptyMatch());
  await tap("tab-scouting");
  jest.clearAllMocks();
  const cell = centreOf("cell-3-1");
  await touch("action-grid", cell, { ...cell, y: cell.y - 40 }, { ...cell, y: cell.y + 40 });
  const shirt = centreOf("player-home-1");
  await touch("shirts", shirt, { ...shirt, x: shirt.x + 100 });
  expect((await stored()).events).toMatchObject([
    { actionTypeId: "tackle", adjective: "lost", x: expect.any(Number), y: 0.5 },
  ]);
  const buzzes = [
    Haptics.impactAsync,
    Haptics.notificationAsync,
    Haptics.selectionAsync,
    Haptics.performAndroidHapticsAsync,
  ];
  const felt = buzzes.flatMap((buzz, at) =>
    jest.mocked(buzz).mock.calls.map(([kind]) => `${at} ${kind}`),
  );
  // The tag, the success, the failure, and the two answers.
  expect([felt.length, new Set(felt).size]).toEqual([5, 4]);
});

test("a screen reader gives the place by zone, never the centre spot unasked", async () => {
  await launch(emptyMatch());
  await tap("tab-scouting", "cell-1-1", "adjective-goal", "player-home-10");
  expect(screen.getByTestId("pitch-area").props.accessible).toBeUndefined();
  await act(async () =>
    fireEvent(screen.getByLabelText("Right third, near side"), "accessibilityAction"),
  );
  expect((await stored()).events).toMatchObject([{ x: 0.833, y: 0.833 }]);
});

test("the sheet rises above the keyboard", async () => {
  const top = () => StyleSheet.flatten(screen.getByTestId("sheet-container").props.style).top;
  await launch(emptyMatch());
  await tap("tab-scouting");
  const atRest = top();
  screen.unmount();
  jest
    .mocked(useKeyboardState)
    .mockImplementation((select) => select({ isVisible: true, height: 400 }));
  await launch(emptyMatch());
  await tap("tab-scouting");
  expect(top()).toBeLessThan(atRest);
});
