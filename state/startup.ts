import { create } from "zustand";
import { deviceLocale } from "@/device/language";
import { i18n } from "@/i18n";
import { applyChange, type Change } from "@/rules/change";
import type { Tables } from "@/rules/model";
import { openingChange } from "@/rules/opening";
import { selectSettings } from "@/rules/settings";
import { partsOf, type Unreadable } from "@/rules/unreadable";
import { createDeviceRepository } from "@/storage/deviceRepository";
import type { Repository } from "@/storage/repository";
import { resumeClock } from "./clock";
import { closeSheet } from "./sheet";
import { connect, useTables } from "./tables";

type Startup = { ready: boolean; unreadable: Unreadable; repository: Repository };

export const useStartup = create<Startup>(() => ({
  ready: false,
  unreadable: {},
  repository: createDeviceRepository(),
}));

function followLanguage(tables: Tables): void {
  void i18n.changeLanguage(selectSettings(tables).locale ?? deviceLocale());
}

useTables.subscribe((tables, before) => {
  if (selectSettings(tables).locale !== selectSettings(before).locale) followLanguage(tables);
});

/** Reads every collection. One that cannot be read is reported, and stays on disk untouched. */
export async function openApp(repository = useStartup.getState().repository): Promise<void> {
  const { tables, unreadable } = await repository.open();
  const parts = partsOf(unreadable);
  const change = parts.length === 0 ? openingChange(tables) : {};
  // On a full disk the presets of a first install are shown all the same, and written later.
  const owed = await repository.commit(change).then(
    (): Change => ({}),
    () => change,
  );
  closeSheet();
  connect(repository, applyChange(tables, change), { unreadable: parts, owed });
  followLanguage(tables);
  resumeClock();
  useStartup.setState({ ready: true, unreadable, repository });
}
