import { grids } from "@/i18n/es/library/grids";
import { library } from "@/i18n/es/library/library";
import { presets } from "@/i18n/es/library/presets";
import { log } from "@/i18n/es/log/log";
import { selection } from "@/i18n/es/log/selection";
import { card } from "@/i18n/es/match/card";
import { consequences } from "@/i18n/es/match/consequences";
import { match } from "@/i18n/es/match/match";
import { pitchView } from "@/i18n/es/statistics/pitchView";
import { statistics } from "@/i18n/es/statistics/statistics";
import { follow } from "@/i18n/es/tagging/follow";
import { tagging } from "@/i18n/es/tagging/tagging";
import { clock } from "./clock";
import { common } from "./common";
import { home } from "./home";
import { patterns } from "./patterns";
import { refusal } from "./refusal";
import { safety } from "./safety";
import { settings } from "./settings";
import { teams } from "./teams";
import { video } from "./video";

export const es = {
  common,
  refusal,
  teams,
  library: { ...library, grids, presets },
  match: { ...match, card, consequences },
  clock,
  tagging: { ...tagging, follow },
  log: { ...log, selection },
  statistics: { ...statistics, pitchView },
  video,
  patterns,
  safety,
  settings,
  home,
};
