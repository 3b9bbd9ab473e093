import { clock } from "./clock";
import { common } from "./common";
import { consequences } from "./consequences";
import { grids } from "./grids";
import { home } from "./home";
import { library } from "./library";
import { log } from "./log";
import { patterns } from "./patterns";
import { playerCard } from "./playerCard";
import { presets } from "./presets";
import { refusal } from "./refusal";
import { safety } from "./safety";
import { selection } from "./selection";
import { settings } from "./settings";
import { setup } from "./setup";
import { statistics } from "./statistics";
import { tagging } from "./tagging";
import { teams } from "./teams";
import { video } from "./video";

export const es = {
  common,
  refusal,
  presets,
  home,
  tagging,
  log,
  library,
  grids,
  teams,
  setup,
  settings,
  statistics,
  playerCard,
  patterns,
  video,
  safety,
  selection,
  consequences,
  clock,
};
