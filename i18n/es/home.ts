import type { home as english } from "@/i18n/en/home";

export const home = {
  wordmark: "Match Tagging",
  tagline: "Quién, qué, cuándo, dónde",
  emptyHint: "Prepara tu propio partido o prueba con la final del Mundial de 2018.",
  createMatch: "Crear partido",
  loadSample: "Cargar ejemplo",
  sampleUnreadable: "No se pudo leer el ejemplo. Puedes crear tu propio partido.",
  retag: "Etiquétalo tú",
  start: "Empezar a etiquetar",
  continue: "Seguir etiquetando",
  review: "Ver estadísticas",
  lineup: "Alineación",
  details: "Detalles",
  status: { setup: "Sin empezar", live: "En juego", paused: "En pausa", finished: "Finalizado" },
  tile: {
    teams: "Equipos",
    library: "Acciones",
    grids: "Cuadrículas",
    video: "Vídeo",
    patterns: "Jugadas",
    settings: "Ajustes",
  },
  replaceTitle: "¿Sustituir el partido actual?",
  replaceMessage: "Esta versión guarda un solo partido. Los equipos y las jugadas se conservan.",
  replace: "Sustituir",
} satisfies typeof english;
