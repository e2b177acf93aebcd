import { readFileSync } from "node:fs"
import { routes } from "@musterbell/server/routes"
import { expect, test } from "vitest"
import { ZodObject } from "zod"

const read = (path: string) => readFileSync(new URL(`../../${path}`, import.meta.url), "utf8")
const manual = read("docs/api.md")
const quoted = manual
	.replace(/```[^]*?```/g, "")
	.match(/`[^`]+`/g)
	.map((code) => code.slice(1, -1))

test("the manual lists every route, and no other", () => {
	const asWritten = routes.map(({ signature }) =>
		signature.replace(/:\w+/g, ":id").replace(/\/(floors|rooms|users|classes|students|drills)(\/:id)?$/, "/NOUN$2"),
	)
	expect(new Set(quoted.filter((code) => /^[A-Z]+ \//.test(code)))).toEqual(new Set(asWritten))
})

test("the manual names every field of the contract", () => {
	const modules = Object.values(import.meta.glob("../../core/src/contract/*.ts", { eager: true }))
	const schemas = modules.flatMap(Object.values).filter((value) => value instanceof ZodObject)
	const words = new Set(quoted.join(" ").match(/\w+/g))
	expect(schemas.length).toBeGreaterThan(15)
	expect(schemas.flatMap(({ shape }) => Object.keys(shape)).filter((field) => !words.has(field))).toEqual([])
})

test("the manual lists every event, and no other", () => {
	const eventName = /\b[a-z]+:[a-z]+\b/g
	expect(new Set(quoted.join(" ").match(eventName))).toEqual(
		new Set(read("core/src/contract/events.ts").match(eventName)),
	)
})
