import { ShootoutScreen } from "./shootout";
import { StartTimesScreen } from "./startTimes";

export const clockScreens = { Shootout: ShootoutScreen, StartTimes: StartTimesScreen };
