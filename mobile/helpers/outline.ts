import { roomBody } from "@musterbell/core/contract/setup"
import type { Point } from "@musterbell/core/model/room"
import type { Size } from "./viewport"

/** The nearest whole pixel inside the picture. */
export function keptInside({ x, y }: Point, { width, height }: Size): Point {
	return { x: Math.round(Math.min(width, Math.max(0, x))), y: Math.round(Math.min(height, Math.max(0, y))) }
}

export function rectangleBetween(from: Point, to: Point): Point[] {
	return [from, { x: to.x, y: from.y }, to, { x: from.x, y: to.y }]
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
