import { NAME_LENGTH } from "@/rules/core/naming";

export const library = {
  title: "Action library",
  add: "Add",
  all: "All",
  name: "Name",
  color: "Colour",
  category: "Category",
  newAction: "New action",
  editAction: "Edit action",
  editCategoryNamed: "Rename or recolour {{name}}",
  addTo: "Add an action to {{name}}",
  noActions: "No actions yet. Tap + to add one.",
  moveUp: "Move {{name}} up",
  moveDown: "Move {{name}} down",
  hide: "Hide",
  show: "Show",
  hideNamed: "Hide {{name}}",
  showNamed: "Show {{name}}",
  removeNamed: "Remove {{name}}",
  hidden: "Hidden from grids",
  hiddenHint: "This action is hidden from grids and menus. Its events still count.",
  asksLocation: "Asks for the location",
  isShot: "Is a shot, and goes on the shot map",
  everyTag: "Whatever the adjective, it counts as",
  goal: { never: "No goal", for: "Goal", against: "Own goal" },
  adjectives: "Adjectives",
  adjectivesHint:
    "Variants to choose from after the tap, such as “on target”. Mark those that change the score.",
  adjectiveNumber: "Adjective {{number}}",
  addAdjective: "Add adjective",
  hiddenAdjectives:
    "Hidden instead of removed, because events used them. Tap one to bring it back.",
  deleteTitle: "Delete “{{name}}”?",
  deleteMessage_one: "Its button leaves the grid too.",
  deleteMessage_other: "Its {{count}} buttons leave the grids too.",
  inUseTitle: "“{{name}}” cannot be deleted",
  inUseMessage_one:
    "{{count}} event uses it. Hide it instead? It leaves the grids, and stays in the log and the statistics.",
  inUseMessage_other:
    "{{count, number}} events use it. Hide it instead? It leaves the grids, and stays in the log and the statistics.",
  restore: "Restore presets",
  restoreTitle: "Restore the presets?",
  restoreMessage:
    "The four categories and the preset actions, adjectives and grids go back to how they were installed, goal marks included. Those that you added stay, and so does every event.",
  restored: "The presets are restored.",
  refusal: {
    nameEmpty: "The name is empty.",
    nameTooLong: `The name is too long: the limit is ${NAME_LENGTH} characters.`,
    categoryTaken: "Another category is already called “{{name}}”.",
    actionTaken: "Another action is already called “{{name}}”.",
    actionHidden: "A hidden action is already called “{{name}}”. Show it again in the library.",
    adjectiveTaken: "This action already has the adjective “{{name}}”.",
    adjectiveHidden:
      "Events still use a removed adjective called “{{name}}”. Choose another name, or add that one again.",
    actionInUse: "Events use this action ({{events, number}}), so it cannot be deleted.",
  },
};
