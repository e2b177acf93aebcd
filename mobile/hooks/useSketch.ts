import type { Point, Room } from "@musterbell/core/model/room"
import { useRef, useState } from "react"
import type { Grip } from "../helpers/nudge"
import { cornerAt, isOutline, keptInside, rectangleBetween } from "../helpers/outline"
import { roomAt } from "../helpers/polygon"
import type { Size } from "../helpers/viewport"
import type { PlanHandlers } from "./usePlanGestures"
import type { RoomEdits } from "./useRoomEdits"

export type Tool = "rectangle" | "shape" | "arrows" | "move"

/** What is being drawn on the plan, up to the moment that it is saved. */
export interface Sketch extends Required<PlanHandlers> {
	tool: Tool
	selected: Room | undefined
	/** An outline that is not saved: a new room's, or the selected room's once it has been changed. */
	draft: Point[]
	/** The outline in hand: the draft, or else the selected room's. */
	outline: Point[]
	grip: Grip
	naming: boolean
	pickTool(tool: Tool): void
	/** Drops the draft too. */
	select(room?: Room): void
	setDraft(polygon: Point[]): void
	setGrip(grip: Grip): void
	askName(): void
	cancelNaming(): void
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
	const [grip, setGrip] = useState<Grip>("whole")
	const [naming, setNaming] = useState(false)
	const drag = useRef<Drag | null>(null)
	const selected = rooms.find(({ id }) => id === selectedId)
	const outline = draft.length > 0 ? draft : (selected?.polygon ?? [])
	// One drag is soon made again. Many taps or presses are not.
	const isLaborious = tool === "shape" || tool === "arrows"

	function select(room?: Room): void {
		setSelectedId(room?.id)
		setDraft([])
		setGrip("whole")
		setNaming(false)
		edits.forgetError()
	}

	async function reshape(room: Room, polygon: Point[]): Promise<void> {
		if (await edits.save(room, { polygon })) select(tool === "arrows" ? undefined : room)
	}

	function onTap(point: Point, scale: number): void {
		if (edits.busy || naming || (tool === "arrows" && draft.length > 0)) return
		if (tool !== "shape" || selected) return select(roomAt(rooms, point, reach.close / scale))
		if (isOutline(draft) && cornerAt(draft, point, reach.close / scale) === 0) setNaming(true)
		else setDraft([...draft, keptInside(point, plan)])
	}

	function start(point: Point, scale: number): boolean {
		if (edits.busy) return false
		const corner = cornerAt(outline, point, reach.grab / scale)
		if (corner !== -1) {
			const shapeAt = (to: Point): Point[] => outline.map((each, index) => (index === corner ? to : each))
			drag.current = { shapeAt, polygon: outline, room: selected }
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
		if ((isLaborious || naming) && !room) return
		if (!finished || !isOutline(polygon)) setDraft([])
		else if (room) void reshape(room, polygon)
		else setNaming(true)
	}

	return {
		tool,
		selected,
		draft,
		outline,
		grip,
		naming,
		onTap,
		drag: { start, move, end },
		select,
		pickTool(next) {
			setTool(next)
			if (!naming) select(next === "shape" ? undefined : selected)
		},
		setDraft,
		setGrip,
		askName: () => setNaming(true),
		cancelNaming() {
			if (!isLaborious) setDraft([])
			setNaming(false)
			edits.forgetError()
		},
		undo() {
			if (draft.length === 0) edits.undo()
			else if (tool === "shape" && !selected) setDraft(draft.slice(0, -1))
			else select(selected)
		},
		saveOutline: () => selected && void reshape(selected, draft),
	}
}
