import { zodResolver } from "@hookform/resolvers/zod";
import { useCallback, useEffect, useState } from "react";
import { useForm, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSave } from "@/component/form/useSave";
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
import { dismissToast, showRefusal, showToast } from "@/state/core/toast";
import { savePlayerCard } from "@/state/match/playerCard";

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
  const [failed, setFailed] = useState(false);
  const form = useForm({
    resolver: zodResolver(cardForm),
    mode: "onChange",
    defaultValues: { ...typedCard(opened), role: roleName(t, opened.role) },
  });
  const { subscribe, control, formState } = form;

  const store = useCallback(
    async (card: Card) => {
      const role = listedRole(t, card.role) ?? card.role;
      const refusal = await savePlayerCard(playerId, { ...card, role });
      setFailed(refusal !== null);
      return refusal;
    },
    [playerId, t],
  );
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type !== "change") return;
          void store(cardSoFar(values, opened.rating)).then(
            (refusal) => refusal && showRefusal(refusal),
          );
        },
      }),
    [subscribe, store, opened],
  );

  const fault = Object.values(formState.errors)[0]?.message;
  // The card is longer than the screen, so the field at fault may be out of view.
  function onInvalid(): void {
    if (fault) showToast({ text: t(fault, { defaultValue: fault }), isError: true });
  }

  useEffect(() => (fault ? dismissToast : undefined), [fault]);

  const keepsDraft = !failed && !fault;
  return { control, finish: useSave(form, store, { keepsDraft, onInvalid }).save };
}
