import { mediaLayout } from "./mediaLayout";

test.each([
  [390, 300, 390, true],
  [360, 200, 316, false],
  [360, 145, 257, false],
  [360, 100, 177, false],
  [440, 160, 284, true],
])("a box of %d×%d has a picture %d wide", (width, height, across, scrubber) => {
  expect(mediaLayout({ width, height })).toMatchObject({ picture: { width: across }, scrubber });
});
