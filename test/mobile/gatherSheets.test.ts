import type { LiveEvent } from "@musterbell/core/contract/events"
import { gatherSheets } from "@musterbell/mobile/stores/gatherSheets"
import { expect, test, vi } from "vitest"

vi.useFakeTimers()

const sheet = (markedBy: string, ...entries: object[]) =>
	({ name: "attendance:marked", schoolId: "school", markedBy, entries }) as LiveEvent

test("a flood of sheets is applied as one, newest entry last, while a missing student and one's own marks go ahead", () => {
	const applied: LiveEvent[] = []
	const receive = gatherSheets("me", (event) => applied.push(event))
	const [first, missing, own] = [sheet("lee"), sheet("pat", { wasMissing: true }), sheet("me")]

	for (const event of [first, sheet("dana", { version: 2 }), sheet("sam", { version: 1 }), missing, own]) receive(event)
	expect(applied).toEqual([first, missing, own])
	vi.runAllTimers()
	expect(applied.slice(3)).toMatchObject([{ entries: [{ version: 1 }, { version: 2 }] }])
})
