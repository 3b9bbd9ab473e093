import { colord } from "colord";
import { unusedKit } from "@/component/ui/kits";
import { colors } from "@/theme/tokens";

test("however many teams there are, the next is offered a colour that shows on the grass", () => {
  const teams: { color: string }[] = [];
  while (teams.length < 20) teams.push({ color: unusedKit(teams) });
  for (const { color } of teams) expect(colord(color).delta(colors.grass)).toBeGreaterThan(0.2);
});
