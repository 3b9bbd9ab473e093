import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "@/state/core/confirm";

/**
 * Asks before a form with unsaved changes is left. After saving, call the returned function to leave
 * without the question: by going back, or by the navigation that it is given.
 */
export function useLeaveGuard(
  unsaved: boolean,
  question: "leave" | "leavePart" = "leave",
): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const agreed =
      leaving.current ||
      (await confirm({
        title: t(`common.${question}Title`),
        message: t(`common.${question}Message`),
        confirmLabel: t(question === "leave" ? "common.discard" : "common.leave"),
        cancelLabel: t("common.keepEditing"),
      }));
    if (agreed) navigation.dispatch(data.action);
  });

  return (navigate = () => navigation.goBack()) => {
    if (leaving.current) return;
    leaving.current = true;
    navigate();
  };
}
