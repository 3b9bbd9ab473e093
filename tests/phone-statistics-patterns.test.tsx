import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { emptyMatch } from "./support/matches";
import { launch, stored, tap } from "./support/phone";
import { tagged } from "./support/tagged";

async function saveAs(title: string) {
  fireEvent.changeText(await screen.findByTestId("pattern-title"), title);
  await tap("confirm");
  await waitFor(async () => expect((await stored()).patterns).toMatchObject([{ title }]));
}

test("every page of Statistics draws a player's shots, and a tap rates him", async () => {
  const shot = { side: "home", number: 10, adjective: "onTarget", x: 0.9, y: 0.5 } as const;
  await launch(tagged(emptyMatch(), shot, shot, { ...shot, adjective: "goal" }));
  await tap("tab-statistics", "summary-home-onTarget");
  expect(screen.getByTestId("picked-count")).toHaveTextContent("3");
  expect(
    await screen.findByLabelText("Minutes 1 to 5, France 3, Croatia 0, Goals France 1"),
  ).toBeTruthy();
  expect(screen.getByLabelText("Chances (xG) through the match, FRA 0.56")).toBeTruthy();
  await tap("span", "span-1", "summary-home-onTarget", "map-these");
  expect(screen.getByTestId("zone-3-2")).toHaveTextContent("3");
  await tap("map-marks");
  expect(screen.getByTestId("mark-key-home")).toHaveTextContent("GoalOn target");
  await tap("view-counts");
  expect(await screen.findByTestId("count-home-Shot:on target")).toHaveTextContent("2");
  await tap("players-by-Shot");
  expect(await screen.findByTestId("player-detail-home-10")).toHaveTextContent(
    "goal 1 · on target 2",
  );
  await tap("view-players", "players-rate", "rate-home-1-7", "players-rate");
  expect(screen.getByTestId("rating-home-1")).toHaveTextContent("7");
  expect(await screen.findByTestId("shots-home-10")).toHaveTextContent("3");
});

test("a stroke that the system interrupts is kept, saved and renamed", async () => {
  await launch();
  await tap("open-patterns", "new-pattern");
  fireEvent(await screen.findByTestId("board-room"), "layout", {
    nativeEvent: { layout: { width: 360, height: 600 } },
  });
  await act(async () =>
    fireGestureHandler(getByGestureTestId("board"), [
      { state: State.BEGAN, x: 0, y: 600 },
      { state: State.ACTIVE, x: 360, y: 0 },
      { state: State.CANCELLED, x: 360, y: 0 },
    ]),
  );
  await saveAs("Switch of play");
  expect((await stored()).patterns[0]!.strokes).toMatchObject([
    {
      tool: "line",
      points: [
        [0, 0],
        [1, 1],
      ],
    },
  ]);
  await tap("rename-pattern");
  await saveAs("Long diagonal");
});
