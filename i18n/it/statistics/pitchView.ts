import type { pitchView as english } from "@/i18n/en/statistics/pitchView";

export const pitchView = {
  menu: { team: "Squadra", subject: "Mostra", player: "Giocatore" },
  bothTeams: "Entrambe",
  allPlayers: "Tutti",
  byAction: "Per azione",
  moves: "Manovre",
  drawing: { zones: "Zone", marks: "Punti", links: "Rete di passaggi" },
  attacks: "{{team}}\u00a0attacca\u00a0→",
  directions: "{{home}}\u00a0attacca\u00a0→, {{away}}\u00a0←",
  noEvents: "nessun evento",
  allPlaced_one: "{{count, number}} evento, con posizione",
  allPlaced_other: "{{count, number}} eventi, tutti con posizione",
  someUnplaced_one: "{{count, number}} evento, senza posizione",
  someUnplaced_other: "{{count, number}} eventi, {{unplaced, number}} senza posizione",
  needsPlaces:
    "Le zone richiedono la posizione in tre eventi su quattro. Trascina dalla maglia mentre tagghi, o aggiungila nel registro.",
  goal: "Gol",
  ownGoal: "Autogol",
  unrated: "Senza esito",
  otherShot: "Altri",
  dots: "Più grande è il punto, più sono gli eventi.",
  dotsOfPasses:
    "Più grande il punto, più eventi. Toccane uno per vedere dove sono andati i passaggi.",
  arrows: "La freccia indica dove è andato un passaggio collegato.",
  linked: "Passaggi precisi con ricevente: {{linked, number}} su {{passes, number}}",
  linkHint:
    "Un passaggio è collegato se un compagno fa l’evento successivo della squadra entro 6 secondi, o è il prossimo che segui.",
  allLinks: "Mostra tutte le {{links, number}} connessioni",
  atAverage: "Ogni giocatore è nella media delle sue posizioni.",
  inFormation:
    "I giocatori sono schierati come in formazione, perché pochi passaggi hanno la posizione.",
  eleven: "In campo al {{minute}} ({{number}} di {{total}})",
  earlier: "I giocatori di prima",
  later: "I giocatori di dopo",
  origin: { setPiece: "Da fermo", afterLoss: "Su palla persa", openPlay: "Su azione" },
  originsOf: "Totali per origine: {{periods}}",
  lostBy: "Su palla persa da {{who}}",
  touches_one: "Solo il tiro",
  touches_other: "{{count}} tocchi",
  lastTouches: "Gli ultimi {{shown}} di {{touches}} tocchi",
  unplaced: "{{unplaced}} senza posizione",
  noShots: "Nessun tiro in questa parte della partita.",
  watchClip: "Guarda la clip di {{shot}}, {{minute}}",
  needs: {
    shots: "Tagga i tiri di questa squadra in Scouting, ognuno con la sua posizione.",
    follow: "Attiva Segui in Scouting e tocca le maglie di questa squadra quando ricevono palla.",
    followBoth:
      "Segui le maglie di entrambe le squadre in Scouting, e tagga angoli e punizioni con i pulsanti.",
    losses:
      "Tagga le palle perse o i passaggi sbagliati, oppure segui la palla da una squadra all’altra.",
    other: "Taggalo in Scouting, o scegli altro qui sopra.",
  },
} satisfies typeof english;
