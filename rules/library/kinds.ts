import type { ActionKind, ActionType, MatchEvent, Outcome } from "@/rules/core/model";

type Kind = ActionKind | null | undefined;

export function isShot(kind: Kind): boolean {
  return kind === "shot" || kind === "penalty" || kind === "freeKickShot";
}

export function isPass(kind: Kind): boolean {
  return kind === "pass" || kind === "cross";
}

export function isSetPiece(kind: Kind): boolean {
  return kind === "setPiece" || kind === "penalty" || kind === "freeKickShot";
}

export function isLoss(kind: Kind, outcome: Outcome | null | undefined): boolean {
  return kind === "loss" || (outcome === "failure" && (isPass(kind) || kind === "dribble"));
}

type Tag = Pick<MatchEvent, "actionTypeId" | "adjective">;

/** What a reception becomes once play says so: the presets or, failing those, their like by marks. */
export function receptionOutcomes(actions: readonly ActionType[]): { passed?: Tag; lost?: Tag } {
  const plain = actions.filter(({ goal }) => goal === null);
  const passes = plain.flatMap(({ id, kind, adjectives }) => {
    const accurate = adjectives.find(({ outcome, goal }) => outcome === "success" && !goal);
    return kind === "pass" && accurate ? { actionTypeId: id, adjective: accurate.key } : [];
  });
  const losses = plain.flatMap(({ id, kind }) =>
    kind === "loss" ? { actionTypeId: id, adjective: null } : [],
  );
  const preferring = (id: string, tags: Tag[]): Tag | undefined =>
    tags.find(({ actionTypeId }) => actionTypeId === id) ?? tags[0];
  return { passed: preferring("pass", passes), lost: preferring("ballLost", losses) };
}
