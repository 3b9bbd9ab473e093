import { HistoryScreen } from "./history";

export const logScreens = { History: HistoryScreen };
