import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/app/App";
import * as describing from "@/i18n/describe";
import { useStartup } from "@/state/startup";
import { longMatch, toStored } from "./support/matches";
import { launch, stored, tap } from "./support/phone";

test("damaged data has its screen and its banner until it is started over", async () => {
  const tables = longMatch(3);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries({ ...(await toStored(tables)), teams: "{" }));
  useStartup.setState(useStartup.getInitialState());
  render(<App />);
  await screen.findByText("This data is damaged.", {}, { timeout: 30_000 });
  await tap("continue-with-rest", "open-unreadable");
  fireEvent.press(screen.getByTestId("start-over"));
  expect(await AsyncStorage.getItem("teams")).toBe("{");
  await tap("confirm");
  expect(await screen.findByText(/^Recovered team 1 .* Recovered team 2$/)).toBeTruthy();
  expect(screen.queryByTestId("open-unreadable")).toBeNull();
  expect((await stored()).events).toEqual(tables.events);
});

test("two taps on Confirm that arrive together make one change", async () => {
  await launch(longMatch(3));
  fireEvent.press(screen.getByTestId("load-sample"));
  const setItem = jest.mocked(AsyncStorage.setItem).mockClear();
  const confirm = screen.getByTestId("confirm");
  await act(async () => [confirm, confirm].forEach((button) => fireEvent.press(button)));
  await screen.findByText("France 4–2 Croatia");
  expect(setItem.mock.calls.filter(([key]) => key === "matches")).toHaveLength(1);
});

test("a render error leads back to the match", async () => {
  await launch(longMatch(3));
  const report = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const title = jest.spyOn(describing, "entryTitle").mockImplementation(() => {
    throw new Error("Cannot be drawn");
  });
  await tap("tab-scouting");
  expect(screen.getByText("This screen could not be shown")).toBeTruthy();
  title.mockRestore();
  report.mockRestore();
  await tap("back-to-match", "cell-1-1");
  expect((await stored()).events).toHaveLength(4);
});
