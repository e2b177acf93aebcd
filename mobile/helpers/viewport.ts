import type { Point } from "@musterbell/core/model/room"

export type Size = { width: number; height: number }

/** The window on the plan. Buttons cover a band at its foot, which a plan that fits keeps clear of. */
export type Frame = Size & { covered: number }

/** What the viewer chose to look at. It outlives a change in the frame's size. Zoom 1 fits the whole plan. */
export type Camera = { zoom: number; centre: Point }

/** Where the plan lies in its frame: a plan point shows at `point * scale + (x, y)`. */
export type Viewport = Point & { scale: number }

export const wholePlan: Camera = { zoom: 1, centre: { x: 0, y: 0 } }

const maxZoom = 16
const margin = 10
/** For a pin above a room at the plan's top edge. */
const pinRoom = 32

export const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value))

function middleOf({ width, height, covered }: Frame): Point {
	return { x: width / 2, y: (pinRoom + height - covered - margin) / 2 }
}

/** Centres a plan that fits. A zoomed one may come as far as the frame's middle, and so out from under any button. */
function keptInSight(drawn: number, centre: number, zoom: number): number {
	const slack = (drawn / 2) * Math.min(1, zoom - 1)
	return clamp(centre, drawn / 2 - slack, drawn / 2 + slack)
}

export function viewportOf({ zoom, centre }: Camera, plan: Size, frame: Frame): Viewport {
	const clear = { width: frame.width - 2 * margin, height: frame.height - pinRoom - frame.covered - margin }
	const fit = Math.min(clear.width / plan.width, clear.height / plan.height)
	const middle = middleOf(frame)
	const scale = Math.max(fit, 0.001) * zoom
	return {
		scale,
		x: middle.x - keptInSight(plan.width * scale, centre.x * scale, zoom),
		y: middle.y - keptInSight(plan.height * scale, centre.y * scale, zoom),
	}
}

export function toPlan({ scale, x, y }: Viewport, onScreen: Point): Point {
	return { x: (onScreen.x - x) / scale, y: (onScreen.y - y) / scale }
}

export function toScreen({ scale, x, y }: Viewport, onPlan: Point): Point {
	return { x: onPlan.x * scale + x, y: onPlan.y * scale + y }
}

/** Takes the plan point under `from` to `to`, and zooms about it. Both default to the middle of the frame. */
export type Move = { from?: Point; to?: Point; factor?: number }

export function moved(camera: Camera, move: Move, plan: Size, frame: Frame): Camera {
	const middle = middleOf(frame)
	const { from = middle, to = from, factor = 1 } = move
	const before = viewportOf(camera, plan, frame)
	const held = toPlan(before, from)
	const zoom = clamp(camera.zoom * factor, 1, maxZoom)
	const scale = (before.scale * zoom) / camera.zoom
	return { zoom, centre: { x: held.x + (middle.x - to.x) / scale, y: held.y + (middle.y - to.y) / scale } }
}

/** The plan point in the middle of the frame. */
export function lookedAt(camera: Camera, plan: Size, frame: Frame): Point {
	return toPlan(viewportOf(camera, plan, frame), middleOf(frame))
}

/** Turns to a plan point, unless it is in sight already. */
export function revealing(camera: Camera, point: Point, plan: Size, frame: Frame): Camera {
	const { x, y } = toScreen(viewportOf(camera, plan, frame), point)
	const inSight = x === clamp(x, 0, frame.width) && y === clamp(y, 0, frame.height - frame.covered)
	return inSight ? camera : { ...camera, centre: point }
}
