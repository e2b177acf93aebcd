import type { Point } from "@musterbell/core/model/room"
import { boundsOf, centreOf, isOutline, keptInside, rectangleBetween } from "./outline"
import { clamp, type Size } from "./viewport"

// Placing and changing an outline in steps, for someone who cannot drag.

/** What the arrows move: the whole outline, its right and bottom sides, or the corner at this index. */
export type Grip = "whole" | "size" | number

/** Stops at the picture's edge, and keeps its shape there. */
function shifted(polygon: Point[], by: Point, plan: Size): Point[] {
	const { x, y, width, height } = boundsOf(polygon)
	const [across, down] = [clamp(by.x, -x, plan.width - x - width), clamp(by.y, -y, plan.height - y - height)]
	return polygon.map((corner) => keptInside({ x: corner.x + across, y: corner.y + down }, plan))
}

function stretched(polygon: Point[], by: Point, plan: Size): Point[] {
	const { x, y, width, height } = boundsOf(polygon)
	const across = clamp(width + by.x, 0, plan.width - x) / width
	const down = clamp(height + by.y, 0, plan.height - y) / height
	return polygon.map((corner) => keptInside({ x: x + (corner.x - x) * across, y: y + (corner.y - y) * down }, plan))
}

function changed(polygon: Point[], grip: Grip, by: Point, plan: Size): Point[] {
	if (grip === "whole") return shifted(polygon, by, plan)
	if (grip === "size") return stretched(polygon, by, plan)
	return polygon.flatMap((corner, index) => (index === grip ? shifted([corner], by, plan) : corner))
}

/** A step that would flatten the outline is not taken. */
export function nudged(polygon: Point[], grip: Grip, by: Point, plan: Size): Point[] {
	const next = changed(polygon, grip, by, plan)
	return isOutline(next) ? next : polygon
}

export function pointOf(grip: Grip, polygon: Point[]): Point {
	const { x, y, width, height } = boundsOf(polygon)
	if (grip === "size") return { x: x + width, y: y + height }
	return (grip !== "whole" && polygon[grip]) || centreOf(polygon)
}

export function squareAround({ x, y }: Point, side: number, plan: Size): Point[] {
	const square = rectangleBetween({ x: 0, y: 0 }, keptInside({ x: side, y: side }, plan))
	return shifted(square, { x: x - side / 2, y: y - side / 2 }, plan)
}

/** Rooms run along a corridor, so the next is a copy of the last, one further on. */
export function nextDoorTo(last: Point[], beforeLast: Point[] | undefined, plan: Size): Point[] {
	const [to, from] = [boundsOf(last), boundsOf(beforeLast ?? last)]
	const [across, down] = [to.x - from.x, to.y - from.y]
	if (Math.abs(down) > Math.abs(across)) return shifted(last, { x: 0, y: Math.sign(down) * to.height }, plan)
	return shifted(last, { x: (Math.sign(across) || 1) * to.width, y: 0 }, plan)
}

/** "40% across, 25% down", for someone who cannot see the plan. */
export function gripWords(grip: Grip, polygon: Point[], plan: Size): string {
	const share = (part: number, whole: number): string => `${Math.round((part / whole) * 100)}%`
	const { width, height } = boundsOf(polygon)
	if (grip === "size") return `${share(width, plan.width)} wide, ${share(height, plan.height)} tall`
	const { x, y } = pointOf(grip, polygon)
	return `${share(x, plan.width)} across, ${share(y, plan.height)} down`
}
