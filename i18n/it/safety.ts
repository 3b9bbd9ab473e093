import type { safety as english } from "@/i18n/en/safety";

export const safety = {
  title: "Dati illeggibili",
  intro: "L’app non è riuscita a leggere una parte dei dati salvati. Non li ha modificati.",
  reason: {
    failed: "Il telefono non ha fornito questi dati. Riprova, oppure riavvia il telefono.",
    damaged: "Questi dati sono danneggiati.",
    newer:
      "Questi dati sono stati salvati da una versione più recente dell’app. Aggiornala per aprirli.",
  },
  tryAgain: "Riprova",
  stillUnreadable: "Alcuni dati sono ancora illeggibili.",
  continue: "Continua con il resto",
  continueHint:
    "I dati illeggibili restano come sono e le modifiche che li toccherebbero vengono rifiutate. L’avviso rosso nella Home riporta qui.",
  continueReadOnly:
    "Puoi consultare tutto ma non modificare nulla, perché l’ultima modifica potrebbe essere salvata a metà. L’avviso rosso nella Home riporta qui.",
  banner: "Impossibile leggere: {{parts}}",
  locked:
    "Nessuna modifica: servono dati che non si possono leggere ($t(safety.part.{{part}})). Vedi l’avviso rosso nella Home.",
  startOver: "Azzera questi dati",
  startOverTitle: "Eliminare i dati illeggibili?",
  startOverMessage: "Non si può annullare.",
  startOverFailed: "Impossibile azzerare i dati, nulla è cambiato. La memoria è piena?",
  entriesGo_one: "Sarà eliminata anche {{count, number}} voce della partita che ne dipende.",
  entriesGo_other: "Saranno eliminate anche {{count, number}} voci della partita che ne dipendono.",
  part: {
    halfEntries: "Cambi e cartellini incompleti",
    kicks: "Calci di rigore",
    journal: "Ultima modifica",
    teams: "Squadre",
    players: "Giocatori",
    matches: "Dettagli della partita",
    matchPlayers: "Formazioni",
    categories: "Categorie",
    actionTypes: "Azioni",
    grids: "Griglie",
    gridCells: "Pulsanti delle griglie",
    events: "Eventi",
    substitutions: "Sostituzioni",
    bookings: "Cartellini",
    notes: "Note",
    noteDrafts: "Nota in sospeso",
    videos: "Collegamento al video",
    patterns: "Schemi",
    patternDrafts: "Disegni in sospeso",
    settings: "Impostazioni",
  },
  loss: {
    halfEntries: "Vengono eliminati.",
    kicks: "Vengono eliminati.",
    journal: "la parte non ancora salvata viene scartata.",
    teams: "le rose e la partita restano, con nomi di squadra da correggere.",
    players:
      "tutte le rose vengono svuotate. Gli eventi mantengono la squadra ma perdono il giocatore.",
    matches:
      "se possibile, la partita viene ricostruita dalle sue voci. Controlla i dettagli e quale squadra gioca in casa.",
    matchPlayers: "titolari, ruoli, note e voti dei giocatori vengono cancellati.",
    categories: "tornano i nomi e i colori iniziali.",
    actionTypes:
      "tornano quelle predefinite. Le tue restano solo se usate da qualche evento, con nomi da correggere.",
    grids: "tornano quelle predefinite e le tue vengono eliminate.",
    gridCells: "le griglie predefinite vengono riempite di nuovo e le tue svuotate.",
    events: "tutti gli eventi della partita vengono eliminati.",
    substitutions: "vengono eliminate tutte.",
    bookings: "vengono eliminati tutti.",
    notes: "vengono eliminate tutte.",
    noteDrafts: "viene eliminata.",
    videos: "allega di nuovo il video e imposta il calcio d’inizio.",
    patterns: "vengono eliminati tutti.",
    patternDrafts: "vengono eliminati tutti.",
    settings: "la lingua e il giocatore o la squadra predefiniti vengono reimpostati.",
  },
  standIn: {
    team: "Squadra recuperata {{number}}",
    action: "Azione recuperata {{number}}",
    adjective: "recuperato {{number}}",
  },
  takenBack_one: "Evento non salvato. La memoria è piena?",
  takenBack_other: "{{count, number}} eventi non salvati. La memoria è piena?",
  savingAgain_one:
    "Il salvataggio funziona di nuovo. Manca ancora {{count, number}} evento precedente.",
  savingAgain_other:
    "Il salvataggio funziona di nuovo. Mancano ancora {{count, number}} eventi precedenti.",
  retry: "Riprova",
  faultTitle: "Impossibile mostrare questa schermata",
  faultHint:
    "Tutto ciò che hai salvato è al sicuro e il cronometro, se avviato, continua a correre.",
  backToMatch: "Torna alla partita",
} satisfies typeof english;
