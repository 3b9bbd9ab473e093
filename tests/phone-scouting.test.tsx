import { act, screen } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { changeSettings } from "@/rules/core/settings";
import { after, emptyMatch } from "./support/matches";
import { launch, stored, tap, touch } from "./support/phone";
import { tagged } from "./support/tagged";

const onOneTap = () =>
  after(emptyMatch(), (now) => changeSettings(now, { activeGridId: "oneTap" }));

function centreOf(testId: string) {
  const { left, top, width, height } = StyleSheet.flatten(screen.getByTestId(testId).props.style);
  return { x: left + width / 2, y: top + height / 2 };
}

test("a flick leaves a fixed outcome alone, and still turns it into the other", async () => {
  await launch(onOneTap());
  await tap("tab-scouting");
  const [goal, offTarget] = [centreOf("cell-1-1"), centreOf("cell-1-3")];
  await touch("action-grid", goal, { ...goal, y: goal.y - 40 });
  await touch("action-grid", offTarget, { ...offTarget, y: offTarget.y - 40 });
  expect((await stored()).events).toMatchObject([{ adjective: "goal" }, { adjective: "onTarget" }]);
  expect(screen.getByTestId("score")).toHaveTextContent("FRA 1–0 CRO");
});

test("a tap that rolls stars or undoes a row of the last five", async () => {
  await launch(tagged(emptyMatch(), { side: "home" }, { side: "away" }));
  await tap("tab-scouting");
  // If it could be dragged, iOS would cancel the touch after 10 points.
  expect(screen.getByTestId("last-five-list").props.alwaysBounceVertical).toBe(false);
  await touch("last-five", { x: 305, y: 70 }, { x: 307, y: 84 });
  await touch("last-five", { x: 360, y: 18 }, { x: 362, y: 32 });
  expect((await stored()).events).toMatchObject([{ id: 1, starred: true }]);
});

test("a swipe in from the grid's edge leaves no event where the system takes it", async () => {
  await launch(onOneTap());
  await tap("tab-scouting");
  const { handlers } = getByGestureTestId("action-grid");
  const at = (x: number) => ({
    changedTouches: [{ id: 0, x, y: 20, absoluteX: x, absoluteY: 220 }],
  });
  await act(async () => handlers.onTouchesDown(at(6)));
  await act(async () => handlers.onTouchesMove(at(14)));
  await act(async () => handlers.onTouchesCancelled(at(14)));
  // A tab of an iPhone has no way back, so there the touch was a tag.
  expect((await stored()).events).toHaveLength(Platform.OS === "android" ? 0 : 1);
});

test("the plans, the score's menu and Help work on a phone", async () => {
  await launch(emptyMatch());
  await tap("tab-scouting", "plan-possession", "score-button", "goal-away");
  expect(await stored()).toMatchObject({
    events: [{ actionTypeId: "goal", playerId: null }],
    settings: [{ following: true, followBoard: "teams" }],
  });
  await tap("toast-dismiss", "open-help");
  expect(screen.getByTestId("help-slide")).toHaveTextContent(/only a slide gives a place/);
});
