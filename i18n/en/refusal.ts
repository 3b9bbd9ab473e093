export const refusal = {
  gone: "That is no longer in the match, so nothing was changed.",
  changedSince:
    "That cannot be undone, as it has been changed since. See: $t(safety.part.{{part}}).",
  shirtTakenSince: "That cannot be undone, as {{name}} now wears number {{number}}.",
  importedSince: "That cannot come back, as the club has been imported again since.",
  usedSince: "That cannot be undone, as it has been used since. See: $t(safety.part.{{part}}).",
  deletedSince:
    "That cannot come back, as something that it needs has been deleted since. See: $t(safety.part.{{part}}).",
  sameTeam: "The home and away teams must differ.",
  eventLimit: "A match holds up to {{limit, number}} events. Delete one to tag another.",
  tooLarge: "That is more than the phone can store and read back. Nothing was changed.",
  writeFailed: "Could not save, so the last change was taken back. Is the storage full?",
  noteEmpty: "The note is empty.",
  noteTooLong: "The note has {{length, number}} characters; the limit is {{limit, number}}.",
  notOnPitch:
    "That would make the {{minute}} substitution ({{entering}} for {{leaving}}) impossible: {{leaving}} is not on the pitch.",
  notReserve:
    "That would make the {{minute}} substitution ({{entering}} for {{leaving}}) impossible: {{entering}} is not a reserve.",
  alreadySentOff: "{{player}} cannot get a card at {{minute}}, after being sent off.",
  timeFormat: "Write the time as minutes and seconds, such as 7:05.",
  timeBare: "Is {{number}} minutes or seconds? Write minutes and seconds, such as {{number}}:00.",
  timeDigits: "Write the seconds with two digits, such as 7:05 or 7:50.",
  timeSeconds: "{{part}} is too many: seconds go up to 59.",
  timeTooLate: "The time cannot be later than {{limit}}.",
};
