import { fireEvent, screen } from "@testing-library/react-native";
import { findRow } from "@/rules/core/change";
import { emptyMatch, member } from "./support/matches";
import { launch, stored, tap } from "./support/phone";

async function type(testId: string, text: string) {
  fireEvent.changeText(await screen.findByTestId(testId), text);
}

test("the library edits a category and an action", async () => {
  await launch();
  await tap("open-library", "filter-1", "edit-category-1");
  await type("category-name", "Final third");
  await tap("confirm", "action-Cross", "add-adjective");
  await type("adjective-name-3", "cut back");
  await tap("remove-adjective-1", "adjective-success-2");
  expect(screen.getByTestId("flick-answer-success")).toHaveTextContent("cut back");
  await tap("show-adjective-accurate");
  await tap("confirm");
  expect(await screen.findByText("inaccurate · cut back · accurate")).toBeTruthy();
  expect(findRow((await stored()).categories, "attack")?.name).toBe("Final third");
});

test("the grid editor builds and renames a grid with a bound button", async () => {
  const tables = emptyMatch();
  await launch(tables);
  await tap("open-grids", "add-grid", "confirm", "pick-Shot", "slot-1-1", "variant-goal");
  await tap("bind-team-France", "bind-player-9", "rename-grid");
  await type("grid-name", "Giroud");
  await tap("confirm");
  const { grids, gridCells } = await stored();
  expect(grids.at(-1)).toMatchObject({ name: "Giroud", rows: 3, cols: 4 });
  expect(gridCells.at(-1)).toMatchObject({
    gridId: grids.at(-1)!.id,
    adjective: "goal",
    boundPlayerId: member(tables, "home", 9).id,
  });
});

test("a hidden action's cell offers to show it, with no text outside a Text", async () => {
  await launch();
  await tap("open-library", "hide-Pass", "back", "open-grids", "open-grid-Simple", "slot-1-1");
  const loose = screen.UNSAFE_root.findAll(
    ({ type, children }) =>
      String(type) === "View" && children.some((it) => typeof it === "string"),
  );
  expect(loose).toHaveLength(0);
  await tap("show-action");
  expect(findRow((await stored()).actionTypes, "pass")?.hidden).toBe(false);
});
