import type { Point, Room } from "@musterbell/core/model/room"
import { memo, type ReactElement } from "react"
import { Circle, Polygon, Polyline } from "react-native-svg"
import { svgPoints } from "../../helpers/polygon"
import { theme } from "../../helpers/theme"

const { brand, brandSoft, white } = theme.colors

/** Memoised, since a drag redraws the editor at every step and a campus has hundreds of rooms. */
export const DrawnOutlines = memo(function DrawnOutlines(props: { rooms: Room[]; scale: number }): ReactElement[] {
	return props.rooms.map(({ id, polygon }) => (
		<Polygon
			key={id}
			points={svgPoints(polygon)}
			fill={brandSoft}
			fillOpacity={0.92}
			stroke={brand}
			strokeWidth={1.5 / props.scale}
			strokeLinejoin="round"
		/>
	))
})

type Props = {
	polygon: Point[]
	scale: number
	open?: boolean
	/** Drawn filled: the corner that closes an open outline, or the point that the arrows move. */
	marked?: Point
}

/** The outline in hand. */
export function ActiveOutline({ polygon, scale, open, marked }: Props): ReactElement | null {
	const Shape = open ? Polyline : Polygon
	if (polygon.length === 0) return null
	return (
		<>
			<Shape points={svgPoints(polygon)} fill={brand} fillOpacity={0.18} stroke={brand} strokeWidth={2.5 / scale} />
			{polygon.map(({ x, y }, index) => (
				<Circle key={index} cx={x} cy={y} r={7 / scale} fill={white} stroke={brand} strokeWidth={2.5 / scale} />
			))}
			{marked && <Circle cx={marked.x} cy={marked.y} r={7 / scale} fill={brand} />}
		</>
	)
}
