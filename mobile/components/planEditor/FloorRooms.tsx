import type { Room } from "@musterbell/core/model/room"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Card } from "../ui/Card"
import { Chip } from "../ui/Chip"
import { Pill } from "../ui/Pill"
import { Text } from "../ui/Text"

type Props = { drawn: Room[]; undrawn: Room[]; selected: Room | undefined; onSelect: (room?: Room) => void }

/** Beside the plan on a wide screen: what is done, and what is left. */
export function FloorRooms({ drawn, undrawn, selected, onSelect }: Props): ReactElement {
	return (
		<>
			<Card title="On this plan" count={drawn.length}>
				{drawn.length === 0 && <Text muted>Rooms that you draw here show on the map during an alert.</Text>}
				<View style={styles.names}>
					{drawn.map((room) => (
						<Chip
							key={room.id}
							label={room.name}
							selected={room === selected}
							onPress={() => onSelect(room === selected ? undefined : room)}
						/>
					))}
				</View>
			</Card>
			{undrawn.length > 0 && (
				<Card title="Not drawn yet" count={undrawn.length}>
					<View style={styles.names}>
						{undrawn.map(({ id, name }) => (
							<Pill key={id} label={name} tint={theme.tints.greySoft} />
						))}
					</View>
				</Card>
			)}
		</>
	)
}

const styles = StyleSheet.create({
	names: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.xs },
})
