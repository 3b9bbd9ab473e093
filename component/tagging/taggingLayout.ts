import type { EdgeInsets } from "react-native-safe-area-context";
import { cutLeft, cutTop, type Box, type Size } from "@/component/ui/box";
import { LIMITS } from "@/rules/core/model";
import { HALF } from "@/rules/tagging/picker";
import { TOUCH } from "@/theme/tokens";

/** In the sheet's own frame. On a phone `body`, `shirts` and `pitch` are one box, and take turns. */
export type SheetLayout = {
  header: Box;
  /** Under the header: the adjectives and the menus. */
  body: Box;
  /** The last five, and the quick buttons if `quickInList`, for want of a row of their own. */
  list: Box;
  quickInList: boolean;
  shirts: Box;
  /** The part of `shirts` that they stand in, from its corner: clear of Android's back gesture. */
  standing: Box;
  pitch: Box;
  /** Whether the shirts and the pitch are always open, as on a tablet. */
  showsBoth: boolean;
};

type Bars = {
  clock: Box;
  chips: Box;
  /** For toasts, prompts and hints, so that none of them covers a control. */
  notice: Box;
};

export type TaggingLayout = Bars & {
  /** The quick buttons. */
  quick?: Box;
  grid: Box;
  /** It runs to the foot of the screen. */
  sheet: Box;
  inSheet: SheetLayout;
  media?: Box;
  /** Whether the notice lies over the video, for want of a row of its own. */
  noticeOverlies?: boolean;
};

/** `footer` is the height of the tab bar, if there is one. `video` is the rows of the grid beside one. */
export type Room = {
  screen: Size;
  insets: EdgeInsets;
  footer: number;
  /** How far in from each side edge the system takes a touch that slides. */
  backGesture: number;
  video?: { gridRows: number };
};

const SMALLEST_GRID = LIMITS.gridRows * TOUCH;
const SMALLEST_SHEET = (1 + HALF.rows) * TOUCH;
/** Taller cells and shirts would only lengthen the thumb's way between them. */
const TALLEST = { grid: 288, sheet: 360 };
const NARROWEST_BOARD = (2 * HALF.cols + 1) * TOUCH;
const NARROWEST_BARS = 320;
const PICTURE_SHAPE = 9 / 16;
/** What a notice over the video leaves free on its right, for the video's controls. */
const VIDEO_CONTROLS = 2 * TOUCH;

export function isTablet({ width, height }: Size): boolean {
  return Math.min(width, height) >= 640;
}

function stackedBars(box: Box): [Bars, Box] {
  const [clock, belowClock] = cutTop(box, TOUCH);
  const [chips, belowChips] = cutTop(belowClock, TOUCH);
  const [notice, rest] = cutTop(belowChips, TOUCH);
  return [{ clock, chips, notice }, rest];
}

function noticeOver(media: Box): Pick<TaggingLayout, "media" | "notice" | "noticeOverlies"> {
  return {
    media,
    notice: { ...media, width: media.width - VIDEO_CONTROLS, height: TOUCH },
    noticeOverlies: true,
  };
}

type Sheet = Pick<TaggingLayout, "sheet" | "inSheet">;

/** `shirts` lies in `sheet`. They keep as far from the back gesture as their least width allows. */
function standingIn(sheet: Box, shirts: Box, { screen, backGesture }: Room): Box {
  const fromLeft = sheet.left + shirts.left;
  const left = Math.max(0, backGesture - fromLeft);
  const right = Math.max(0, backGesture - (screen.width - fromLeft - shirts.width));
  const share = Math.min(1, Math.max(0, shirts.width - NARROWEST_BOARD) / (left + right || 1));
  const width = shirts.width - (left + right) * share;
  return { left: left * share, top: 0, width, height: shirts.height };
}

/** The tab bar lies over its foot at rest, and gives way to a question. */
function phoneSheet(box: Box, room: Room, quick?: Box): Sheet & Pick<TaggingLayout, "quick"> {
  const { insets, footer } = room;
  const whole = { ...box, left: 0, top: 0 };
  const [header, body] = cutTop(whole, Math.min(TOUCH + 6, box.height / (1 + HALF.rows)));
  const list = { ...whole, height: box.height - Math.max(0, footer - insets.bottom) };
  const sheet = { ...box, height: box.height + insets.bottom };
  const boards = { shirts: body, standing: standingIn(box, body, room), pitch: body };
  return {
    quick,
    sheet,
    inSheet: { header, body, list, quickInList: !quick, ...boards, showsBoth: false },
  };
}

/** From the top down: the video, the bars, the quick buttons, the grid, the sheet. */
function upright(safe: Box, room: Room): TaggingLayout {
  const smallestGrid = (room.video?.gridRows ?? LIMITS.gridRows) * TOUCH;
  const spare = safe.height - 3 * TOUCH - smallestGrid - SMALLEST_SHEET;
  const picture = Math.round(safe.width * PICTURE_SHAPE);
  const overlies = room.video !== undefined && spare < picture;
  const mediaHeight = !room.video
    ? 0
    : overlies
      ? Math.max(TOUCH, spare + TOUCH)
      : Math.min(spare, picture + TOUCH);
  const [media, belowMedia] = cutTop(safe, mediaHeight);
  const [bars, belowBars] = stackedBars(belowMedia);
  const free = overlies ? cutTop(belowMedia, 2 * TOUCH)[1] : belowBars;
  const quickHeight = !room.video && spare >= TOUCH ? TOUCH : 0;
  const share = SMALLEST_SHEET / (smallestGrid + SMALLEST_SHEET);
  const [aboveSheet, sheet] = cutTop(
    free,
    free.height - Math.min(TALLEST.sheet, Math.floor((free.height - quickHeight) * share)),
  );
  const unused = Math.max(0, aboveSheet.height - quickHeight - TALLEST.grid);
  const [quick, grid] = cutTop(cutTop(aboveSheet, unused)[1], quickHeight);
  return {
    ...bars,
    notice: { ...bars.notice, height: TOUCH + unused },
    grid,
    ...phoneSheet(sheet, room, quickHeight ? quick : undefined),
    ...(overlies ? noticeOver(media) : room.video && { media }),
  };
}

/** The grid on the left, under the bars or the video; the quick buttons and the sheet on the right. */
function landscape(safe: Box, room: Room): TaggingLayout {
  const [left, right] = cutLeft(safe, Math.round(safe.width / 2));
  if (!room.video) {
    const [bars, below] = stackedBars(left);
    const grid = { ...below, height: below.height - Math.max(0, room.footer - room.insets.bottom) };
    const [quick, sheet] = cutTop(right, TOUCH);
    const fits = sheet.height >= SMALLEST_SHEET;
    return { ...bars, grid, ...(fits ? phoneSheet(sheet, room, quick) : phoneSheet(right, room)) };
  }
  const spare = left.height - room.video.gridRows * TOUCH;
  const [media, grid] = cutTop(
    left,
    Math.min(spare, Math.round(left.width * PICTURE_SHAPE) + TOUCH),
  );
  const [bars] = stackedBars(right);
  return { ...bars, grid, ...phoneSheet(cutTop(right, 2 * TOUCH)[1], room), ...noticeOver(media) };
}

/** The shirts and the pitch side by side, with the questions above them or, if it is wide, beside. */
function tabletSheet(box: Box, room: Room, wide: boolean): Sheet {
  const { insets, footer } = room;
  const whole = {
    ...box,
    left: 0,
    top: 0,
    height: box.height - Math.max(0, footer - insets.bottom),
  };
  const [panel, boards] = wide
    ? cutLeft(whole, Math.round(whole.width * 0.3))
    : cutTop(whole, Math.round(whole.height * 0.48));
  const [header, body] = cutTop(panel, TOUCH + 6);
  const [shirts, pitch] = cutLeft(boards, Math.round(boards.width / 2));
  const sheet = { ...box, height: box.height + insets.bottom };
  const open = { shirts, standing: standingIn(box, shirts, room), pitch, showsBoth: true };
  return { sheet, inSheet: { header, body, list: body, quickInList: true, ...open } };
}

function tablet(safe: Box, room: Room): TaggingLayout {
  const wide = safe.width > safe.height;
  const [top, sheet] = cutTop(
    safe,
    Math.round(safe.height * (wide ? 0.5 : room.video ? 0.45 : 0.38)),
  );
  const below = tabletSheet(sheet, room, wide);
  if (!room.video) {
    const [row, belowRow] = cutTop(top, TOUCH);
    const [clock, chips] = cutLeft(row, row.width / 2);
    const [notice, grid] = cutTop(belowRow, TOUCH);
    return { clock, chips, notice, grid, ...below };
  }
  const [beside, gridBelow] = cutTop(
    top,
    wide ? top.height : top.height - SMALLEST_GRID - TOUCH / 2,
  );
  const [media, side] = cutLeft(
    beside,
    wide ? Math.round(beside.width * 0.55) : beside.width - NARROWEST_BARS,
  );
  const [bars, gridBeside] = stackedBars(side);
  return { ...bars, media, grid: wide ? gridBeside : gridBelow, ...below };
}

/** It never depends on the step, so that no button moves while tagging. */
export function taggingLayout(room: Room): TaggingLayout {
  const { screen, insets } = room;
  const { left, top } = insets;
  const safe = {
    left,
    top,
    width: screen.width - left - insets.right,
    height: screen.height - top - insets.bottom,
  };
  if (isTablet(screen)) return tablet(safe, room);
  return screen.width <= screen.height ? upright(safe, room) : landscape(safe, room);
}
