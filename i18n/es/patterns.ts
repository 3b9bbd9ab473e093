import type { patterns as english } from "@/i18n/en/patterns";

export const patterns = {
  heading: "Jugadas",
  add: "Nueva",
  resume: "Seguir",
  emptyTitle: "Aún no hay jugadas",
  emptyHint:
    "Dibuja una jugada ensayada o un movimiento. Las jugadas se conservan al cambiar de partido.",
  drawFirst: "Dibujar una jugada",
  untitled: "Sin título",
  notSaved: "Aún sin guardar",
  unsavedChanges: "Tiene cambios sin guardar",
  discardChanges: "Descartar los cambios sin guardar",
  rename: "Renombrar jugada",
  renameNamed: "Renombrar {{title}}",
  deleteNamed: "Eliminar {{title}}",
  deleted: "Eliminada: {{title}}",
  boardHeading: "Pizarra",
  board: "Campo para dibujar. Líneas y flechas: {{strokes}}. Jugadores: {{players}}.",
  title: "Título",
  titleExample: "Córner al primer palo",
  titleEmpty: "Ponle un título a la jugada.",
  titleTooLong: "El título admite 60 caracteres como máximo.",
  color: "Color",
  tool: {
    line: "Línea",
    arrow: "Flecha",
    player: "Fichas",
  },
  hint: {
    line: "Dibuja a mano alzada con un dedo.",
    arrow: "Arrastra desde el origen hasta la punta.",
    player: "Toca para añadir, arrastra para mover o sacar.",
  },
} satisfies typeof english;
