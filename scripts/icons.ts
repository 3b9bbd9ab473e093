// Draws the app's icons and splash picture into assets/images. Run it with `npx tsx scripts/icons.ts`.
import { chromium } from "@playwright/test";
import { chromiumPath } from "../tests/support/browser";
import { colors } from "../theme/tokens";

const { night, grass, white, coral } = colors;

const SEAMS = [0, 72, 144, 216, 288].map(
  (angle) => `<g transform="rotate(${angle})">
    <path d="M0 -9V-17" stroke="${night}" stroke-width="1.5"/>
    <path d="M0 -16 8.5 -22 6 -27H-6L-8.5 -22Z" fill="${night}"/>
  </g>`,
);

/** A ball in a map pin, standing on the centre spot. It lies within 50 of the origin. */
const MARK = `
  <path d="M-27 12H27L38 32H-38Z" fill="${grass}" stroke="${grass}" stroke-width="2" stroke-linejoin="round"/>
  <g fill="none" stroke="${white}" stroke-width="1.1" opacity="0.85">
    <path d="M-25.5 14H25.5L34.3 30H-34.3Z M0 14V30"/>
    <ellipse cy="22" rx="12" ry="4.4"/>
  </g>
  <path d="M0 23C-11 9-24-2-24-17a24 24 0 0 1 48 0c0 15-13 26-24 40Z" fill="${coral}"/>
  <g transform="translate(0 -17) scale(0.66)">
    <clipPath id="ball"><circle r="25.5"/></clipPath>
    <circle r="27" fill="${white}"/>
    <path d="M0 -9 8.6 -2.8 5.3 7.3 -5.3 7.3 -8.6 -2.8Z" fill="${night}"/>
    <g clip-path="url(#ball)">${SEAMS.join("")}</g>
  </g>`;

/** `span` is the picture's width in the mark's units. Android crops its two to a circle. */
const PICTURES = [
  { name: "icon", pixels: 1024, span: 104, ground: night },
  { name: "favicon", pixels: 96, span: 88, ground: night },
  { name: "adaptive-icon", pixels: 1024, span: 172, ground: "none" },
  { name: "splash", pixels: 1024, span: 136, ground: "none" },
];

async function draw() {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage();
  for (const { name, pixels, span, ground } of PICTURES) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(
      `<svg viewBox="${-span / 2} ${-span / 2 - 4} ${span} ${span}"
        style="position: fixed; inset: 0; background: ${ground}">${MARK}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void draw();
