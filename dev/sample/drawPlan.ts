import sharp from "sharp"
import { type Box, planSize, type Side, type Space, type Storey } from "./building"

const ink = "#526079"
const wall = "#8493B0"
const hall = "#F4F7FD"
const fills = { classroom: "#FFFFFF", room: "#FFFFFF", service: "#E6EBF5", stairs: "#E6EBF5", roof: "url(#hatch)" }
const turns: Record<Side, number> = { south: 0, west: 90, north: 180, east: 270 }
const leaf = 28

const text = (words: string, x: number, y: number, more = ""): string =>
	`<text x="${x}" y="${y}" fill="${ink}" stroke="none" ${more}>${words}</text>`

/** A door that swings outward from its hinge, so that it shows beside a room that is coloured in. */
const doorLeaf = (hinge: number): string => `
	<path d="M${hinge} 0h${leaf}" stroke="${hall}" stroke-width="10"/>
	<path d="M${hinge} 0v${leaf}a${leaf} ${leaf} 0 0 0 ${leaf} -${leaf}" stroke-width="1.5"/>`

const facing = (side: Side, x: number, y: number, shape: string): string =>
	`<g transform="translate(${x} ${y}) rotate(${turns[side]})">${shape}</g>`

function door([left, top, right, bottom]: Box, side: Side): string {
	const [x, y] = [left + 32, top + 34]
	const places = { north: [x, top], south: [x, bottom], west: [left, y], east: [right, y] } as const
	return facing(side, places[side][0], places[side][1], doorLeaf(-leaf / 2))
}

function treads([left, top, right]: Box): string {
	const steps = Array.from({ length: 9 }, (_, step) => `M${left} ${top + 40 + step * 12}H${right}`)
	return `<path d="${steps.join("")}M${(left + right) / 2} ${top + 40}v96" stroke-width="1.5"/>`
}

/** A room's name sits at its foot, which leaves the middle to the map's own icon and label. */
function drawSpace({ name, kind, box }: Space): string {
	const [left, top, right, bottom] = box
	const baseline = kind === "service" || kind === "roof" ? (top + bottom) / 2 + 5 : bottom - 16
	return `
		<rect x="${left}" y="${top}" width="${right - left}" height="${bottom - top}" fill="${fills[kind]}"
			stroke-width="${kind === "roof" ? 1.5 : 4}"/>
		${kind === "stairs" ? treads(box) : ""}
		${text(name, (left + right) / 2, baseline)}`
}

/** The storey as an architect's plan, in PNG. */
export function drawPlan({ outline, spaces, signs, exits }: Storey, scale: number): Promise<Buffer> {
	const { width, height } = planSize
	const doubleDoor = `${doorLeaf(-leaf)}<g transform="scale(-1 1)">${doorLeaf(-leaf)}</g>`
	const svg = `
		<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}"
			viewBox="0 0 ${width} ${height}" fill="none" stroke="${wall}"
			font-family="Helvetica, Arial, sans-serif" font-size="15" text-anchor="middle">
			<pattern id="hatch" width="14" height="14" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
				<path d="M7 0v14" stroke="#DCE3F0" stroke-width="1.5"/>
			</pattern>
			<polygon points="${outline}" fill="${hall}"/>
			${spaces.map(drawSpace).join("")}
			<polygon points="${outline}" stroke-width="9"/>
			${spaces.flatMap(({ box, doors }) => doors.map((side) => door(box, side))).join("")}
			${exits.map(({ side, x, y }) => facing(side, x, y, doubleDoor)).join("")}
			${signs.map((sign) => text(sign.text, sign.x, sign.y, 'letter-spacing="3"')).join("")}
		</svg>`
	return sharp(Buffer.from(svg.trim())).png().toBuffer()
}
