import type { safety as english } from "@/i18n/en/safety";

export const safety = {
  title: "Datos ilegibles",
  intro: "La app no ha podido leer parte de lo que tiene guardado. No ha cambiado nada de ello.",
  reason: {
    failed: "El teléfono no ha entregado estos datos. Vuelve a intentarlo o reinicia el teléfono.",
    dropped:
      "El teléfono no ha entregado estos datos y no volverá a intentarlo hasta que se reinicie la app. Ciérrala del todo y vuelve a abrirla.",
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
  restartFirst:
    "No se puede guardar hasta que se reinicie la app. Ciérrala del todo y vuelve a abrirla.",
  startOver: "Empezar estos datos de cero",
  startOverTitle: "¿Eliminar los datos ilegibles?",
  startOverMessage: "No se puede deshacer.",
  startOverFailed:
    "No se ha podido empezar de cero y no se ha cambiado nada. ¿Está lleno el almacenamiento?",
  part: {
    halfEntries: "Cambios y tarjetas a medias",
    kicks: "Tanda de penaltis",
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
    substitutions: "Cambios",
    bookings: "Tarjetas",
    notes: "Notas",
    noteDrafts: "Nota sin terminar",
    videos: "Enlace al vídeo",
    patterns: "Jugadas",
    patternDrafts: "Dibujos sin terminar",
    settings: "Ajustes",
  },
  loss: {
    halfEntries: "se eliminan todos.",
    kicks: "se eliminan sus lanzamientos.",
    journal: "se descarta lo que faltaba por guardar.",
    teams:
      "las plantillas y el partido se conservan, con nombres de equipo que tendrás que corregir.",
    players:
      "el partido conserva sus jugadores, con nombres y dorsales que tendrás que corregir. Las demás plantillas se vacían.",
    matches:
      "si es posible, el partido se reconstruye a partir de sus registros. Revisa sus datos y qué equipo es el local.",
    matchPlayers: "se borran los titulares, los roles y las notas y valoraciones de los jugadores.",
    categories: "vuelven sus nombres y colores iniciales.",
    actionTypes:
      "vuelven las predefinidas. Las tuyas se conservan si algún evento o botón las usa, con nombres que tendrás que corregir.",
    grids:
      "las cuadrículas se reconstruyen a partir de sus botones, con nombres que tendrás que corregir.",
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
  placeholder: {
    teams: "Equipo recuperado {{number}}",
    players: "Jugador recuperado {{number}}",
    actionTypes: "Acción recuperada {{number}}",
    adjectives: "recuperado {{number}}",
    grids: "Cuadrícula recuperada {{number}}",
  },
  setAside: {
    title: "Registros dañados",
    banner_one: "Se ha apartado {{count, number}} registro dañado",
    banner_other: "Se han apartado {{count, number}} registros dañados",
    hint: "Se conservan en el teléfono, pero no cuentan en ninguna lista ni cifra. Si otros datos necesitaban un equipo, jugador, acción, cuadrícula o partido dañado, se ha reconstruido con lo que se pudo leer: revisa sus datos.",
    early:
      "Si el tiempo de un evento está dañado, los eventos posteriores que guardó la versión 1.0 se adelantan tanto como distaba del anterior. Revisa sus tiempos.",
    keep: "Conservarlos y continuar",
    delete: "Eliminar los registros dañados",
    deleteTitle_one: "¿Eliminar el registro dañado?",
    deleteTitle_other: "¿Eliminar los {{count, number}} registros dañados?",
  },
  nearlyFull:
    "El almacenamiento está lleno. Queda sitio para un partido más, así que libera espacio pronto.",
  unsaved: {
    title_one: "{{count, number}} cambio sin guardar",
    title_other: "{{count, number}} cambios sin guardar",
    hint: "Libera espacio en el teléfono y no cierres la app. Todo vuelve tal como estaba en cuanto se pueda guardar.",
    discardAtHome: "Para descartar, ve a Inicio.",
    retry: "Reintentar",
    still: "Todavía no se puede guardar.",
    first: "No se puede cambiar nada hasta guardar o descartar los cambios pendientes.",
    discardTitle_one: "¿Descartar el cambio sin guardar?",
    discardTitle_other: "¿Descartar los {{count, number}} cambios sin guardar?",
  },
  otherTab: "La app está abierta en otra pestaña",
  otherTabHint: "Solo una pestaña puede usar tus datos. Cierra la otra y esta se abrirá.",
  faultTitle: "No se ha podido mostrar esta pantalla",
  faultHint: "Todo lo guardado está a salvo y, si el reloj estaba en marcha, sigue corriendo.",
  backToMatch: "Volver al partido",
} satisfies typeof english;
