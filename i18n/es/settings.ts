import type { settings as english } from "@/i18n/en/settings";

export const settings = {
  title: "Ajustes",
  default: "Jugador o equipo predeterminado",
  defaultTitle: "Predeterminado",
  defaultHint: "Se le asigna cada acción que etiquetes, salvo que su botón esté vinculado a otro.",
  noDefault: "Sin predeterminado",
  changeDefault: "Toca para cambiar",
  defaultLeft: "Ya no está en el campo. Toca para cambiar",
  needsMatch: "Crea un partido en Inicio y elige aquí uno de sus equipos o jugadores.",
  language: "Idioma",
  deviceLanguage: "Dispositivo",
  translated: "El español y el italiano están traducidos por un modelo de lenguaje.",
  data: "Tus datos",
  export: "Exportar",
  exportLocked: "Bloqueado: no está en esta versión",
  exportExplained:
    "Esta versión no permite exportar. Lite guarda todos tus datos en este dispositivo y no envía nada.",
  reset: "Restablecer la app",
  resetHint: "Elimina el partido. Tus acciones, cuadrículas y jugadas se conservan.",
  resetWithTeams: "Eliminar también todos los equipos y jugadores",
  resetTitle: "¿Restablecer la app definitivamente?",
  resetMatch: "Se eliminará el partido.",
  resetNoMatch: "No hay ningún partido que eliminar.",
  resetKeepsTeams: "No se eliminará ningún equipo.",
  resetConfirm: "Restablecer",
  resetDone: "La app se ha restablecido.",
  credits: "Créditos",
  credit: {
    squads:
      "Plantillas: colaboradores de Wikipedia, artículos de los clubes en la Wikipedia en inglés a 9 de noviembre de 2026, CC BY-SA 4.0. Con otro formato; se omiten los jugadores sin dorsal.",
    sample:
      "Partido de ejemplo: alineaciones de openfootball (CC0); momentos clave según Pappalardo y Massucco (2019), Soccer match event dataset, registrado por Wyscout (CC BY 4.0). Los segundos y las coordenadas son aproximados y están etiquetados por un modelo.",
    font: "Tipografía: Barlow Condensed, © 2017 The Barlow Project Authors, SIL Open Font License 1.1.",
  },
} satisfies typeof english;
