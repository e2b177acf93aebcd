import type { Point } from "@musterbell/core/model/room"

export type Box = { centre: Point; width: number; height: number }
type Span = { from: number; to: number }

/** The stretches of the level line at `y` that lie inside the polygon. */
function spansAt(polygon: Point[], y: number): Span[] {
	const crossings = polygon
		.flatMap((a, index) => {
			const b = polygon.at(index - 1) ?? a
			return a.y > y === b.y > y ? [] : a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x)
		})
		.sort((a, b) => a - b)
	return crossings.flatMap((from, index) => (index % 2 === 0 ? { from, to: crossings[index + 1] ?? from } : []))
}

function spanThrough(polygon: Point[], { x, y }: Point): Span | undefined {
	return spansAt(polygon, y).find(({ from, to }) => from <= x && x <= to)
}

const flip = ({ x, y }: Point): Point => ({ x: y, y: x })
const middleOf = ({ from, to }: Span): number => (from + to) / 2
const areaOf = ({ width, height }: Box): number => width * height

/** The roomiest place for a label. The plain centre would fall outside a room shaped like an L or a U. */
export function labelBox(polygon: Point[]): Box {
	const ys = polygon.map(({ y }) => y)
	const [top, bottom] = [Math.min(...ys), Math.max(...ys)]
	const flipped = polygon.map(flip)
	let best: Box = { centre: polygon[0] ?? { x: 0, y: 0 }, width: 0, height: 0 }

	for (const share of [0.5, 0.3, 0.7, 0.1, 0.9]) {
		const y = top + (bottom - top) * share
		for (const across of spansAt(polygon, y)) {
			const centre = { x: middleOf(across), y }
			const down = spanThrough(flipped, flip(centre))
			const box = {
				centre,
				width: across.to - across.from,
				height: down ? 2 * Math.min(y - down.from, down.to - y) : 0,
			}
			if (areaOf(box) > areaOf(best)) best = box
		}
	}
	return best
}

/** The room under a point: the smaller one where two overlap, or else the nearest whose middle is within `reach`. */
export function roomAt<Drawn extends { polygon: Point[] }>(rooms: Drawn[], point: Point, reach = 0): Drawn | undefined {
	const measured = rooms
		.filter((room) => room.polygon.length > 0)
		.map((room) => {
			const box = labelBox(room.polygon)
			return { room, area: areaOf(box), distance: Math.hypot(box.centre.x - point.x, box.centre.y - point.y) }
		})
	const under = measured.filter(({ room }) => spanThrough(room.polygon, point)).sort((a, b) => a.area - b.area)
	const near = measured.filter(({ distance }) => distance <= reach).sort((a, b) => a.distance - b.distance)
	return (under[0] ?? near[0])?.room
}

export function svgPoints(polygon: Point[]): string {
	return polygon.map(({ x, y }) => `${x},${y}`).join(" ")
}
