import { createLog } from "@musterbell/server/log"
import { readSettings } from "@musterbell/server/settings"
import { sql } from "drizzle-orm"
import { expect, test } from "vitest"
import { suiteWorld } from "../harness/suiteWorld"

const world = await suiteWorld()
const { id, teacher } = await world.school()

test.each([
	["hazard", "shelter", {}],
	["destination", "evacuate", { destination: "x".repeat(201) }],
	["reason", "evacuate", { reason: "a\0b" }],
	["purpose", "codeYellow", { purpose: "half of \ud83d" }],
	["id", "hold", { id: "7" }],
	["type", "fire", {}],
	["realEmergency", "hold", { isDrill: true, realEmergency: true }],
])("a send with a bad %s gets a 400 that names it", async (field, type, body) => {
	const answer = await teacher.trySend(type, body)
	expect(answer.status).toBe(400)
	expect(Object.keys(answer.body.error.fields)).toEqual([field])
})

test.each([
	["bad JSON", `/schools/${id}/alerts`, "{", 400],
	["an oversized body", `/schools/${id}/alerts`, JSON.stringify({ reason: "x".repeat(2 ** 20) }), 413],
	["a body nested very deep", `/schools/${id}/alerts`, "[".repeat(100_000) + "]".repeat(100_000), 400],
	["a malformed id", "/schools/1'--/alerts", "{}", 404],
	["a path that cannot be decoded", "/schools/%E0%A4/alerts", "{}", 400],
])("%s is refused with a message", async (_name, path, body, status) => {
	const headers = { authorization: `Bearer ${teacher.token}`, "content-type": "application/json" }
	const response = await fetch(world.url + path, { method: "POST", headers, body })
	expect(response.status).toBe(status)
	expect(await response.json()).toMatchObject({ error: { code: expect.any(String), message: expect.any(String) } })
})

test("every missing or wrong setting is named at start", () => {
	const read = () => readSettings({ DATABASE_URL: "mysql://db", MAIL_FROM: "a@district.example", PORT: "http" })
	expect(read).toThrow(/^DATABASE_URL needs .*\nSMTP_URL needs .*\nPUBLIC_URL needs .*\nPORT needs .*$/)
})

test("a failed query is logged without its values", async () => {
	const lines: string[] = []
	const error = await world.db.execute(sql`select ${"Maya Ortiz"}::text, 1 / 0`).catch((failure) => failure)
	createLog("error", { write: (line) => lines.push(line) }).error({ error }, "A call failed")
	expect(lines.join()).toContain("division by zero")
	expect(lines.join()).not.toContain("Maya")
})
