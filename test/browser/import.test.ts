import { readFileSync } from "node:fs"
import { expect, type Page } from "@playwright/test"
import { ok } from "../harness/client"
import type { SeededSchool } from "../harness/seedSchool"
import { expectAccessible } from "./harness/axe"
import { test } from "./harness/test"
import { chooseFiles, importFixture } from "./steps/import"

const press = (page: Page, name: string | RegExp) => page.getByRole("button", { name }).click()

async function openImport(page: Page) {
	await page.getByRole("tab", { name: "More" }).click()
	await press(page, /^Setup/)
	await press(page, /^Import/)
}

async function studentsOf({ id, admin }: SeededSchool) {
	const students = await ok<{ name: string }[]>(admin.get(`/schools/${id}/students`))
	return students.map(({ name }) => name)
}

test("the office drops in a district's export, picks its school, and removes those who left", async ({
	world,
	open,
}) => {
	const school = await world.school({ classSize: 1 })
	const { page } = await open(school.admin, { at: "desk" })
	await openImport(page)
	await expectAccessible(page)

	const download = page.waitForEvent("download")
	await press(page, "Save the rooms template")
	expect(readFileSync(await (await download).path(), "utf8")).toBe("\uFEFFRoom,Floor\r\n")

	const files = ["schools", "students", "teachers", "sections", "enrollments"].map((name) => ({
		name: `${name}.csv`,
		text: readFileSync(importFixture(`clever/${name}.csv`), "utf8"),
	}))
	const dataTransfer = await page.evaluateHandle((dropped) => {
		const transfer = new DataTransfer()
		for (const { name, text } of dropped) transfer.items.add(new File([text], name))
		return transfer
	}, files)
	const before = await studentsOf(school)
	await page.getByText("Drop your files here").dispatchEvent("drop", { dataTransfer })
	await expect(page.getByText("Which school is yours?")).toBeVisible()
	await expectAccessible(page)
	await press(page, "Cedar Ridge High")
	await expect(page.getByRole("button", { name: "Students: 1 new" })).toBeVisible()
	await expectAccessible(page)
	expect(await studentsOf(school)).toEqual(before)

	await page.getByRole("switch", { name: "Remove 2 students" }).click()
	await press(page, "Students: 1 new, 2 to remove")
	await expect(page.getByRole("dialog").getByRole("group", { name: "New" })).toContainText("Eli Novak")
	await expectAccessible(page)
	await press(page, "Close")
	await press(page, "Import and remove")
	await expect(page.getByRole("dialog")).toContainText("2 students will be taken off every class list")
	await expectAccessible(page)
	await page.getByRole("dialog").getByRole("button", { name: "Remove" }).click()
	await expect(page.getByRole("button", { name: "Students: 1 new, 2 removed" })).toBeVisible()
	expect(await studentsOf(school)).toEqual(["Eli Novak"])

	await press(page, "Done")
	await press(page, /^Students/)
	await expect(page.getByText("Eli Novak")).toBeVisible()
})

test("on a phone, a garbled file is refused, and its corrected copy has its columns mapped", async ({
	world,
	open,
}) => {
	const school = await world.school({ classSize: 0 })
	const { page, expectLog } = await open(school.admin)
	const saved = (encoding: BufferEncoding) => ({
		name: "lista.csv",
		mimeType: "text/csv",
		buffer: Buffer.from("Alumno;Curso\nGómez, Ana;7\n;8", encoding),
	})
	await openImport(page)

	expectLog(/status of 400/)
	await chooseFiles(page, "Choose files", saved("latin1"))
	await expect(page.getByRole("alert")).toContainText("CSV UTF-8")

	await chooseFiles(page, "Add more files", saved("utf8"))
	await press(page, "Match columns")
	await press(page, "Use these columns")
	await expect(page.getByRole("alert")).toContainText("Choose the column with the full name")
	await expectAccessible(page)
	await press(page, /^Full name/)
	await page.getByRole("radio", { name: "Alumno" }).click()
	await press(page, "Use these columns")

	await expect(page.getByRole("group", { name: "Problems" })).toContainText("Row 3 · lista.csv")
	await press(page, "Import now")
	await expect(page.getByText("Imported.")).toBeVisible()
	await expect(page.getByRole("heading", { level: 1 })).toBeFocused()
	await expectAccessible(page)
	expect(await studentsOf(school)).toEqual(["Ana Gómez"])
})
