import { ShootoutScreen } from "./shootout";

export const clockScreens = { Shootout: ShootoutScreen };
