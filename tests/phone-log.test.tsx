import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { loggedMatch } from "./support/loggedMatch";
import { member } from "./support/matches";
import { launch, stored, tap } from "./support/phone";

test("an unfinished event is found in the log and mended", async () => {
  const tables = loggedMatch();
  await launch(tables);
  await tap("tab-log", "filter-unfinished");
  expect(screen.getByTestId("log-count")).toHaveTextContent("1");
  await tap("log-row", "player-away-10");
  fireEvent.changeText(screen.getByTestId("entry-time"), "10.30");
  await act(async () => fireGestureHandler(getByGestureTestId("entry-pitch"), [{ x: 0, y: 0 }]));
  await tap("confirm");
  expect(await screen.findByText("Nothing unfinished")).toBeTruthy();
  expect((await stored()).events[3]).toMatchObject({
    clockMs: 630_000,
    playerId: member(tables, "away", 10).id,
    x: 0,
    y: 0,
  });
});

test("a filter's sheet narrows the log, and only a long swipe deletes the row touched", async () => {
  await launch(loggedMatch());
  await tap("tab-log", "filter-action", "action-Shot");
  async function swipe(translationX: number) {
    fireEvent(screen.getByTestId("swipe-row"), "startShouldSetResponderCapture");
    await act(async () => fireGestureHandler(getByGestureTestId("swipe"), [{ translationX }]));
  }
  await swipe(-40);
  expect(screen.getByTestId("log-count")).toHaveTextContent("1");
  await swipe(-120);
  expect(await screen.findByText("Nothing matches")).toBeTruthy();
  expect((await stored()).events.map(({ id }) => id)).toEqual([1, 2, 4, 5]);
});

test("an entry is starred, and a deleted one comes back from the recent changes", async () => {
  const tables = loggedMatch();
  await launch(tables);
  await tap("tab-log", "filter-action", "action-Shot", "entry-star", "log-delete");
  await tap("open-history", "history-undo-1");
  expect(await screen.findByText("Nothing to undo")).toBeTruthy();
  expect((await stored()).events[2]).toEqual({ ...tables.events[2], starred: true });
});

test("Moves draws the chosen shot's move", async () => {
  await launch(loggedMatch());
  await tap("tab-statistics", "view-pitch", "map-subject", "map-moves", "move-row");
  expect(screen.getByTestId("move-row")).toHaveTextContent(/Mbappé · goal/);
  expect(screen.getByTestId("pitch-shirt", { includeHiddenElements: true })).toHaveTextContent(
    "10",
  );
});
