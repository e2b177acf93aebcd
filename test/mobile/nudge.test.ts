import { expect, test } from "vitest"
import { nextDoorTo, nudged, squareAround } from "@musterbell/mobile/helpers/nudge"
import { rectangleBetween } from "@musterbell/mobile/helpers/outline"
import { lookedAt, revealing } from "@musterbell/mobile/helpers/viewport"

const plan = { width: 100, height: 80 }
const box = (left: number, top: number, right: number, bottom: number) =>
	rectangleBetween({ x: left, y: top }, { x: right, y: bottom })
const room = box(10, 10, 30, 20)

test("an outline that is pushed against the picture's edge keeps its shape", () => {
	expect(nudged(room, "whole", { x: -16, y: 0 }, plan)).toEqual(box(0, 10, 20, 20))
	expect(squareAround({ x: 99, y: 79 }, 20, plan)).toEqual(box(80, 60, 100, 80))
})

test("an outline grows as far as the edge, and never shrinks to a line", () => {
	expect(nudged(room, "size", { x: 99, y: 0 }, plan)).toEqual(box(10, 10, 100, 20))
	expect(nudged(room, "size", { x: 0, y: -16 }, plan)).toEqual(room)
})

test("one corner moves alone", () => {
	expect(nudged(room, 2, { x: 0, y: 5 }, plan)).toEqual(room.with(2, { x: 30, y: 25 }))
})

test("the next room goes on the way that the last two went", () => {
	expect(nextDoorTo(room, undefined, plan)).toEqual(box(30, 10, 50, 20))
	expect(nextDoorTo(box(10, 20, 30, 30), room, plan)).toEqual(box(10, 30, 30, 40))
	expect(nextDoorTo(box(50, 10, 70, 20), box(70, 10, 90, 20), plan)).toEqual(box(30, 10, 50, 20))
})

test("a zoomed plan follows the outline only once it leaves the frame", () => {
	const frame = { width: 400, height: 400, covered: 0 }
	const camera = { zoom: 4, centre: { x: 50, y: 40 } }
	expect(revealing(camera, { x: 52, y: 40 }, plan, frame)).toBe(camera)
	expect(lookedAt(revealing(camera, { x: 90, y: 40 }, plan, frame), plan, frame).x).toBeCloseTo(90)
})
