import { create } from "zustand";
import { holdStore } from "@/device/storeLock";
import { i18n } from "@/i18n";
import { applyChange, EMPTY_TABLES, mergeChanges, type Change } from "@/rules/core/change";
import type { Tables } from "@/rules/core/model";
import { repair } from "@/rules/safety/repair";
import { startupChange } from "@/rules/safety/startup";
import { countSetAside, partsOf, type SetAside, type Unreadable } from "@/rules/safety/unreadable";
import { resumeClock } from "@/state/clock/clock";
import { connect } from "@/state/core/tables";
import { shownNames } from "@/state/library/shownNames";
import { applyLanguage } from "@/state/settings/language";
import { closeSheet } from "@/state/tagging/sheet";
import { createDeviceRepository } from "@/storage/deviceRepository";
import type { Repository } from "@/storage/repository";

import "./effects";

type Startup = {
  ready: boolean;
  /** Another tab of the browser holds the store. */
  heldElsewhere: boolean;
  unreadable: Unreadable;
  setAside: SetAside;
  /** Whether the user has chosen, since this start, to keep the rows that are set aside. */
  setAsideKept: boolean;
  repository: Repository;
};

export const useStartup = create<Startup>(() => ({
  ready: false,
  heldElsewhere: false,
  unreadable: {},
  setAside: {},
  setAsideKept: false,
  repository: createDeviceRepository(),
}));

/** The change that makes `tables` whole without the rows that were lost. */
export function repairOf(tables: Tables, setAside: SetAside): Change {
  return repair(tables, {
    now: Date.now(),
    setAside,
    name: (kind, number) => i18n.t(`safety.placeholder.${kind}`, { number }),
  });
}

function changeBeforeUse(tables: Tables, setAside: SetAside): Change {
  const repairs = countSetAside(setAside) > 0 ? repairOf(tables, setAside) : {};
  return mergeChanges(repairs, startupChange(applyChange(tables, repairs), shownNames));
}

let holding: Promise<void> | undefined;

function sayHeldElsewhere(): void {
  applyLanguage(EMPTY_TABLES);
  useStartup.setState({ ready: true, heldElsewhere: true });
}

/** Reads every collection. One that cannot be read is reported, and stays on disk untouched. */
export async function openApp(repository = useStartup.getState().repository): Promise<void> {
  await (holding ??= holdStore(sayHeldElsewhere));
  const { tables, unreadable, setAside } = await repository.open();
  applyLanguage(tables);
  const parts = partsOf(unreadable);
  const change = parts.length === 0 ? changeBeforeUse(tables, setAside) : {};
  // On a full disk the presets of a first install are shown all the same, and written later.
  const unwritten = await repository.commit(change).then(
    (): Change => ({}),
    () => change,
  );
  if (parts.length === 0) await repository.reserveRoom();
  closeSheet();
  connect(repository, applyChange(tables, change), { unreadable: parts, unwritten });
  resumeClock();
  const opened = { ready: true, unreadable, setAside, repository };
  useStartup.setState({ ...useStartup.getInitialState(), ...opened });
}
