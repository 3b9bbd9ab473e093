import type { teams as english } from "@/i18n/en/teams";
import { LIMITS } from "@/rules/model";

export const teams = {
  title: "Squadre",
  add: "Aggiungi squadra",
  import: "Importa rosa",
  search: "Cerca per nome",
  empty: "Ancora nessuna squadra",
  emptyHint: "Aggiungi la tua squadra o importa una rosa di Premier League o Championship.",
  noneFound: "Nessuna squadra trovata",
  noneFoundHint: "Prova con meno lettere, oppure aggiungi o importa la squadra.",
  playerCount_one: "{{count}} giocatore",
  playerCount_other: "{{count}} giocatori",
  inMatch: "In partita",
  deleteNamed: "Elimina {{name}}",
  deleted: "Hai eliminato {{names}}",
  division: "Campionato, {{season}}",
  importNamed: "Importa {{name}}",
  imported: "Tra le tue squadre",
  noSquads: "Nessuna rosa da importare",
  squadsUnreadable:
    "Impossibile leggere le rose dei campionati. Puoi comunque aggiungere le tue squadre.",
  newTeam: "Nuova squadra",
  editTeam: "Modifica squadra",
  name: "Nome",
  code: "Sigla (3 lettere)",
  color: "Colore",
  addPlayer: "Aggiungi giocatore",
  addShirts: "Aggiungi maglie da 1 a {{last}}",
  noPlayersHint:
    "Aggiungi i giocatori uno alla volta. Se non conosci i nomi, aggiungi le maglie numerate e rinominale più tardi.",
  unnamedPlayer: "Giocatore {{number}}",
  newPlayer: "Nuovo giocatore",
  editPlayer: "Modifica giocatore",
  shirt: "Numero di maglia",
  position: "Ruolo",
  notes: "Note",
  hasNotes: "Con note",
  saveAndAdd: "Salva e aggiungi un altro",
  added: "Aggiunto: {{number}} {{name}}",
  done: "Fine",
  error: {
    nameBlank: "Scrivi un nome.",
    teamNameLong: `Il nome di una squadra ha al massimo ${LIMITS.teamName} caratteri.`,
    playerNameLong: `Il nome di un giocatore ha al massimo ${LIMITS.playerName} caratteri.`,
    code: "Scrivi esattamente 3 lettere, come ARS.",
    shirt: `Scrivi un numero intero da 1 a ${LIMITS.shirtNumber}.`,
    shirtTaken: "La maglia {{number}} è già di {{name}}.",
    teamInMatch:
      "{{name}} gioca la partita attuale e non si può eliminare finché non la sostituisci.",
    playerInMatch_one:
      "{{name}} ha {{count}} voce nella partita. Prima eliminala o riassegnala nel registro.",
    playerInMatch_other:
      "{{name}} ha {{count, number}} voci nella partita. Prima eliminale o riassegnale nel registro.",
  },
} satisfies typeof english;
