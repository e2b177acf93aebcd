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

type Drawn = { polygon: Point[] }

function floorArea(polygon: Point[]): number {
	const twice = polygon.reduce((sum, a, index) => {
		const b = polygon.at(index - 1) ?? a
		return sum + a.x * b.y - b.x * a.y
	}, 0)
	return Math.abs(twice) / 2
}

/** The order to draw in, so that an office inside a library shows. It does not depend on the order given. */
export function largestFirst<Room extends Drawn & { id: string }>(rooms: Room[]): Room[] {
	return rooms
		.map((room) => ({ room, area: floorArea(room.polygon) }))
		.sort((a, b) => b.area - a.area || (a.room.id < b.room.id ? -1 : 1))
		.map(({ room }) => room)
}

/** The room whose label is nearest to a point, if any is within `reach`. */
export function roomNear<Room extends Drawn>(rooms: Room[], point: Point, reach: number): Room | undefined {
	function distanceTo({ polygon }: Room): number {
		const { centre } = labelBox(polygon)
		return Math.hypot(centre.x - point.x, centre.y - point.y)
	}
	const near = rooms.filter((room) => room.polygon.length > 0 && distanceTo(room) <= reach)
	return near.sort((a, b) => distanceTo(a) - distanceTo(b))[0]
}

/** The room under a point: the smaller one where two overlap, or else one within `reach`. */
export function roomAt<Room extends Drawn>(rooms: Room[], point: Point, reach = 0): Room | undefined {
	const under = rooms.filter(({ polygon }) => spanThrough(polygon, point))
	return under.sort((a, b) => floorArea(a.polygon) - floorArea(b.polygon))[0] ?? roomNear(rooms, point, reach)
}

export function svgPoints(polygon: Point[]): string {
	return polygon.map(({ x, y }) => `${x},${y}`).join(" ")
}
