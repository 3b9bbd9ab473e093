export const follow = {
  name: "Follow",
  following: "Follow: {{action}}",
  adjective: "Adjective",
  asks: "Ask each time",
  place: "With its place",
  start: "Each shirt records: {{action}}",
  makeFailure: "Make the last entry a failure",
  makeSuccess: "Make the last entry a success",
  noLongerGoal: "No longer a goal: {{entry}}",
  showList: "Last five, quick buttons and tabs",
  showShirts: "Back to the shirts",
};
