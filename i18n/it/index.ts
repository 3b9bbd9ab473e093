import { grids } from "@/i18n/it/library/grids";
import { library } from "@/i18n/it/library/library";
import { presets } from "@/i18n/it/library/presets";
import { log } from "@/i18n/it/log/log";
import { selection } from "@/i18n/it/log/selection";
import { card } from "@/i18n/it/match/card";
import { consequences } from "@/i18n/it/match/consequences";
import { match } from "@/i18n/it/match/match";
import { pitchView } from "@/i18n/it/statistics/pitchView";
import { statistics } from "@/i18n/it/statistics/statistics";
import { follow } from "@/i18n/it/tagging/follow";
import { tagging } from "@/i18n/it/tagging/tagging";
import { clock } from "./clock";
import { common } from "./common";
import { home } from "./home";
import { patterns } from "./patterns";
import { refusal } from "./refusal";
import { safety } from "./safety";
import { settings } from "./settings";
import { teams } from "./teams";
import { video } from "./video";

export const it = {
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
