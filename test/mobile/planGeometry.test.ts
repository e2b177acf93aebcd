import { labelLayout } from "@musterbell/mobile/helpers/labelLayout"
import { labelBox, largestFirst, roomAt } from "@musterbell/mobile/helpers/polygon"
import { moved, toPlan, toScreen, viewportOf, wholePlan } from "@musterbell/mobile/helpers/viewport"
import fc from "fast-check"
import { expect, test } from "vitest"

function room(id: string, corners: string) {
	const polygon = corners.split(" ").map((corner) => corner.split(",").map(Number))
	return { id, polygon: polygon.map(([x, y]) => ({ x: x!, y: y! })) }
}

const library = room("library", "0,0 100,0 100,100 0,100")
const office = room("office", "10,10 30,10 30,30 10,30")
const horseshoe = room("horseshoe", "0,0 20,0 20,80 80,80 80,0 100,0 100,100 0,100")
const plan = { width: 1600, height: 1000 }
const frame = { width: 800, height: 600, covered: 48 }

test("a room inside another is drawn over it and takes the tap", () => {
	expect(largestFirst([office, library])).toEqual([library, office])
	expect(roomAt([library, office], { x: 20, y: 20 })).toBe(office)
	expect(roomAt([library, office], { x: 60, y: 60 })).toBe(library)
})

test("a room that bends holds its own label, and not the yard that it surrounds", () => {
	expect(roomAt([horseshoe], labelBox(horseshoe.polygon).centre)).toBe(horseshoe)
	expect(roomAt([horseshoe], { x: 50, y: 40 })).toBeUndefined()
})

test("a tap that just misses a small room finds it", () => {
	expect(roomAt([office], { x: 35, y: 20 }, 24)).toBe(office)
	expect(roomAt([office], { x: 60, y: 20 }, 24)).toBeUndefined()
})

test("a label drops the word Room, then wraps, and leaves only its icon where nothing can be read", () => {
	expect(labelLayout("Room 104", { width: 84, height: 90 }, true)).toMatchObject({ text: "104", fontSize: 18 })
	expect(labelLayout("Room of Quiet", { width: 70, height: 90 }, true)).toMatchObject({
		text: "Room of Quiet",
		lines: 2,
	})
	expect(labelLayout("Room 104", { width: 16, height: 16 }, true)).toMatchObject({ text: null, iconSize: 12 })
})

test("a name too long for its room shows its number", () => {
	expect(labelLayout("Advanced Chemistry Laboratory B12", { width: 70, height: 90 }, true).text).toBe("B12")
})

test("zooming keeps what is under the pointer there", () => {
	const pointer = { x: 200, y: 150 }
	const under = toPlan(viewportOf(wholePlan, plan, frame), pointer)
	const zoomed = moved(wholePlan, { from: pointer, factor: 3 }, plan, frame)
	expect(toScreen(viewportOf(zoomed, plan, frame), under)).toEqual({ x: expect.closeTo(200), y: expect.closeTo(150) })
})

test("no run of pans and zooms loses the plan", () => {
	const point = fc.record({ x: fc.integer({ min: -3000, max: 3000 }), y: fc.integer({ min: -3000, max: 3000 }) })
	const move = fc.record({ from: point, to: point, factor: fc.double({ min: 0, max: 50, noNaN: true }) })

	fc.assert(
		fc.property(fc.array(move), (moves) => {
			const camera = moves.reduce((before, each) => moved(before, each, plan, frame), wholePlan)
			const viewport = viewportOf(camera, plan, frame)
			const farCorner = toScreen(viewport, { x: plan.width, y: plan.height })
			const inSight = [frame.width - viewport.x, frame.height - viewport.y, farCorner.x, farCorner.y]
			expect(Math.min(...inSight)).toBeGreaterThan(250)
		}),
		{ seed: 1 },
	)
})
