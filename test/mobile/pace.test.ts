import { pace } from "@musterbell/mobile/helpers/pace"
import { expect, test, vi } from "vitest"

vi.useFakeTimers()

test("the first event is drawn at once, and a flood after a rest that grows with the drawing", () => {
	const slowDraw = vi.fn(() => vi.setSystemTime(Date.now() + 200))
	const { ask } = pace(slowDraw)

	for (let event = 0; event < 200; event++) ask()
	vi.advanceTimersByTime(390)
	expect(slowDraw).toHaveBeenCalledTimes(1)
	vi.runAllTimers()
	expect(slowDraw).toHaveBeenCalledTimes(2)
})
