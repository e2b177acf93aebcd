import { roomBody } from "@musterbell/core/contract/setup"
import type { Point } from "@musterbell/core/model/room"
import { clamp, type Size } from "./viewport"

/** The nearest whole pixel inside the picture. */
export function keptInside({ x, y }: Point, { width, height }: Size): Point {
	return { x: Math.round(clamp(x, 0, width)), y: Math.round(clamp(y, 0, height)) }
}

export function rectangleBetween(from: Point, to: Point): Point[] {
	return [from, { x: to.x, y: from.y }, to, { x: from.x, y: to.y }]
}

/** The smallest upright rectangle around an outline, from its top left corner. */
export function boundsOf(polygon: Point[]): Point & Size {
	const [xs, ys] = [polygon.map(({ x }) => x), polygon.map(({ y }) => y)]
	const [x, y] = [Math.min(...xs), Math.min(...ys)]
	return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y }
}

export function centreOf(polygon: Point[]): Point {
	const { x, y, width, height } = boundsOf(polygon)
	return { x: x + width / 2, y: y + height / 2 }
}

/** The place of the nearest corner within reach, or -1. */
export function cornerAt(polygon: Point[], point: Point, reach: number): number {
	const distances = polygon.map(({ x, y }) => Math.hypot(x - point.x, y - point.y))
	const nearest = Math.min(...distances)
	return nearest <= reach ? distances.indexOf(nearest) : -1
}

/** False for a dot or a line, which nobody could tap on the map. */
export function isOutline(polygon: Point[]): boolean {
	return polygon.length > 0 && roomBody.shape.polygon.safeParse(polygon).success
}
