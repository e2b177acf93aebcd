import type { Point } from "@musterbell/core/model/room"
import debounce from "lodash.debounce"
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from "react"
import { useSharedValue, type SharedValue } from "react-native-reanimated"
import {
	lookedAt,
	moved,
	revealing,
	viewportOf,
	wholePlan,
	type Camera,
	type Frame,
	type Move,
	type Size,
	type Viewport,
} from "../helpers/viewport"

export type PlanCamera = {
	/** Follows the finger, without a render. */
	moving: SharedValue<Viewport>
	/** Catches up a few times a second, so that rooms and labels are drawn sharp at the new size. */
	settled: Viewport
	now: () => Viewport
	lookedAt: () => Point
	move: (move: Move) => void
	reveal: (point: Point) => void
	fit: () => void
}

export function usePlanCamera({ width, height }: Size, frame: Frame): PlanCamera {
	const plan = useMemo(() => ({ width, height }), [width, height])
	const camera = useRef(wholePlan)
	const [settledCamera, setSettledCamera] = useState(wholePlan)
	const settled = useMemo(() => viewportOf(settledCamera, plan, frame), [settledCamera, plan, frame])
	const moving = useSharedValue(settled)
	const settle = useMemo(() => debounce(setSettledCamera, 80, { leading: true, maxWait: 200 }), [])

	useEffect(() => () => settle.cancel(), [settle])
	useLayoutEffect(() => moving.set(viewportOf(camera.current, plan, frame)), [moving, plan, frame])

	function show(next: Camera): void {
		camera.current = next
		moving.set(viewportOf(next, plan, frame))
		settle(next)
	}

	return {
		moving,
		settled,
		now: () => viewportOf(camera.current, plan, frame),
		lookedAt: () => lookedAt(camera.current, plan, frame),
		move: (move) => show(moved(camera.current, move, plan, frame)),
		reveal: (point) => show(revealing(camera.current, point, plan, frame)),
		fit: () => show(wholePlan),
	}
}
