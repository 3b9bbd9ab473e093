import { fireEvent, screen } from "@testing-library/react-native";
import { emptyMatch, member, sampleMatch } from "./support/matches";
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

test("a player is added by his number alone, and is called after the next one", async () => {
  await launch();
  await tap("open-teams", "add-team");
  fireEvent.changeText(screen.getByTestId("team-name"), "Visitors");
  await tap("add-player");
  await tap("confirm");
  expect((await stored()).players).toMatchObject([{ number: 1, name: "Player 1" }]);
  await tap("shirt-1");
  fireEvent.changeText(screen.getByTestId("player-number"), "40");
  await tap("confirm");
  expect((await stored()).players).toMatchObject([{ number: 40, name: "Player 40" }]);
});

test("another name for a player with entries says whose they become, and can be undone", async () => {
  const before = sampleMatch();
  await launch(before);
  await tap("open-teams", "team-France", "shirt-6");
  fireEvent.changeText(screen.getByTestId("player-name"), "Ada Quill");
  await tap("confirm");
  expect(await screen.findByTestId("toast")).toHaveTextContent(/from Pogba to Quill/);
  await tap("toast-action");
  expect((await stored()).players).toEqual(before.players);
});

test("an overlong sheet is refused, and the next one's lines can be left out", async () => {
  await launch();
  await tap("open-teams", "add-team", "paste-sheet");
  fireEvent.changeText(screen.getByTestId("team-name"), "Visitors");
  fireEvent.changeText(screen.getByTestId("sheet-text"), "7 Quill\n".repeat(501));
  expect(await screen.findByText(/none of it was taken/)).toBeTruthy();
  fireEvent.changeText(screen.getByTestId("sheet-text"), "7 Quill\n9 Renner");
  await tap("sheet-player-7", "confirm");
  expect((await stored()).players).toMatchObject([{ number: 9, name: "Renner" }]);
});
