export const clockScreens = {};
