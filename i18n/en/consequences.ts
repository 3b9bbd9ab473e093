export const consequences = {};
