export const selection = {
  filters: "Filters",
  unfinished: "Unfinished",
  player: "Player",
  allPlayers: "All players",
  time: "Time",
  action: "Action",
  allActions: "All actions",
  outcome: "Outcome",
  anyOutcome: "Any outcome",
  adjectivesOf: "Adjectives of {{action}}",
  remove: "{{part}}. Removes this filter",
};
