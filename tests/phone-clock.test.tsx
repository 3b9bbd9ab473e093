import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { emptyMatch } from "./support/matches";
import { launch, stored, tap, touch } from "./support/phone";

test("the clock is set by touch and undone, and a kick joins the score", async () => {
  await launch(emptyMatch());
  await tap("tab-scouting", "period", "period-2");
  await touch("clock-button", { x: 10, y: 10 });
  fireEvent.changeText(await screen.findByTestId("clock-text"), "64.15");
  await tap("time-as-match");
  expect(screen.getByTestId("minute")).toHaveTextContent("65′");
  await waitFor(() => expect(screen.getByTestId("toast")).toHaveTextContent(/19:15/));
  await tap("toast-action");
  expect(screen.getByTestId("clock")).toHaveTextContent("00:00");

  await tap("period", "period-shootout", "player-away-10", "kick-scored", "back");
  expect(await screen.findByTestId("score")).toHaveTextContent("FRA 0–0 (0–1) CRO");
  expect((await stored()).kicks).toMatchObject([{ side: "away", scored: true }]);
});
