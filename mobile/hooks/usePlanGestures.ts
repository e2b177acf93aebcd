import type { Point } from "@musterbell/core/model/room"
import { useState } from "react"
import { Gesture, type ComposedGesture } from "react-native-gesture-handler"
import { toPlan } from "../helpers/viewport"
import type { PlanCamera } from "./usePlanCamera"

/** Points are on the plan. `scale` is screen points per plan pixel. */
export type PlanHandlers = {
	onTap?: (point: Point, scale: number) => void
	/** When `start` answers true, one finger or the mouse drags for the caller instead of panning. */
	drag?: {
		start: (point: Point, scale: number) => boolean
		move: (point: Point) => void
		end: (finished: boolean) => void
	}
}

type Touch = { downAt: Point; between?: Point; dragging: boolean }

/** A finger that strays less than this has tapped. */
const slop = 7

export function usePlanGestures(camera: PlanCamera, handlers: PlanHandlers): ComposedGesture {
	const [touch] = useState<Touch>({ downAt: { x: 0, y: 0 }, dragging: false })
	return planGestures(camera, handlers, touch)
}

function planGestures(camera: PlanCamera, { onTap, drag }: PlanHandlers, touch: Touch): ComposedGesture {
	function endDrag(finished: boolean): void {
		if (touch.dragging) drag?.end(finished)
		touch.dragging = false
	}

	const tap = Gesture.Tap()
		.runOnJS(true)
		.maxDistance(slop)
		.onStart((event) => onTap?.(toPlan(camera.now(), event), camera.now().scale))

	const pan = Gesture.Pan()
		.runOnJS(true)
		.minDistance(slop)
		.averageTouches(true)
		.onBegin(({ x, y }) => {
			touch.downAt = { x, y }
		})
		.onStart(({ numberOfPointers }) => {
			touch.dragging = numberOfPointers === 1 && !!drag?.start(toPlan(camera.now(), touch.downAt), camera.now().scale)
		})
		.onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
			if (numberOfPointers > 1) endDrag(false)
			if (touch.dragging) drag?.move(toPlan(camera.now(), { x, y }))
			else camera.move({ from: { x: x - changeX, y: y - changeY }, to: { x, y } })
		})
		.onFinalize((_event, success) => endDrag(success))

	// In a browser the pinch measures its own focal point from the page's corner, and not from the plan's.
	const pinch = Gesture.Pinch()
		.runOnJS(true)
		.onTouchesMove(({ allTouches: [a, b] }) => {
			if (a && b) touch.between = { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }
		})
		.onChange(({ scaleChange }) => camera.move({ from: touch.between, factor: scaleChange }))

	return Gesture.Race(tap, Gesture.Simultaneous(pan, pinch))
}
