import type { refusal as english } from "@/i18n/en/refusal";

export const refusal = {
  gone: "Eso ya no está en el partido, así que no se ha cambiado nada.",
  changedSince:
    "No se puede deshacer, porque ha cambiado desde entonces. Mira: $t(safety.part.{{part}}).",
  shirtTakenSince: "No se puede deshacer, porque {{name}} lleva ahora el {{number}}.",
  importedSince: "No se puede recuperar, porque el club se ha vuelto a importar.",
  usedSince: "No se puede deshacer, porque ya se ha usado. Mira: $t(safety.part.{{part}}).",
  deletedSince:
    "No se puede recuperar, porque se ha eliminado algo que necesita. Mira: $t(safety.part.{{part}}).",
  sameTeam: "El equipo local y el visitante deben ser distintos.",
  eventLimit: "Un partido admite hasta {{limit, number}} eventos. Elimina uno para añadir otro.",
  tooLarge: "Es más de lo que el teléfono puede guardar y volver a leer. No se ha cambiado nada.",
  writeFailed:
    "No se pudo guardar y se ha deshecho el último cambio. ¿Está lleno el almacenamiento?",
  noteEmpty: "La nota está vacía.",
  noteTooLong: "La nota tiene {{length, number}} caracteres; el límite es {{limit, number}}.",
  notOnPitch:
    "Eso haría imposible el cambio del {{minute}} ({{entering}} por {{leaving}}): {{leaving}} no está en el campo.",
  notReserve:
    "Eso haría imposible el cambio del {{minute}} ({{entering}} por {{leaving}}): {{entering}} no es suplente.",
  alreadySentOff: "{{player}} no puede ver una tarjeta en el {{minute}}, tras ser expulsado.",
  timeFormat: "Escribe el tiempo en minutos y segundos, como 7:05.",
  timeBare: "¿{{number}} son minutos o segundos? Escribe minutos y segundos, como {{number}}:00.",
  timeDigits: "Escribe los segundos con dos cifras, como 7:05 o 7:50.",
  timeSeconds: "{{part}} es demasiado: los segundos llegan hasta 59.",
  timeTooLate: "El tiempo no puede pasar de {{limit}}.",
} satisfies typeof english;
