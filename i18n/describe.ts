import type { TFunction } from "i18next";
import { findRow } from "@/rules/core/change";
import { isEvent } from "@/rules/core/entries";
import type { ActionType, Entry } from "@/rules/core/model";
import { formatClock } from "@/rules/core/time";
import { findAdjective } from "@/rules/library/library";
import { findMember, shirtLabel, sideOfTeam, type Squads } from "@/rules/match/squads";
import { nameOf } from "./names";

/** Words, or nothing to say. */
export type Label = string | false | null | undefined;

/** The parts that say something, with a dot between them. */
export function dotted(...parts: Label[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** What an entry is, such as `Shot · goal`. */
export function entryTitle(t: TFunction, entry: Entry, actions: readonly ActionType[]): string {
  if (isEvent(entry)) {
    const action = findRow(actions, entry.actionTypeId);
    if (!action) return "?";
    const adjective = findAdjective(action, entry.adjective);
    const name = nameOf.action(t, action);
    return adjective ? `${name} · ${nameOf.adjective(t, adjective)}` : name;
  }
  if (entry.kind === "booking") {
    return entry.automatic ? t("tagging.secondYellow") : t(`common.card.${entry.card}`);
  }
  if (entry.kind === "substitution") return t("tagging.substitution");
  return t(entry.text === "" ? "common.star.moment" : "tagging.note");
}

/** An entry as a toast names it, such as `Shot · goal · 19:15`. */
export function timedTitle(t: TFunction, entry: Entry, actions: readonly ActionType[]): string {
  return `${entryTitle(t, entry, actions)} · ${formatClock(entry.clockMs)}`;
}

/** A player such as `FRA 10 Mbappé`, or else a team's name; empty if it is neither. */
export function creditName(squads: Squads, teamId: string | null, playerId: string | null): string {
  const member = findMember(squads, playerId);
  if (member) return `${shirtLabel(squads, member)} ${member.shirtName}`;
  const side = sideOfTeam(squads, teamId);
  return side ? squads[side].team.name : "";
}

/** Whom an entry is about, or a note's text. */
export function entryDetail(t: TFunction, entry: Entry, squads: Squads): string {
  if (entry.kind === "note") {
    return [creditName(squads, null, entry.playerId ?? null), entry.text]
      .filter(Boolean)
      .join(": ");
  }
  if (entry.kind === "substitution") {
    const leaving = findMember(squads, entry.outPlayerId);
    return t("tagging.replaces", {
      entering: creditName(squads, null, entry.inPlayerId),
      leaving: leaving ? `${leaving.number} ${leaving.shirtName}` : "?",
    });
  }
  return creditName(squads, isEvent(entry) ? entry.teamId : null, entry.playerId);
}
