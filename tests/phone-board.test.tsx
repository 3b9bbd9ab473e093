import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { launch, stored, tap } from "./support/phone";

function tapBoard(x: number, y: number) {
  const point = { x, y, absoluteX: x, absoluteY: y };
  fireGestureHandler(getByGestureTestId("board"), [
    { state: State.BEGAN, ...point },
    { state: State.END, ...point },
  ]);
}

test("a bounced tap places one player, who takes a label; Save shows a missing title", async () => {
  await launch();
  await tap("open-patterns", "new-pattern", "board-view-box", "tool-player");
  fireEvent(await screen.findByTestId("board-room"), "layout", {
    nativeEvent: { layout: { width: 360, height: 600 } },
  });
  await act(async () => {
    tapBoard(200, 300);
    tapBoard(204, 303);
    tapBoard(200, 100);
  });
  await tap("tool-label");
  await act(async () => tapBoard(200, 300));
  fireEvent.changeText(screen.getByTestId("token-label"), "GK ");
  await tap("confirm");
  expect(await screen.findByText("Give the pattern a title.")).toBeTruthy();

  fireEvent.changeText(screen.getByTestId("pattern-title"), "Corner");
  await tap("confirm");
  await waitFor(async () =>
    expect((await stored()).patterns).toMatchObject([
      { title: "Corner", view: "box", tokens: [{ label: "GK" }, { label: "2" }] },
    ]),
  );
});
