import { create } from "zustand";
import { applyChange, type Change } from "@/rules/core/change";
import { startupChange } from "@/rules/recovery/startup";
import { partsOf, type Unreadable } from "@/rules/recovery/unreadable";
import { createDeviceRepository } from "@/storage/deviceRepository";
import type { Repository } from "@/storage/repository";
import { resumeClock } from "./clock";
import "./effects";
import { applyLanguage } from "./language";
import { closeSheet } from "./sheet";
import { connect } from "./tables";

type Startup = { ready: boolean; unreadable: Unreadable; repository: Repository };

export const useStartup = create<Startup>(() => ({
  ready: false,
  unreadable: {},
  repository: createDeviceRepository(),
}));

/** Reads every collection. One that cannot be read is reported, and stays on disk untouched. */
export async function openApp(repository = useStartup.getState().repository): Promise<void> {
  const { tables, unreadable } = await repository.open();
  const parts = partsOf(unreadable);
  const change = parts.length === 0 ? startupChange(tables) : {};
  // On a full disk the presets of a first install are shown all the same, and written later.
  const owed = await repository.commit(change).then(
    (): Change => ({}),
    () => change,
  );
  closeSheet();
  connect(repository, applyChange(tables, change), { unreadable: parts, owed });
  applyLanguage(tables);
  resumeClock();
  useStartup.setState({ ready: true, unreadable, repository });
}
