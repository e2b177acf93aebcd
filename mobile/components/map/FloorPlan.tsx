import { isDrawn, needsHelp, type Place } from "@musterbell/core/live/places"
import type { Floor } from "@musterbell/core/model/floor"
import type { Point } from "@musterbell/core/model/room"
import { memo, type ReactElement, type ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { G, Polygon, Rect } from "react-native-svg"
import { placeLook } from "../../helpers/placeLook"
import { largestFirst, roomAt, roomNear, svgPoints } from "../../helpers/polygon"
import { theme, type Tint } from "../../helpers/theme"
import type { Viewport } from "../../helpers/viewport"
import type { LiveMap } from "../../hooks/useLiveMap"
import { usePlanImage } from "../../hooks/usePlanImage"
import { PlanView } from "../plan/PlanView"
import { Message } from "../ui/Message"
import { OriginPin } from "./OriginPin"
import { badgeSize, RoomLabel } from "./RoomLabel"

type Props = { map: LiveMap; floor: Floor; toolbar?: ReactNode; style: ViewStyle }

const RoomShape = memo(function RoomShape({ polygon, fill }: { polygon: Point[]; fill: string }): ReactElement {
	return <Polygon points={svgPoints(polygon)} fill={fill} />
})

export function FloorPlan({ map, floor, toolbar, style }: Props): ReactElement {
	const { image, failed, onError, retry } = usePlanImage(floor)
	const rooms = map.places.filter((place) => place.floorId === floor.id && isDrawn(place))
	const selected = rooms.find((room) => room === map.selected)
	const lookOf = (room: Place): Tint => (map.active ? placeLook(room) : theme.tints.brandSoft)

	function handleTap(point: Point, scale: number): void {
		// A small room's badge covers its neighbours, and so takes their taps.
		const badged = roomNear(rooms.filter(needsHelp), point, badgeSize / 2 / scale)
		const tapped = badged ?? roomAt(rooms, point, theme.target / 2 / scale)
		if (map.active) map.select(tapped?.id ?? null)
	}

	function renderShapes(scale: number): ReactElement {
		return (
			<G stroke={map.active ? theme.colors.white : theme.colors.outline} strokeWidth={1 / scale} strokeLinejoin="round">
				{!image && <Rect width={floor.width} height={floor.height} fill={theme.colors.sunken} />}
				{largestFirst(rooms).map((room) => (
					<RoomShape key={room.id} polygon={room.polygon} fill={lookOf(room).fill} />
				))}
				{selected && (
					<Polygon
						points={svgPoints(selected.polygon)}
						fill="none"
						stroke={theme.colors.text}
						strokeWidth={3 / scale}
					/>
				)}
			</G>
		)
	}

	/** The worst first, which is the order that a screen reader takes. */
	function renderLabels(viewport: Viewport): ReactElement {
		return (
			<>
				{rooms.map((room) => (
					<RoomLabel
						key={room.id}
						name={room.name}
						polygon={room.polygon}
						viewport={viewport}
						look={lookOf(room)}
						urgent={needsHelp(room)}
					/>
				))}
				{rooms.map((room) => room.pinned && <OriginPin key={room.id} place={room} viewport={viewport} />)}
			</>
		)
	}

	return (
		<>
			<View style={style}>
				<PlanView
					key={floor.id}
					size={floor}
					image={image}
					faded={map.active}
					onImageError={onError}
					onTap={handleTap}
					overlay={renderLabels}
					toolbar={toolbar}
				>
					{renderShapes}
				</PlanView>
			</View>
			{failed && (
				<Message
					strip={!toolbar}
					kind="warning"
					text="The plan's picture did not load."
					action={{ label: "Try again", onPress: retry }}
				/>
			)}
		</>
	)
}
