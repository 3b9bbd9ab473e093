import { fireEvent, screen } from "@testing-library/react-native";
import { launch, stored, tap } from "./support/phone";

jest.mock("@/assets/data/sample.json", () => ({ home: "cut short" }));
jest.mock("@/assets/data/squads.json", () => {
  throw new Error("The asset is missing.");
});

test("unreadable assets disable Load sample and Import, and teams can still be made", async () => {
  await launch();
  expect(screen.getByTestId("load-sample")).toBeDisabled();
  expect(screen.getByText(/The sample could not be read/)).toBeTruthy();

  await tap("open-teams");
  expect(screen.getByTestId("import-team")).toBeDisabled();
  expect(screen.getByText(/The league squads could not be read/)).toBeTruthy();

  await tap("add-team");
  fireEvent.changeText(screen.getByTestId("team-name"), "Visitors");
  fireEvent.changeText(screen.getByTestId("team-code"), "VIS");
  await tap("add-shirts", "confirm");
  expect(await screen.findByTestId("team-Visitors")).toHaveTextContent(/18 players/);
  expect((await stored()).players).toHaveLength(18);
});
