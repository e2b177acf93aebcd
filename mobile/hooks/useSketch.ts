import type { Point, Room } from "@musterbell/core/model/room"
import { useRef, useState } from "react"
import { cornerAt, isOutline, keptInside, rectangleBetween } from "../helpers/outline"
import { roomAt } from "../helpers/polygon"
import type { Size } from "../helpers/viewport"
import type { PlanHandlers } from "./usePlanGestures"
import type { RoomEdits } from "./useRoomEdits"

export type Tool = "rectangle" | "shape" | "move"

/** What fingers and the mouse are doing to the plan, up to the moment that it is saved. */
export interface Sketch extends Required<PlanHandlers> {
	tool: Tool
	selected: Room | undefined
	/** An outline that is not saved: a new room's, or the selected room's with a corner moved. */
	draft: Point[]
	naming: boolean
	pickTool(tool: Tool): void
	/** Drops the draft too. */
	select(room?: Room): void
	askName(): void
	/** Takes back the last corner, or what is not saved, or else the last saved step. */
	undo(): void
	saveOutline(): void
}

type Drag = { shapeAt: (point: Point) => Point[]; polygon: Point[]; room?: Room }

/** How near to a corner a finger must come, in points on the screen. */
const reach = { grab: 24, close: 12 }

export function useSketch(plan: Size, rooms: Room[], edits: RoomEdits): Sketch {
	const [tool, setTool] = useState<Tool>("rectangle")
	const [selectedId, setSelectedId] = useState<string>()
	const [draft, setDraft] = useState<Point[]>([])
	const [naming, setNaming] = useState(false)
	const drag = useRef<Drag | null>(null)
	const selected = rooms.find(({ id }) => id === selectedId)

	function select(room?: Room): void {
		setSelectedId(room?.id)
		setDraft([])
		setNaming(false)
		edits.forgetError()
	}

	async function reshape(room: Room, polygon: Point[]): Promise<void> {
		if (await edits.save(room, { polygon })) setDraft([])
	}

	function onTap(point: Point, scale: number): void {
		if (edits.busy || naming) return
		if (tool !== "shape" || selected) return select(roomAt(rooms, point, reach.close / scale))
		if (isOutline(draft) && cornerAt(draft, point, reach.close / scale) === 0) setNaming(true)
		else setDraft([...draft, keptInside(point, plan)])
	}

	function start(point: Point, scale: number): boolean {
		if (edits.busy) return false
		const polygon = draft.length > 0 ? draft : (selected?.polygon ?? [])
		const corner = cornerAt(polygon, point, reach.grab / scale)
		if (corner !== -1) {
			const shapeAt = (to: Point): Point[] => polygon.map((each, index) => (index === corner ? to : each))
			drag.current = { shapeAt, polygon, room: selected }
		} else if (tool === "rectangle" && !naming) {
			select()
			drag.current = { shapeAt: (to) => rectangleBetween(keptInside(point, plan), to), polygon: [] }
		}
		return drag.current !== null
	}

	function move(point: Point): void {
		if (!drag.current) return
		drag.current.polygon = drag.current.shapeAt(keptInside(point, plan))
		setDraft(drag.current.polygon)
	}

	function end(finished: boolean): void {
		const { polygon = [], room } = drag.current ?? {}
		drag.current = null
		if ((tool === "shape" || naming) && !room) return
		if (!finished || !isOutline(polygon)) setDraft([])
		else if (room) void reshape(room, polygon)
		else setNaming(true)
	}

	return {
		tool,
		selected,
		draft,
		naming,
		onTap,
		drag: { start, move, end },
		select,
		pickTool(next) {
			setTool(next)
			if (!naming) select()
		},
		askName: () => setNaming(true),
		undo() {
			if (draft.length === 0) edits.undo()
			else if (selected) select(selected)
			else setDraft(draft.slice(0, -1))
		},
		saveOutline: () => selected && void reshape(selected, draft),
	}
}
