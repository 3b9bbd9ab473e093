import { createSelector } from "reselect";
import { isEvent } from "@/rules/core/entries";
import type { MatchEvent } from "@/rules/core/model";
import { ownerOf } from "@/rules/match/owner";
import { selectSquads } from "@/rules/match/squads";
import { selectPlay } from "@/rules/tagging/play";
import type { PlayFigure } from "./subject";
import { attackingPlace, thirdOf, type Third } from "./zones";

/** For each event's id: the figures that it belongs to by the events around it. */
export const selectPlayFigures = createSelector(
  [selectPlay, selectSquads],
  ({ entries, heldMs, won, links, shots }, squads): ReadonlyMap<number, readonly PlayFigure[]> => {
    const figures = new Map<number, PlayFigure[]>();
    if (!squads) return figures;
    const add = (id: number, figure: PlayFigure): void => {
      const own = figures.get(id);
      if (!own) figures.set(id, [figure]);
      else if (!own.includes(figure)) own.push(figure);
    };
    const third = (event: MatchEvent): Third | null => {
      const place = attackingPlace(event, ownerOf(event, squads));
      return place && thirdOf(place.x);
    };
    for (const id of heldMs.keys()) add(id, "possession");
    for (const id of won.keys()) add(id, "ballsWon");
    for (const [id, { origin, cause, created }] of shots) {
      add(id, origin);
      if (created) add(created.id, "chancesCreated");
      if (cause && origin === "afterLoss") add(cause.id, "lossesToShots");
    }
    for (const pass of entries) {
      const taken = links.get(pass.id);
      if (!taken || !isEvent(pass)) continue;
      add(taken.id, "passesReceived");
      if (third(taken) === 3 && (third(pass) ?? 3) < 3) add(pass.id, "intoFinalThird");
    }
    return figures;
  },
);
