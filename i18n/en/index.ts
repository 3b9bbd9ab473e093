import { grids } from "@/i18n/en/library/grids";
import { library } from "@/i18n/en/library/library";
import { presets } from "@/i18n/en/library/presets";
import { log } from "@/i18n/en/log/log";
import { selection } from "@/i18n/en/log/selection";
import { card } from "@/i18n/en/match/card";
import { consequences } from "@/i18n/en/match/consequences";
import { match } from "@/i18n/en/match/match";
import { pitchView } from "@/i18n/en/statistics/pitchView";
import { statistics } from "@/i18n/en/statistics/statistics";
import { follow } from "@/i18n/en/tagging/follow";
import { tagging } from "@/i18n/en/tagging/tagging";
import { clock } from "./clock";
import { common } from "./common";
import { home } from "./home";
import { patterns } from "./patterns";
import { refusal } from "./refusal";
import { safety } from "./safety";
import { settings } from "./settings";
import { teams } from "./teams";
import { video } from "./video";

export const en = {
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
