import { fileURLToPath } from "node:url"
import { expect, type FileChooser, type Page } from "@playwright/test"

type Files = Parameters<FileChooser["setFiles"]>[0]

export const importFixture = (path: string) => fileURLToPath(new URL(`../../fixtures/imports/${path}`, import.meta.url))

export async function chooseFiles(page: Page, button: string, files: Files) {
	const [chooser] = await Promise.all([
		page.waitForEvent("filechooser"),
		page.getByRole("button", { name: button }).click(),
	])
	await chooser.setFiles(files)
}

/** Starts on the Import screen, and ends on the one before it. */
export async function importFiles(page: Page, paths: string[]) {
	await chooseFiles(page, "Choose files", paths)
	await page.getByRole("button", { name: "Import now" }).click()
	await expect(page.getByText("Imported.")).toBeVisible()
	await page.getByRole("button", { name: "Done" }).click()
}
