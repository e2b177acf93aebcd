import type { StaffFigures } from "../model/report"
import { durationWords } from "./duration"

interface Label {
	text: string
	x: number
	y: number
	anchor: "start" | "middle" | "end"
}

/** The chart as SVG paths and labels, which the screen and the printed page each draw. */
interface ReachCurve {
	grid: string
	line: string
	area: string
	dots: { x: number; y: number }[]
	labels: Label[]
}

export const milestones = [
	{ key: "halfMs", share: 0.5, name: "Half" },
	{ key: "nineInTenMs", share: 0.9, name: "Nine in ten" },
	{ key: "allMs", share: 1, name: "All" },
] as const

/** Each has a round half, for the label in the middle. */
const roundSpansMs = [1, 2, 4, 10, 20, 40, 60, 120, 240, 600, 1200, 2400, 3600].map((seconds) => seconds * 1000)
const twoHoursMs = 7_200_000

export function reachCurve(staff: StaffFigures, width: number, height: number): ReachCurve {
	const [left, top, right, bottom] = [40, 8, width - 6, height - 24]
	const lastMs = staff.timesMs.at(-1) ?? 0
	const spanMs = roundSpansMs.find((span) => span >= lastMs) ?? Math.ceil(lastMs / twoHoursMs) * twoHoursMs
	const x = (ms: number): number => Math.round(left + ((right - left) * ms) / spanMs)
	const y = (share: number): number => Math.round(bottom - (bottom - top) * share)

	const shares = [0, ...milestones.map(({ share }) => share)]
	const steps = staff.timesMs.map((ms, index) => `H${x(ms)}V${y((index + 1) / staff.total)}`)
	const line = `M${left} ${bottom}${steps.join("")}H${right}`
	const shareLabel = (share: number): Label => ({
		text: `${share * 100}%`,
		x: left - 8,
		y: y(share) + 4,
		anchor: "end",
	})
	const timeLabel = (ms: number, anchor: Label["anchor"]): Label => ({
		text: durationWords(ms),
		x: x(ms),
		y: height - 4,
		anchor,
	})

	return {
		grid: shares.map((share) => `M${left} ${y(share)}H${right}`).join(""),
		line,
		area: `${line}V${bottom}Z`,
		dots: milestones.flatMap(({ key, share }) => (staff[key] === null ? [] : { x: x(staff[key]), y: y(share) })),
		labels: [
			...shares.map(shareLabel),
			timeLabel(0, "start"),
			timeLabel(spanMs / 2, "middle"),
			timeLabel(spanMs, "end"),
		],
	}
}
