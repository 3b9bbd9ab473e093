import { useEffect, useState } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDraft } from "@/component/form/useDraft";
import { useZodForm } from "@/component/form/useZodForm";
import { listedRole, roleName } from "@/i18n/roles";
import { matchPlayerOf } from "@/rules/match/lineupEdits";
import {
  cardForm,
  cardSoFar,
  typedCard,
  type Card,
  type TypedCard,
} from "@/rules/match/playerCard";
import { useTables } from "@/state/core/tables";
import { dismissToast, showToast } from "@/state/core/toast";
import { keepPlayerCard, savePlayerCard } from "@/state/match/playerCard";

export type CardControl = Control<TypedCard, unknown, Card>;

type CardForm = {
  control: CardControl;
  /** Leaves the card, unless a field is wrong or cannot be stored. */
  finish: () => void;
};

/** The Player card's fields, stored as they are typed. Leaving asks only if something is not. */
export function useCardForm(playerId: string): CardForm {
  const { t } = useTranslation();
  const [opened] = useState(() => matchPlayerOf(useTables.getState(), playerId));
  const shown = { ...typedCard(opened), role: roleName(t, opened.role) };
  const form = useZodForm(cardForm, shown, "onChange");
  const coded = (card: Card): Card => ({ ...card, role: listedRole(t, card.role) ?? card.role });

  function keep(typed: TypedCard): boolean {
    const isStored = keepPlayerCard(playerId, coded(cardSoFar(typed, opened.rating)));
    return isStored && cardForm.safeParse(typed).success;
  }

  const fault = Object.values(form.formState.errors)[0]?.message;
  // The card is longer than the screen, so the field at fault may be out of view.
  function onInvalid(): void {
    if (fault) showToast({ text: t(fault, { defaultValue: fault }), isError: true });
  }

  useEffect(() => (fault ? dismissToast : undefined), [fault]);

  const { save } = useDraft(form, {
    keep,
    store: (card) => savePlayerCard(playerId, coded(card)),
    onInvalid,
  });
  return { control: form.control, finish: save };
}
