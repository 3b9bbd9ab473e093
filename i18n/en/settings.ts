export const settings = {
  title: "Settings",
  default: "Default player or team",
  defaultTitle: "Default",
  defaultHint:
    "The default is credited with every action you tag, unless its button is bound to someone else.",
  noDefault: "No default",
  changeDefault: "Tap to change",
  defaultLeft: "Has left the pitch. Tap to change",
  needsMatch: "Create a match on Home, then choose one of its teams or players here.",
  language: "Language",
  deviceLanguage: "Device",
  translated: "Spanish and Italian are model-translated.",
  data: "Your data",
  export: "Export",
  exportLocked: "Locked: not in this version",
  exportExplained:
    "Export is not in this version. Lite keeps all your data on this device and sends nothing out.",
  reset: "Reset app",
  resetHint: "Deletes the match. Your actions, grids and patterns stay.",
  resetWithTeams: "Also delete all teams and players",
  resetTitle: "Reset the app for good?",
  resetMatch: "The match will be deleted.",
  resetNoMatch: "There is no match to delete.",
  resetKeepsTeams: "No team will be deleted.",
  resetConfirm: "Reset",
  resetDone: "The app has been reset.",
  credits: "Credits",
  credit: {
    squads:
      "Squads: Wikipedia contributors, English Wikipedia club articles as of 9 November 2026, CC BY-SA 4.0. Reformatted; players without a shirt number left out.",
    sample:
      "Sample match: line-ups from openfootball (CC0); key moments after Pappalardo and Massucco (2019), Soccer match event dataset, recorded by Wyscout (CC BY 4.0). Seconds and coordinates are approximate and model-labelled.",
    font: "Font: Barlow Condensed, © 2017 The Barlow Project Authors, SIL Open Font License 1.1.",
  },
};
