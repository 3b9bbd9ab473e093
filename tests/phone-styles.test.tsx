import { fireEvent, screen } from "@testing-library/react-native";
import { colors, textSizes, TOUCH } from "@/theme/tokens";
import { launch, tap } from "./support/phone";

test("class names become the styles that a phone shows", async () => {
  await launch();
  await tap("open-patterns");
  expect(await screen.findByRole("heading", { name: "Patterns" })).toHaveStyle({
    fontSize: textSizes.title,
    color: colors.ink.toLowerCase(),
  });

  // `h-11` is 44 points only if a rem is 16, as metro.config.js says.
  expect(screen.getByTestId("back")).toHaveStyle({ width: TOUCH, height: TOUCH });
  expect(screen.getByTestId("back")).not.toHaveStyle({ opacity: expect.any(Number) });
  fireEvent(screen.getByTestId("back"), "pressIn");
  expect(screen.getByTestId("back")).toHaveStyle({ opacity: expect.closeTo(0.6) });
});
