import { fireEvent, screen } from "@testing-library/react-native";
import { emptyMatch, member } from "./support/matches";
import { launch, stored, tap } from "./support/phone";

test("a club is imported, and one of its players renamed", async () => {
  await launch();
  await tap("open-teams", "import-team", "import-Arsenal", "back", "team-Arsenal", "shirt-1");
  fireEvent.changeText(screen.getByTestId("player-name"), " Raya ");
  await tap("confirm");
  expect(await screen.findByTestId("shirt-1")).toHaveTextContent(/^1RayaGoalkeeper$/);
  expect((await stored()).players[0]).toMatchObject({ name: "Raya", bundledId: "Arsenal:1" });
});

test("numbered shirts are named in the chosen language", async () => {
  await launch();
  await tap("open-settings", "language-es", "back", "open-teams", "add-team");
  fireEvent.changeText(screen.getByTestId("team-name"), "Visitantes");
  fireEvent.changeText(screen.getByTestId("team-code"), "vis");
  await tap("add-shirts");
  expect(await screen.findByText("18 jugadores")).toBeTruthy();
  expect((await stored()).players[6]).toMatchObject({ number: 7, name: "Jugador 7" });
});

test("Settings sets the default player", async () => {
  const tables = emptyMatch();
  await launch(tables);
  await tap("open-settings", "default-setting", "player-away-10");
  expect((await stored()).settings).toMatchObject([
    { defaultPlayerId: member(tables, "away", 10).id },
  ]);
});
