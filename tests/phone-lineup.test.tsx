import { fireEvent, screen } from "@testing-library/react-native";
import { withClubs } from "./support/league";
import { emptyMatch, member, sampleMatch } from "./support/matches";
import { launch, stored, tap } from "./support/phone";
import { CROATIA } from "./support/sheets";

test("a match is set up, and its lineup is saved as a formation", async () => {
  await launch(withClubs(["Arsenal", "Chelsea"]));
  await tap("create-match", "home-team", "pick-Arsenal", "away-team", "pick-Chelsea", "confirm");
  await tap("lineup-home-7", "save-formation");
  fireEvent.changeText(screen.getByTestId("formation-home"), "4-3-3");
  await tap("confirm");
  expect(screen.getByTestId("starters-home")).toHaveTextContent("1/11");
  expect((await stored()).teams).toMatchObject([
    { formation: "4-3-3", savedLineup: [{ status: "starter" }] },
    { savedLineup: [] },
  ]);
});

test("the calendar changes the match's date", async () => {
  await launch(sampleMatch());
  await tap("edit-match", "match-date", "calendar-nextMonth", "day-2018-08-01", "confirm");
  expect((await stored()).matches).toMatchObject([{ date: "2018-08-01" }]);
});

test("the player card saves a role and a rating", async () => {
  const tables = emptyMatch();
  await launch(tables);
  await tap("open-lineup", "card-home-10", "role-ST");
  fireEvent.changeText(screen.getByTestId("player-rating"), "9");
  await tap("confirm");
  expect((await stored()).matchPlayers).toContainEqual(
    expect.objectContaining({ id: member(tables, "home", 10).id, role: "ST", rating: 9 }),
  );
});

test("a pasted sheet sets a lineup, whose shirts swap on the pitch", async () => {
  await launch(emptyMatch());
  await tap("open-lineup", "paste-away");
  fireEvent.changeText(screen.getByTestId("sheet-text"), CROATIA);
  expect(screen.getByTestId("sheet-summary")).toHaveTextContent(/14 players · 11 starters/);
  await tap("sheet-player-20", "sheet-who-12", "sheet-is-new");
  expect(screen.getByTestId("sheet-summary")).toHaveTextContent(/13 players.*New: Kalinić/);
  await tap("confirm", "open-pitch", "pitch-team-away", "spot-away-17", "spot-away-9");
  expect(member(await stored(), "away", 9)).toMatchObject({ status: "starter", role: "ST" });
});
