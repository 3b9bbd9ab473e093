export const home = {
  wordmark: "Match Tagging",
  tagline: "Who, what, when, where",
  emptyHint: "Set up your own match, or try tagging on the 2018 World Cup final.",
  createMatch: "Create match",
  loadSample: "Load sample",
  sampleUnreadable: "The sample could not be read. You can still create your own match.",
  retag: "Tag it yourself",
  start: "Start tagging",
  continue: "Continue tagging",
  review: "See statistics",
  lineup: "Lineup",
  details: "Details",
  status: { setup: "Not started", live: "Live", paused: "Paused", finished: "Finished" },
  tile: {
    teams: "Teams",
    library: "Action library",
    grids: "Grids",
    video: "Video",
    patterns: "Patterns",
    settings: "Settings",
  },
  replaceTitle: "Replace the current match?",
  replaceMessage_one:
    "This version keeps one match at a time. Its {{count, number}} event will be deleted, with its notes, substitutions, bookings and video. Teams and patterns stay.",
  replaceMessage_other:
    "This version keeps one match at a time. Its {{count, number}} events will be deleted, with its notes, substitutions, bookings and video. Teams and patterns stay.",
  replace: "Replace",
};
