import type { settings as english } from "@/i18n/en/settings";

export const settings = {
  title: "Impostazioni",
  default: "Giocatore o squadra predefiniti",
  defaultTitle: "Predefinito",
  defaultHint:
    "Riceve ogni azione che tagghi, a meno che il pulsante non sia associato a qualcun altro.",
  noDefault: "Nessun predefinito",
  changeDefault: "Tocca per cambiare",
  defaultLeft: "Ha lasciato il campo. Tocca per cambiare",
  needsMatch: "Crea una partita dalla Home, poi scegli qui una delle sue squadre o un giocatore.",
  language: "Lingua",
  deviceLanguage: "Dispositivo",
  translated: "Lo spagnolo e l’italiano sono tradotti da un modello linguistico.",
  data: "I tuoi dati",
  export: "Esporta",
  exportLocked: "Bloccato: non è in questa versione",
  exportExplained:
    "Questa versione non consente di esportare. Lite conserva tutti i dati su questo dispositivo e non invia nulla.",
  reset: "Azzera l’app",
  resetHint: "Elimina la partita. Azioni, griglie e schemi restano.",
  resetWithTeams: "Elimina anche tutte le squadre e i giocatori",
  resetTitle: "Azzerare l’app in modo definitivo?",
  resetMatch: "La partita sarà eliminata.",
  resetNoMatch: "Non c’è nessuna partita da eliminare.",
  resetKeepsTeams: "Nessuna squadra sarà eliminata.",
  resetConfirm: "Azzera",
  resetDone: "L’app è stata azzerata.",
  credits: "Crediti",
  credit: {
    squads:
      "Rose: contributori di Wikipedia, voci dei club su Wikipedia in inglese al 9 novembre 2026, CC BY-SA 4.0. Riformattate; esclusi i giocatori senza numero di maglia.",
    sample:
      "Partita di esempio: formazioni da openfootball (CC0); momenti chiave secondo Pappalardo e Massucco (2019), Soccer match event dataset, registrato da Wyscout (CC BY 4.0). Secondi e coordinate sono approssimativi ed etichettati da un modello.",
    font: "Carattere: Barlow Condensed, © 2017 The Barlow Project Authors, SIL Open Font License 1.1.",
  },
} satisfies typeof english;
