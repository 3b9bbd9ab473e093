import type { safety as english } from "@/i18n/en/safety";

export const safety = {
  title: "Datos ilegibles",
  intro: "La app no ha podido leer parte de lo que tiene guardado. No ha cambiado nada de ello.",
  reason: {
    failed: "El teléfono no ha entregado estos datos. Vuelve a intentarlo o reinicia el teléfono.",
    damaged: "Estos datos están dañados.",
    newer: "Estos datos los guardó una versión más reciente de la app. Actualízala para abrirlos.",
  },
  tryAgain: "Volver a intentarlo",
  stillUnreadable: "Algunos datos siguen sin poder leerse.",
  continue: "Continuar con el resto",
  continueHint:
    "Los datos ilegibles se conservan tal cual y se rechazan los cambios que les afecten. El aviso rojo de Inicio te trae de vuelta aquí.",
  continueReadOnly:
    "Puedes verlo todo, pero no cambiar nada, porque el último cambio puede estar guardado a medias. El aviso rojo de Inicio te trae de vuelta aquí.",
  banner: "No se puede leer: {{parts}}",
  locked:
    "No se ha cambiado nada: hacen falta datos que no se pueden leer ($t(safety.part.{{part}})). Mira el aviso rojo de Inicio.",
  startOver: "Empezar estos datos de cero",
  startOverTitle: "¿Eliminar los datos ilegibles?",
  startOverMessage: "No se puede deshacer.",
  startOverFailed:
    "No se ha podido empezar de cero y no se ha cambiado nada. ¿Está lleno el almacenamiento?",
  entriesGo_one: "{{count, number}} registro del partido depende de ellos y también se eliminará.",
  entriesGo_other:
    "{{count, number}} registros del partido dependen de ellos y también se eliminarán.",
  part: {
    journal: "Último cambio",
    teams: "Equipos",
    players: "Jugadores",
    matches: "Datos del partido",
    matchPlayers: "Alineaciones",
    categories: "Categorías",
    actionTypes: "Acciones",
    grids: "Cuadrículas",
    gridCells: "Botones de las cuadrículas",
    events: "Eventos",
    substitutions: "Sustituciones",
    bookings: "Tarjetas",
    notes: "Notas",
    noteDrafts: "Nota sin terminar",
    videos: "Enlace al vídeo",
    patterns: "Jugadas",
    patternDrafts: "Dibujos sin terminar",
    settings: "Ajustes",
  },
  loss: {
    journal: "se descarta lo que faltaba por guardar.",
    teams:
      "las plantillas y el partido se conservan, con nombres de equipo que tendrás que corregir.",
    players:
      "se vacían todas las plantillas. Los eventos conservan el equipo, pero pierden el jugador.",
    matches:
      "si es posible, el partido se reconstruye a partir de sus registros. Revisa sus datos y qué equipo es el local.",
    matchPlayers: "se borran los titulares, los roles y las notas y valoraciones de los jugadores.",
    categories: "vuelven sus nombres y colores iniciales.",
    actionTypes:
      "vuelven las predefinidas. Las tuyas solo se conservan si algún evento las usa, con nombres que tendrás que corregir.",
    grids: "vuelven las predefinidas y se eliminan las tuyas.",
    gridCells: "las cuadrículas predefinidas se rellenan de nuevo y las tuyas se vacían.",
    events: "se eliminan todos los eventos del partido.",
    substitutions: "se eliminan todas.",
    bookings: "se eliminan todas.",
    notes: "se eliminan todas.",
    noteDrafts: "se elimina.",
    videos: "vuelve a adjuntar el vídeo y a marcar el saque inicial.",
    patterns: "se eliminan todas.",
    patternDrafts: "se eliminan todos.",
    settings: "se restablecen el idioma y el jugador o equipo por defecto.",
  },
  standIn: {
    team: "Equipo recuperado {{number}}",
    action: "Acción recuperada {{number}}",
    adjective: "recuperado {{number}}",
  },
  takenBack_one: "Evento sin guardar. ¿Falta espacio?",
  takenBack_other: "{{count, number}} eventos sin guardar. ¿Falta espacio?",
  savingAgain_one: "Ya se puede guardar. Aún falta {{count, number}} evento anterior.",
  savingAgain_other: "Ya se puede guardar. Aún faltan {{count, number}} eventos anteriores.",
  retry: "Reintentar",
  faultTitle: "No se ha podido mostrar esta pantalla",
  faultHint: "Todo lo guardado está a salvo y, si el reloj estaba en marcha, sigue corriendo.",
  backToMatch: "Volver al partido",
} satisfies typeof english;
