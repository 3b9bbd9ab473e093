export const playerCard = {};
