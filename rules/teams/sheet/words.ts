import { lruMemoize } from "reselect";
import type { Position } from "@/rules/core/model";
import { fold } from "@/rules/core/text";
import { ROLE_CODES, ROLES, type RoleCode } from "@/rules/teams/roles";

// What team sheets say, in English, Spanish and Italian, whatever the app's language.

/**
 * A word or phrase as it is looked up: folded, with single spaces in place of punctuation. The same
 * text is looked up in several lists in a row.
 */
const keyOf = lruMemoize((text: string): string =>
  fold(text)
    .replace(/[^\p{L}\d#]+/gu, " ")
    .trim(),
);

const LONGEST_PHRASE = 80;

/** Looks text up among phrases that `|` separates, and gives the name of its list. */
function lookUp<Name extends string>(
  lists: Partial<Record<Name, string>>,
): (text: string) => Name | undefined {
  const entries = (Object.entries(lists) as [Name, string][]).flatMap(([name, phrases]) =>
    phrases.split("|").map((phrase): [string, Name] => [phrase, name]),
  );
  const names = new Map(entries);
  return (text) => (text.length > LONGEST_PHRASE ? undefined : names.get(keyOf(text)));
}

/** `unclear`: DC is a striker in Spanish and a centre back in Italian; ED a winger or a midfielder. */
const postWord = lookUp<RoleCode | Position | "unclear">({
  GK: "gk|goalkeeper|goalkeepers|goal keeper|keeper|keepers|goalie|por|pt|portero|porteros|portera|arquero|guardameta|portiere|portieri",
  DF: "df|def|dif|defender|defenders|defence|defense|full back|fullback|wing back|fb|wb|defensa|defensas|defensor|lateral|difensore|difensori|difesa|terzino",
  MF: "mf|mid|med|cen|midfielder|midfielders|midfield|medio|medios|centrocampista|centrocampistas|mediocampista|volante|centrocampisti|centrocampo",
  FW: "fw|fwd|att|del|forward|forwards|attacker|attackers|attack|winger|delantero|delanteros|delantera|extremo|attaccante|attaccanti|attacco",
  LB: "lb|lwb|li|ts|left back|left wing back|lateral izquierdo|terzino sinistro",
  CB: "cb|lcb|rcb|dfc|centre back|center back|centre half|central|defensa central|difensore centrale",
  RB: "rb|rwb|ld|td|right back|right wing back|lateral derecho|terzino destro",
  DM: "dm|cdm|mcd|defensive midfielder|defensive midfield|pivote|mediocentro defensivo|mediano",
  LM: "lm|mi|es|left midfielder|left midfield|medio izquierdo|esterno sinistro",
  CM: "cm|lcm|rcm|mc|cc|central midfielder|central midfield|centre midfield|mediocentro|centrocampista centrale|mezzala",
  RM: "rm|md|right midfielder|right midfield|medio derecho|esterno destro",
  AM: "am|cam|mco|trq|attacking midfielder|attacking midfield|mediapunta|trequartista",
  LW: "lw|ei|as|left winger|left wing|extremo izquierdo|ala sinistra",
  ST: "st|cf|pc|striker|strikers|centre forward|center forward|delantero centro|centravanti",
  RW: "rw|ad|right winger|right wing|extremo derecho|ala destra",
  unclear: "dc|ed",
});

/** For a table's position column, where a lone letter cannot be an initial or the captain's mark. */
const postLetter = lookUp<Position>({ GK: "g|p", DF: "d", MF: "m|c", FW: "f|a" });

/** What a sheet says about where a player plays. `position` is left out if that is unclear. */
export type Post = { position?: Position; role?: RoleCode };

export function postOf(text: string): Post | undefined {
  const word = postWord(text);
  if (word === "unclear") return {};
  if (word === "DF" || word === "MF" || word === "FW") return { position: word };
  const role = ROLE_CODES.find((code) => code === word);
  return role && { position: ROLES[role].line, role };
}

/** The same for a cell or a bracket, which may list several, as in `CB/RB`. The first counts. */
export function firstPostOf(text: string): Post | undefined {
  return postOf(text) ?? postOf(text.split(/[/,]/)[0] ?? "");
}

export function postInColumn(text: string): Post {
  return firstPostOf(text) ?? { position: postLetter(text) };
}

/** Short positions that are also parts of names, as in Del Piero, Mc Tominay and Li Tie. */
export function isAlsoName(word: string): boolean {
  return /^(del|mc|st|li|mi|ed|as|ad|es|ei|am|md|cam|por|med|cen|medio)$/.test(keyOf(word));
}

/** What a heading, or a table's status cell, says of the people under it. */
export type Group = "starter" | "reserve" | "others";

const groupWord = lookUp<Group>({
  starter:
    "starting xi|starting 11|starting eleven|starting lineup|starting line up|starting team|starting|starters|starter|start|xi|first xi|1st xi|1st 11|first 11|first eleven|lineup|line up|titulares|titular|once|once inicial|once titular|xi inicial|xi titular|11 inicial|11 titular|equipo titular|alineacion|titolari|titolare|formazione|formazione titolare|formazione ufficiale|undici|undici titolare|11 titolare|xi titolare",
  reserve:
    "substitutes|substitute|subs|sub|subs bench|subs used|used subs|subs not used|unused subs|substitutes not used|unused substitutes|bench|on the bench|reserves|reserve|replacements|suplentes|suplente|banquillo|en el banquillo|banca|reservas|reserva|sustitutos|riserve|riserva|panchina|in panchina|a disposizione|a disp|sostituti",
  others:
    "coach|head coach|manager|staff|physio|referee|officials|injured|suspended|unavailable|not available|not playing|missing|ref|scorers|booked|no disponibles|no convocados|ausentes|non disponibili|assenti|absent|out|entrenador|entrenadora|dt|cuerpo tecnico|arbitro|bajas|lesionados|sancionados|allenatore|allenatrice|all|ct|mister|indisponibili|squalificati|infortunati",
});

/** Also for a heading that counts its players, as in `Subs (7)`. */
export function groupOf(text: string): Group | undefined {
  return groupWord(text.replace(/[([][^([]*[)\]]/, ""));
}

export type Column = "number" | "name" | "firstName" | "surname" | "post" | "group" | "other";

export const columnOf = lookUp<Column>({
  number:
    "#|no|n|nr|num|number|shirt|shirt no|shirt number|shirt #|squad no|squad number|jersey|jersey number|kit|dorsal|numero|camiseta|maglia|n maglia|numero di maglia|numero maglia",
  name: "name|player|player name|full name|players|nombre|nombre completo|nombre del jugador|nombre y apellidos|jugador|jugadora|nome|nome e cognome|cognome e nome|nominativo|giocatore|giocatrice|calciatore",
  firstName: "first|first name|firstname|given name|forename",
  surname: "surname|last|last name|lastname|family name|apellido|apellidos|cognome",
  post: "pos|position|role|posicion|puesto|demarcacion|rol|ruolo|posizione",
  group: "status|lineup|estado|stato",
  other:
    "age|born|dob|date of birth|club|nationality|caps|goals|height|notes|edad|nacionalidad|notas|eta|nazionalita|note",
});

export function isCaptainMark(text: string): boolean {
  return /^(c|k|vc|cap|capt|captain|vice captain|capitan|capitana|capitano)$/.test(keyOf(text));
}

/** Whether a word belongs in a sentence or a title, and in no name. */
export function isRemarkWord(word: string): boolean {
  return /^\d+(st|nd|rd|th)$/.test(keyOf(word)) || remarkWord(word) !== undefined;
}

const remarkWord = lookUp({
  remark: [
    "the|for|at|in|on|to|if|is|are|be|we|you|all|not|only|from|until|after|before|with|has|maybe|first|second|half|late|min|mins|minutes|meet|kick|kickoff|ko|bring|please|thanks|cheers|hi|hello|team|squad|match|game|today|tomorrow|tonight|saturday|sunday|injured|lads",
    "para|en|si|solo|llega|tarde|minutos|antes|parte|primera|segunda|equipo|partido|convocatoria|convocados|plantilla|quedamos|hola|gracias|hoy|manana|sabado",
    "per|alle|ore|se|arriva|ritardo|minuti|prima|primo|secondo|tempo|squadra|partita|convocati|ritrovo|ciao|grazie|oggi|domani|sabato|domenica",
  ].join("|"),
});

const MONTHS =
  "january|february|march|april|may|june|july|august|september|october|november|december|jan|feb|mar|apr|jun|jul|aug|sep|sept|oct|nov|dec|enero|febrero|marzo|abril|mayo|junio|julio|agosto|septiembre|octubre|noviembre|diciembre|gennaio|febbraio|aprile|maggio|giugno|luglio|settembre|ottobre|dicembre";
const DAY = new RegExp(`\\b\\d{1,2}(st|nd|rd|th)? (de )?(${MONTHS})\\b( (de )?\\d{4})?$`);

/** Whether it ends in a day, such as `15 July`. So may a player: Alfie May has worn 9. */
export function endsInDay(text: string): boolean {
  return DAY.test(keyOf(text));
}

/** Whether a line is about the occasion: the fixture, the score, the round, a date or a time. */
export function isAboutMatch(text: string): boolean {
  return (
    /\d[:/]\d\d|\d\.\d\d?\.\d|\d{4}-\d\d|\d ?[ap]m\b/i.test(text) ||
    /\p{L} \d\d? ?- ?\d\d? \p{L}/u.test(text) ||
    /\p{L} (v|vs\.?|Vs\.?|VS\.?) \p{L}/u.test(text) ||
    /^(matchday|match day|round|week|pitch|kick off|ko|jornada|giornata) \d/.test(keyOf(text))
  );
}
