import type { consequences as english } from "@/i18n/en/match/consequences";

export const consequences = {
  score: "Il punteggio passerà da {{from}} a {{to}}.",
  deletes: "Così elimini {{list}}.",
  recounted_one: "{{count, number}} evento già taggato conterà in modo diverso.",
  recounted_other: "{{count, number}} eventi già taggati conteranno in modo diverso.",
  orphanedButtons_one:
    "{{count, number}} pulsante è legato a un giocatore o a una squadra che elimini. D’ora in poi chiederà il giocatore.",
  orphanedButtons_other:
    "{{count, number}} pulsanti sono legati a un giocatore o a una squadra che elimini. D’ora in poi chiederanno il giocatore.",
  loosenedButtons_one:
    "{{count, number}} pulsante non registrerà più il suo aggettivo, finché non lo aggiungi di nuovo.",
  loosenedButtons_other:
    "{{count, number}} pulsanti non registreranno più il loro aggettivo, finché non lo aggiungi di nuovo.",
  lost: {
    events_one: "{{count, number}} evento",
    events_other: "{{count, number}} eventi",
    substitutions_one: "{{count, number}} cambio",
    substitutions_other: "{{count, number}} cambi",
    bookings_one: "{{count, number}} cartellino",
    bookings_other: "{{count, number}} cartellini",
    notes_one: "{{count, number}} nota",
    notes_other: "{{count, number}} note",
    kicks_one: "{{count, number}} rigore della serie finale",
    kicks_other: "{{count, number}} rigori della serie finale",
    ratings_one: "{{count, number}} voto",
    ratings_other: "{{count, number}} voti",
    judgments_one: "{{count, number}} giudizio",
    judgments_other: "{{count, number}} giudizi",
    conclusions_one: "{{count, number}} conclusione",
    conclusions_other: "{{count, number}} conclusioni",
    playerNotes_one: "{{count, number}} nota nella scheda di un giocatore",
    playerNotes_other: "{{count, number}} note nelle schede dei giocatori",
    videos_one: "{{count, number}} video collegato",
    videos_other: "{{count, number}} video collegati",
    places_one: "{{count, number}} posto da titolare",
    places_other: "{{count, number}} posti da titolare",
    savedPlaces_one: "{{count, number}} posto nella formazione salvata",
    savedPlaces_other: "{{count, number}} posti nella formazione salvata",
    teams_one: "{{count, number}} squadra",
    teams_other: "{{count, number}} squadre",
    players_one: "{{count, number}} giocatore",
    players_other: "{{count, number}} giocatori",
    formations_one: "{{count, number}} formazione salvata",
    formations_other: "{{count, number}} formazioni salvate",
  },
} satisfies typeof english;
