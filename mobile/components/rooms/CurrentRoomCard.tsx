import type { Room } from "@musterbell/core/model/room"
import { type ReactElement, useState } from "react"
import { useServices } from "../../contexts/ServicesContext"
import { theme } from "../../helpers/theme"
import { useAction } from "../../hooks/useAction"
import { useCurrentRoom } from "../../hooks/useCurrentRoom"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"
import { Text } from "../ui/Text"
import { RoomPicker } from "./RoomPicker"

export function CurrentRoomCard(): ReactElement {
	const { session } = useServices()
	const room = useCurrentRoom()
	const [picking, setPicking] = useState(false)
	const move = useAction(({ id }: Room) => {
		setPicking(false)
		return session.updateMe({ currentRoomId: id })
	})

	const verb = room ? "Change" : "Choose"
	const change = (
		<Button
			compact
			variant="secondary"
			label={verb}
			accessibilityLabel={`${verb} room`}
			busy={move.busy}
			onPress={() => setPicking(true)}
		/>
	)

	return (
		<Card rows>
			<ListRow icon="location" overline="You are in" title={room?.name ?? "No room chosen"} right={change}>
				{!!move.error && (
					<Text role="alert" variant="small" color={theme.colors.red}>
						Your room was not changed. {move.error}
					</Text>
				)}
			</ListRow>
			<RoomPicker
				visible={picking}
				title="Where are you?"
				selectedId={room?.id}
				onPick={move.run}
				onClose={() => setPicking(false)}
			/>
		</Card>
	)
}
