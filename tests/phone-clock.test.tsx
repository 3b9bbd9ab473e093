import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { format } from "date-fns";
import { MINUTE } from "@/rules/core/time";
import { running } from "./support/clock";
import { emptyMatch } from "./support/matches";
import { launch, stored, tap, touch } from "./support/phone";
import { tagged } from "./support/tagged";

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

test("a start time typed with Android's full stops moves the entries", async () => {
  const runningSince = Math.floor(Date.now() / MINUTE - 10) * MINUTE;
  const tables = tagged(emptyMatch(), { clockMs: MINUTE, createdAt: runningSince + MINUTE });
  await launch(running(tables, { runningSince }));
  await tap("tab-scouting", "period", "open-start-times");
  const typed = format(runningSince - 5 * MINUTE, "HH.mm");
  fireEvent.changeText(await screen.findByTestId("began-1"), typed);
  expect(screen.getByTestId("began-1-shifted")).toHaveTextContent("1 entry moves by 05:00.");
  await tap("confirm");
  expect((await stored()).events).toMatchObject([{ clockMs: 6 * MINUTE }]);
});
