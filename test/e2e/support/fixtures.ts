import { test as baseTest, expect, type Page } from "@playwright/test";
import { DEFAULT_SERVER_SWITCHES, type ServerSwitches } from "../../../dev/server/switches";
import { API_URL } from "./addresses";
import { createStudent, type Student } from "./student";

export async function setServerSwitches(switches: Partial<ServerSwitches>) {
  const response = await fetch(`${API_URL}/dev/switches`, {
    method: "PUT",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(switches),
  });
  expect(response.ok).toBe(true);
}

/** Flips one switch of the dev panel, by its label. */
export async function toggleDevSwitch(page: Page, label: string) {
  await page.getByTestId("dev-tab").click();
  await page.getByRole("switch", { name: label }).click();
  await page.getByRole("button", { name: "Done" }).click();
}

export const test = baseTest.extend<{ student: Student; isolation: void }>({
  // Every test starts with the default switches and fails on an uncaught error in the page.
  isolation: [
    async ({ page }, use) => {
      const pageErrors: string[] = [];
      page.on("pageerror", (error) => pageErrors.push(error.message));
      await setServerSwitches(DEFAULT_SERVER_SWITCHES);
      await use();
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
  /** A new free account, not yet signed in on the page. */
  student: async ({}, use) => use(await createStudent()),
});

export { expect };
