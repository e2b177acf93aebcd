import type { ImageSource } from "expo-image"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import type { Size } from "../../helpers/viewport"
import { type Naming, useRoomName } from "../../hooks/useRoomName"
import { useSqueezed } from "../../hooks/useSpace"
import { useWide } from "../../hooks/useWide"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { ChoiceGroup } from "../ui/ChoiceGroup"
import { Sheet } from "../ui/Sheet"
import { TextField } from "../ui/TextField"
import { CloseUp } from "./CloseUp"

type Props = Naming & { plan: Size; image: ImageSource | null }

const MOST_OFFERED = 12

/** Names a new outline, gives it to a room that has none, or renames the selected room. */
export function NameRoom({ plan, image, ...naming }: Props): ReactElement {
	const { sketch, edits } = naming
	const { name, dirty, offered, chosen, type, choose, save } = useRoomName(naming)
	const wide = useWide()
	const squeezed = useSqueezed()

	const title = sketch.selected ? "Rename room" : "Name this room"
	const field = (
		<TextField
			autoFocus
			selectTextOnFocus
			label="Room name"
			value={name}
			onChangeText={type}
			error={edits.nameError ?? edits.error}
			autoCapitalize="words"
			autoCorrect={false}
			returnKeyType="done"
			blurOnSubmit={false}
			onSubmitEditing={save}
		/>
	)
	const saveButton = <Button label="Save room" busy={edits.busy} onPress={save} />
	const undrawnRooms = offered.length > 0 && (
		<ChoiceGroup
			label="Or a room that is not drawn yet"
			hint={offered.length > MOST_OFFERED ? `Type to find the other ${offered.length - MOST_OFFERED}.` : undefined}
			options={offered.slice(0, MOST_OFFERED).map((room) => ({ value: room.name, label: room.name }))}
			value={chosen?.name}
			onChange={choose}
		/>
	)

	// The room's number is read from the plan, so the plan stays in sight: whole at a desk, and in part on a sheet.
	return wide ? (
		<Card title={title}>
			{field}
			{undrawnRooms}
			{saveButton}
			<Button label="Cancel" variant="quiet" onPress={sketch.cancelNaming} />
		</Card>
	) : (
		<Sheet title={title} dirty={dirty} onClose={sketch.cancelNaming} footer={saveButton}>
			<View style={[styles.pair, squeezed && styles.sideBySide]}>
				<CloseUp
					plan={plan}
					image={image}
					outline={sketch.outline}
					style={squeezed ? styles.thumbnail : styles.banner}
				/>
				<View style={squeezed && styles.restOfLine}>{field}</View>
			</View>
			{undrawnRooms}
		</Sheet>
	)
}

const styles = StyleSheet.create({
	pair: { gap: theme.spacing.sm },
	sideBySide: { flexDirection: "row", alignItems: "flex-start" },
	banner: { height: 132 },
	thumbnail: { width: 84, height: 84 },
	restOfLine: { flex: 1 },
})
