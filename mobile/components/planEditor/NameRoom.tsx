import type { Room } from "@musterbell/core/model/room"
import { roomKey } from "@musterbell/core/rules/matchKeys"
import { useState, type ReactElement } from "react"
import { search } from "../../helpers/search"
import type { RoomEdits } from "../../hooks/useRoomEdits"
import type { Sketch } from "../../hooks/useSketch"
import { useWide } from "../../hooks/useWide"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { ChoiceGroup } from "../ui/ChoiceGroup"
import { Message } from "../ui/Message"
import { Sheet } from "../ui/Sheet"
import { TextField } from "../ui/TextField"

type Props = { sketch: Sketch; edits: RoomEdits; undrawn: Room[]; suggestion: string }

const mostOffered = 12

/** Names a new outline, gives it to a room that has none, or renames the selected room. */
export function NameRoom({ sketch, edits, undrawn, suggestion }: Props): ReactElement {
	const { selected, draft } = sketch
	const wide = useWide()
	const [offeredName] = useState(selected?.name ?? suggestion)
	const [name, setName] = useState(offeredName)
	const [typed, setTyped] = useState("")
	const offered = selected ? [] : search(undrawn, typed, (room) => room.name)
	const chosen = undrawn.find((room) => roomKey(room.name) === roomKey(name.trim()))

	function handleType(text: string): void {
		setName(text)
		setTyped(text)
	}

	async function handleSave(): Promise<void> {
		if (edits.busy) return
		const saving = selected
			? edits.save(selected, { name })
			: edits.save(chosen, { name: chosen?.name ?? name, polygon: draft })
		if (await saving) sketch.select(selected)
	}

	const title = selected ? "Rename room" : "Name this room"
	const save = <Button label="Save room" busy={edits.busy} onPress={handleSave} />
	const fields = (
		<>
			<TextField
				autoFocus
				selectTextOnFocus
				label="Room name"
				value={name}
				onChangeText={handleType}
				error={edits.nameError}
				autoCapitalize="words"
				autoCorrect={false}
				returnKeyType="done"
				onSubmitEditing={handleSave}
			/>
			{!!edits.error && !edits.nameError && <Message kind="error" text={edits.error} />}
			{offered.length > 0 && (
				<ChoiceGroup
					label="Or a room that is not drawn yet"
					hint={offered.length > mostOffered ? `Type to find the other ${offered.length - mostOffered}.` : undefined}
					options={offered.slice(0, mostOffered).map((room) => ({ value: room.id, label: room.name }))}
					value={chosen?.id ?? null}
					onChange={(id) => setName(undrawn.find((room) => room.id === id)?.name ?? name)}
				/>
			)}
		</>
	)

	// Where there is space, the plan stays in sight, so that the room's number can be read from it.
	return wide ? (
		<Card title={title}>
			{fields}
			{save}
			<Button label="Cancel" variant="quiet" onPress={() => sketch.select(selected)} />
		</Card>
	) : (
		<Sheet
			title={title}
			dirty={name !== offeredName || draft.length > 4}
			onClose={() => sketch.select(selected)}
			footer={save}
		>
			{fields}
		</Sheet>
	)
}
