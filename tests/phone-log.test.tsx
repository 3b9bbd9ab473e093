import { fireEvent, screen } from "@testing-library/react-native";
import { loggedMatch } from "./support/loggedMatch";
import { member } from "./support/matches";
import { launch, stored, tap, touch } from "./support/phone";

test("an unfinished event is found in the log and mended", async () => {
  const tables = loggedMatch();
  await launch(tables);
  await tap("tab-log", "filter-unfinished");
  expect(screen.getByTestId("log-count")).toHaveTextContent("1");
  await tap("log-row", "player-away-10");
  fireEvent.changeText(screen.getByTestId("entry-time"), "10.30");
  await touch("entry-pitch", { x: 0, y: 0 });
  await tap("confirm");
  expect(await screen.findByText("Nothing unfinished")).toBeTruthy();
  expect((await stored()).events[3]).toMatchObject({
    clockMs: 630_000,
    playerId: member(tables, "away", 10).id,
    x: 0,
    y: 0,
  });
});
