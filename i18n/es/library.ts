import type { library as english } from "@/i18n/en/library";
import { NAME_LENGTH } from "@/rules/core/naming";

export const library = {
  title: "Acciones",
  add: "Añadir",
  all: "Todas",
  name: "Nombre",
  color: "Color",
  category: "Categoría",
  newAction: "Nueva acción",
  editAction: "Editar acción",
  editCategoryNamed: "Cambiar el nombre o el color de {{name}}",
  addTo: "Añadir una acción a {{name}}",
  noActions: "Aún no hay acciones. Toca + para añadir una.",
  moveUp: "Subir {{name}}",
  moveDown: "Bajar {{name}}",
  hide: "Ocultar",
  show: "Mostrar",
  hideNamed: "Ocultar {{name}}",
  showNamed: "Mostrar {{name}}",
  removeNamed: "Quitar {{name}}",
  hidden: "Oculta en las cuadrículas",
  hiddenHint: "Esta acción está oculta en cuadrículas y menús. Sus eventos siguen contando.",
  asksLocation: "Pide la ubicación",
  isShot: "Es un tiro y aparece en el mapa de tiros",
  everyTag: "Con cualquier adjetivo, cuenta como",
  goal: { never: "Sin gol", for: "Gol", against: "Autogol" },
  adjectives: "Adjetivos",
  adjectivesHint:
    "Variantes que se eligen tras el toque, como «a puerta». Marca las que cambian el marcador.",
  adjectiveNumber: "Adjetivo {{number}}",
  addAdjective: "Añadir adjetivo",
  hiddenAdjectives:
    "Ocultos y no eliminados, porque había eventos con ellos. Toca uno para recuperarlo.",
  deleteTitle: "¿Eliminar «{{name}}»?",
  deleteMessage_one: "Su botón también sale de la cuadrícula.",
  deleteMessage_other: "Sus {{count}} botones también salen de las cuadrículas.",
  inUseTitle: "No se puede eliminar «{{name}}»",
  inUseMessage_one:
    "La usa {{count}} evento. ¿Quieres ocultarla? Sale de las cuadrículas y sigue en el registro y las estadísticas.",
  inUseMessage_other:
    "La usan {{count, number}} eventos. ¿Quieres ocultarla? Sale de las cuadrículas y sigue en el registro y las estadísticas.",
  restore: "Restaurar los valores de serie",
  restoreTitle: "¿Restaurar los valores de serie?",
  restoreMessage:
    "Las cuatro categorías y las acciones, los adjetivos y las cuadrículas de serie vuelven a su estado inicial, incluidas las marcas de gol. Se conservan los que añadiste y todos los eventos.",
  restored: "Valores de serie restaurados.",
  refusal: {
    nameEmpty: "El nombre está vacío.",
    nameTooLong: `El nombre es demasiado largo: el límite es de ${NAME_LENGTH} caracteres.`,
    categoryTaken: "Ya hay otra categoría llamada «{{name}}».",
    actionTaken: "Ya hay otra acción llamada «{{name}}».",
    actionHidden:
      "Ya hay una acción oculta llamada «{{name}}». Vuelve a mostrarla en la biblioteca.",
    adjectiveTaken: "Esta acción ya tiene el adjetivo «{{name}}».",
    adjectiveHidden:
      "Aún hay eventos con un adjetivo quitado que se llama «{{name}}». Elige otro nombre o vuelve a añadirlo.",
    actionInUse: "Hay eventos con esta acción ({{events, number}}), así que no se puede eliminar.",
  },
} satisfies typeof english;
