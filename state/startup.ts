import { create } from "zustand";
import { deviceLocale } from "@/device/language";
import { i18n } from "@/i18n";
import { EMPTY_TABLES } from "@/rules/change";
import { COLLECTIONS, type Collection, type Tables } from "@/rules/model";
import { FIRST_INSTALL } from "@/rules/presets";
import { selectSettings } from "@/rules/settings";
import { createDeviceRepository } from "@/storage/deviceRepository";
import { UnreadableError, type Unreadability } from "@/storage/envelope";
import type { Repository } from "@/storage/repository";
import { resumeClock } from "./clock";
import { closeSheet } from "./sheet";
import { connect, perform, useTables } from "./tables";

export type Unreadable = Partial<Record<Collection, Unreadability>>;

export const useStartup = create<{ ready: boolean; unreadable: Unreadable }>(() => ({
  ready: false,
  unreadable: {},
}));

function followLanguage(tables: Tables): void {
  void i18n.changeLanguage(selectSettings(tables).locale ?? deviceLocale());
}

useTables.subscribe((tables, before) => {
  if (selectSettings(tables).locale !== selectSettings(before).locale) followLanguage(tables);
});

/** Reads every collection. One that cannot be read is reported, and stays on disk untouched. */
export async function openApp(repository: Repository = createDeviceRepository()): Promise<void> {
  const unreadable: Unreadable = {};
  let tables = EMPTY_TABLES;
  for (const collection of COLLECTIONS) {
    try {
      tables = { ...tables, [collection]: await repository.list(collection) };
    } catch (error) {
      unreadable[collection] = error instanceof UnreadableError ? error.reason : "failed";
    }
  }
  closeSheet();
  connect(repository, tables);
  followLanguage(tables);
  if (tables.categories.length === 0 && Object.keys(unreadable).length === 0) {
    perform(() => FIRST_INSTALL);
  }
  resumeClock();
  useStartup.setState({ ready: true, unreadable });
}
