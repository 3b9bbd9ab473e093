import { memo, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { SheetLayout } from "@/component/tagging/taggingLayout";
import type { Finger } from "@/component/touch/fingers";
import { Surface } from "@/component/touch/Surface";
import { contains } from "@/component/ui/box";
import { kitsOf } from "@/component/ui/kits";
import { SIDES } from "@/rules/core/model";
import type { Point } from "@/rules/core/pitch";
import { isGoal, type Lineup } from "@/rules/match/lineup";
import type { Squads } from "@/rules/match/squads";
import { HALF, halfOf } from "@/rules/tagging/picker";
import { useTables } from "@/state/core/tables";
import { moveShirt, pickShirt, type Purpose } from "@/state/tagging/picker";
import { currentStep, showTeamTab } from "@/state/tagging/sheet";
import { TOUCH } from "@/theme/tokens";
import { middleButtons, type MiddleButton } from "./middleButtons";
import { NoStarters } from "./NoStarters";
import { PickerButton } from "./PickerButton";
import { halfBox, leftSide, shirtBox } from "./pickerLayout";
import { ShirtFace } from "./ShirtFace";
import { slideFrom } from "./slide";

type Props = {
  squads: Squads;
  lineup: Lineup;
  turned: boolean;
  purpose: Purpose;
  /** The present answer or, while shirts are being swapped, the starter whose place was touched. */
  chosenId: string | null;
  layout: SheetLayout;
};

/** Both teams, facing each other as the analyst sees them. One finger picks a shirt and slides on. */
export const ShirtBoard = memo(function ShirtBoard(props: Props): ReactElement {
  const { squads, lineup, turned, purpose, chosenId, layout } = props;
  const { t } = useTranslation();
  const size = layout.shirts;
  const players = useTables((tables) => tables.players);
  const kits = useMemo(() => kitsOf(squads), [squads]);
  const halves = useMemo(() => {
    const mostRows = Math.max(HALF.rows, Math.floor(size.height / TOUCH));
    return SIDES.map((side) => ({
      side,
      onLeft: side === leftSide(turned),
      ...halfOf(squads[side], lineup, players, mostRows),
    }));
  }, [squads, lineup, players, turned, size]);
  // Only a team in formation has anyone to take off, or places to swap.
  const needsPlaces = purpose === "leaves" || purpose === "move";
  const placeless = halves.filter(
    ({ side }) => needsPlaces && !lineup.slots.some((slot) => slot.side === side),
  );
  const drawn = halves.filter((half) => !placeless.includes(half));

  const shirts = drawn.flatMap((half) =>
    half.shirts.map((shirt) => ({ ...shirt, box: shirtBox(size, half, shirt, half.onLeft) })),
  );
  const gaps = shirts.flatMap(({ member, slot, box }): MiddleButton[] =>
    purpose === "move" && slot && !member
      ? [
          {
            testID: `gap-${slot.side}-${slot.starterId}`,
            box,
            label: t("tagging.emptyPlace"),
            filled: slot.starterId === chosenId,
            act: () => moveShirt(slot),
          },
        ]
      : [],
  );
  const rests = drawn.flatMap((half): MiddleButton[] => {
    const box = shirtBox(size, half, { col: HALF.cols - 1, row: half.rows - 1 }, half.onLeft);
    const label = t("tagging.squad", { team: squads[half.side].team.code });
    return half.unshown > 0
      ? [
          {
            testID: `more-${half.side}`,
            box,
            label,
            text: `+${half.unshown}`,
            act: () => showTeamTab(half.side),
          },
        ]
      : [];
  });
  const buttons = [...middleButtons(t, { squads, kits, turned, purpose, size }), ...gaps, ...rests];

  const shirtAt = (at: Point): (typeof shirts)[number] | undefined =>
    shirts.find(({ member, box }) => member && contains(box, at));
  const buttonAt = (at: Point): MiddleButton | undefined =>
    buttons.find(({ box }) => contains(box, at));

  function land(at: Point): Finger | void {
    const [shirt, button, before] = [shirtAt(at), buttonAt(at), currentStep()];
    if (shirt?.member) pickShirt(shirt.member);
    else button?.act();
    const picked = currentStep() !== before && (shirt !== undefined || button?.credits);
    if (picked && purpose !== "move")
      return slideFrom(at, String(shirt?.member?.number ?? ""), layout);
  }

  return (
    <>
      <Surface
        onLand={land}
        buttonAt={(at) => shirtAt(at)?.member?.id ?? buttonAt(at)?.testID}
        style={styles.board}
        testID="shirts"
      >
        {shirts.map(
          ({ member, slot, box }) =>
            member && (
              <ShirtFace
                key={member.id}
                member={member}
                code={squads[member.side].team.code}
                kit={kits[member.side]}
                keeper={slot ? isGoal(slot) : member.position === "GK"}
                booked={lineup.cautioned.has(member.id)}
                chosen={(purpose === "move" ? slot?.starterId : member.id) === chosenId}
                onActivate={pickShirt}
                {...box}
              />
            ),
        )}
        {buttons.map((button) => (
          <PickerButton key={`${button.box.left} ${button.box.top}`} {...button} />
        ))}
      </Surface>
      {placeless.map(({ side, onLeft }) => (
        <NoStarters key={side} team={squads[side].team} box={halfBox(size, onLeft)} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({ board: { flex: 1 } });
