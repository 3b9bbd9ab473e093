import { useEffect, useRef, useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useZodForm } from "@/component/form/useZodForm";
import { unusedKit } from "@/component/ui/kits";
import { randomId } from "@/device/ids";
import { findRow } from "@/rules/core/change";
import { suggestCode } from "@/rules/teams/codes";
import { NO_SHEET, teamEditorForm, type EditedTeam } from "@/rules/teams/sheet/form";
import { useTables } from "@/state/core/tables";

function startingValues(teamId: string): EditedTeam {
  const { teams } = useTables.getState();
  const { name = "", code = "", color = unusedKit(teams) } = findRow(teams, teamId) ?? {};
  return { name, code, color, ...NO_SHEET };
}

/** The form of an existing team, or of a new one, which has its id before it is first saved. */
export function useTeamForm(existingId?: string): [string, UseFormReturn<EditedTeam>] {
  const [teamId] = useState(() => existingId ?? randomId());
  const [defaultValues] = useState(() => startingValues(teamId));
  const form = useZodForm(teamEditorForm, defaultValues);
  const { control, getValues, getFieldState, setValue } = form;

  // A new team's code follows its name, until the analyst types one.
  const name = useWatch({ control, name: "name" });
  const suggested = useRef("");
  useEffect(() => {
    if (existingId || getValues("code") !== suggested.current) return;
    const others = useTables.getState().teams.filter(({ id }) => id !== teamId);
    const taken = others.map(({ code }) => code);
    suggested.current = suggestCode(name, taken);
    setValue("code", suggested.current, { shouldValidate: getFieldState("code").invalid });
  }, [name, existingId, teamId, getValues, getFieldState, setValue]);

  return [teamId, form];
}
