import { test as base, expect } from "@playwright/test";
import { Analyst } from "./analyst";
import { URL } from "./browser";

/** Every browser test also fails on an uncaught error, and on any request that would leave the device. */
export const test = base.extend<{ analyst: Analyst }>({
  analyst: async ({ page }, provide) => {
    const faults: string[] = [];
    page.on("pageerror", (error) => faults.push(error.stack ?? error.message));
    page.on("request", (request) => {
      const local = [URL, "blob:", "data:"].some((start) => request.url().startsWith(start));
      if (!local) faults.push(`Outside request: ${request.url()}`);
    });
    await provide(new Analyst(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
