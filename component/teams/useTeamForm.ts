import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { randomId } from "@/device/ids";
import { findRow } from "@/rules/core/change";
import { teamForm, type TeamFields } from "@/rules/teams/teams";
import { useTables } from "@/state/tables";
import { saveTeam } from "@/state/teams";
import { swatches } from "@/theme/tokens";

const BLANK: TeamFields = { name: "", code: "", color: swatches.red };

type TeamForm = {
  teamId: string;
  form: UseFormReturn<TeamFields>;
  /** A handler that saves the form, and goes on only if that worked. */
  afterSaving: (next: () => void) => () => void;
};

/** The form of an existing team, or of a new one, which has its id before it is first saved. */
export function useTeamForm(existingId: string | undefined, onInvalid: () => void): TeamForm {
  const [teamId] = useState(() => existingId ?? randomId());
  const { name, code, color } = findRow(useTables.getState().teams, teamId) ?? BLANK;
  const form = useForm({ resolver: zodResolver(teamForm), defaultValues: { name, code, color } });

  const afterSaving = (next: () => void): (() => void) =>
    form.handleSubmit(async (fields) => {
      if (await saveTeam(teamId, fields)) return;
      form.reset(fields);
      next();
    }, onInvalid);

  return { teamId, form, afterSaving };
}
