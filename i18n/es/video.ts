import type { video as english } from "@/i18n/en/video";

export const video = {
  problem: {
    none: "Aún no hay vídeo",
    missing: "Vídeo no disponible – vuelve a adjuntarlo",
    broken: "No se puede reproducir este vídeo",
  },
  lackHint: {
    none: "Adjunta el partido desde tu galería para saltar a cualquier evento o etiquetar mientras se reproduce.",
    missing:
      "La copia de la app ya no está. Elige el mismo vídeo: se conservan sus inicios y tus eventos.",
    broken:
      "El archivo está dañado o el teléfono no lee su formato. Vuelve a adjuntarlo en MP4 para conservar sus inicios.",
  },
  attach: "Adjuntar vídeo",
  reattach: "Volver a adjuntar",
  replace: "Cambiar",
  replaceTitle: "¿Cambiar el vídeo?",
  replaceMessage: "Tendrás que marcar los inicios en el nuevo. Tus eventos se conservan.",
  choose: "Elegir vídeo",
  busy: "Adjuntando el vídeo…",
  busyHint: "La app hace su propia copia. Un partido entero puede tardar unos minutos.",
  denied:
    "Para adjuntar un vídeo, la app necesita acceso a tu galería. Permítelo en Ajustes y vuelve a intentarlo. El vídeo no sale de este teléfono.",
  openSettings: "Abrir Ajustes",
  notCopied:
    "No se pudo adjuntar ese archivo. Comprueba que es un vídeo, que está en este teléfono y no solo en la nube, y que hay espacio para una copia.",
  notPlayable:
    "Ese archivo no se puede reproducir, así que no se cambió nada. Elige un vídeo, por ejemplo un MP4.",
  tooShort:
    "Ese vídeo termina en {{end}}, antes del inicio en {{time}}. Elige el mismo vídeo de antes, o usa Cambiar para poner otro.",
  picture: "Vídeo del partido",
  position: "Posición en el vídeo",
  play: "Reproducir",
  pause: "Pausar",
  paused: "En pausa",
  skip: { back: "Retroceder {{seconds}} segundos", forward: "Avanzar {{seconds}} segundos" },
  markers: "Marcas",
  kickoffs: "Inicios",
  scout: "Etiquetar",
  scoutSpoken: "Etiquetar junto al vídeo",
  noMarkers:
    "Aún no hay eventos. Toca Etiquetar para anotarlos junto al vídeo: cada uno será una marca aquí.",
  markerPastEnd: "Eso estaría en {{time}}, pero el vídeo termina en {{end}}. Revisa el inicio.",
  needsKickoff: "{{period}}: marca primero su inicio en el vídeo.",
  kickoffHint: "Lleva el vídeo al saque inicial y márcalo.",
  kickoffHere: "El inicio es aquí",
  offsetField: "{{period}}: tiempo del vídeo al inicio",
  offsetExample: "1:00, o 60 en segundos",
  notSet: "sin marcar",
  clear: "Borrar",
  kickoffSaved: "{{period}}: el inicio está en {{time}} del vídeo.",
  kickoffPastEnd: "El vídeo termina en {{end}}, así que el inicio debe ser anterior.",
  kickoffTooEarly: "Este inicio debe ir después del anterior, en {{time}}.",
  kickoffTooLate: "Este inicio debe ir antes del siguiente, en {{time}}.",
  question: "{{period}}: ¿dónde empieza?",
  overrunHint: "El vídeo va mucho más allá del final de este periodo. Llévalo al siguiente inicio.",
  stillAddedTime: "Aún es descuento",
  liveTitle: "El reloj del partido está en marcha",
  liveMessage:
    "Junto al vídeo, los eventos toman el tiempo del vídeo. El reloj del partido sigue corriendo.",
  follow: "Usar el vídeo",
} satisfies typeof english;
