import type { Tables } from "@/rules/core/model";
import type { Analyst } from "./analyst";
import { toStored } from "./matches";

/** Opens the app on a phone that holds just these keys and values. */
export async function openStored(analyst: Analyst, values: object, shows: string) {
  await analyst.page.goto("/metadata.json");
  await analyst.page.evaluate((all) => void Object.assign(localStorage, all), values);
  await analyst.page.goto("/");
  await analyst.find(shows).waitFor();
}

/** Opens the app on a phone that holds `tables`, but with these values under some of its keys. */
export async function openSpoiled(
  analyst: Analyst,
  tables: Tables,
  spoiled: object,
  shows = "read-again",
) {
  const values = { ...(await toStored(tables)), ...spoiled };
  await openStored(analyst, values, shows);
  return values;
}

export function rawValues({ page }: Analyst) {
  return page.evaluate(() => ({ ...localStorage }));
}

/** Uses up the browser's real quota, to the last character. */
export function fillStorage({ page }: Analyst) {
  return page.evaluate(() => {
    let ballast = "";
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem("ballast", ballast + "x".repeat(size));
        ballast += "x".repeat(size);
      } catch {
        // Too much: try half as much.
      }
    }
  });
}

export function freeStorage({ page }: Analyst) {
  return page.evaluate(() => localStorage.removeItem("ballast"));
}

/** Makes every write fail, even one that needs no room, and gives the function that ends that. */
export async function failWrites({ page }: Analyst) {
  const mend = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new Error("I/O error");
    };
    return () => void (Storage.prototype.setItem = setItem);
  });
  return () => mend.evaluate((run) => run());
}
