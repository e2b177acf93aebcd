import { expect, type Page } from "@playwright/test"

/** The sheet on top: a picker opens over its form. */
export const sheet = (page: Page) => page.getByRole("dialog").last()

export const row = (page: Page, title: string) => page.getByRole("button", { name: new RegExp(`^${title}`) })

export const press = (page: Page, name: string) => page.getByRole("button", { name, exact: true }).last().click()

export async function pick(page: Page, field: string, choice: string) {
	await row(page, `${field}:`).click()
	await sheet(page).getByRole("radio", { name: choice }).click()
}

export async function toggle(page: Page, field: string, ...choices: string[]) {
	await row(page, `${field}:`).click()
	for (const name of choices) await sheet(page).getByRole("checkbox", { name }).click()
	await row(page, "Done").click()
}

export async function save(page: Page) {
	await press(page, "Save")
	await expect(page.getByRole("button", { name: "Save", exact: true })).toBeHidden()
}

/** Starts with the sheet that asks whether to send them. */
export async function sendInvitations(page: Page, outcome: string) {
	await press(page, "Send")
	await expect(sheet(page)).toContainText(outcome)
	await press(page, "Done")
}
