import { act, screen, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { emptyMatch, member } from "./support/matches";
import { launch, stored, tap, touch } from "./support/phone";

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
