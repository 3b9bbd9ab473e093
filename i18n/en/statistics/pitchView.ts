export const pitchView = {};
