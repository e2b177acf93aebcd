import { type ReactElement, useState } from "react"
import { useStores } from "../../contexts/StoresContext"
import { useNarrow } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { useCurrentRoom } from "../../hooks/useCurrentRoom"
import { useDirectory } from "../../hooks/useDirectory"
import { useQueue } from "../../hooks/useQueue"
import { useTimeZone } from "../../hooks/useTimeZone"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"
import { RoomPicker } from "./RoomPicker"

export function CurrentRoomCard(): ReactElement {
	const { responder } = useStores()
	const room = useCurrentRoom()
	const loaded = !!useDirectory()
	const timeZone = useTimeZone()
	const pending = useQueue().some((item) => item.type === "move")
	const narrow = useNarrow()
	const [picking, setPicking] = useState(false)

	function handlePick(roomId: string): void {
		setPicking(false)
		responder.move(roomId, timeZone)
	}

	const icon = pending ? "time" : "location"
	const unknown = loaded
		? { title: "No room chosen", subtitle: "Help needs to find you" }
		: { title: "Rooms not loaded yet" }
	const words = room ? { overline: pending ? "You are in (pending)" : "You are in", title: room.name } : unknown
	const verb = room ? "Change" : "Choose"
	const change = (
		<Button
			compact
			variant="secondary"
			label={verb}
			accessibilityLabel={`${verb} room`}
			onPress={() => setPicking(true)}
		/>
	)

	return (
		<Card rows>
			<ListRow
				icon={narrow ? undefined : icon}
				tint={pending || !room ? theme.tints.amberSoft : undefined}
				{...words}
				right={change}
			/>
			{picking && <RoomPicker selectedId={room?.id} onPick={handlePick} onClose={() => setPicking(false)} />}
		</Card>
	)
}
