import { type ReplyKind, replyNames } from "@musterbell/core/model/reply"
import type { Chips } from "@musterbell/core/rules/chips"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { useNarrow } from "../../contexts/TextScale"
import { helpLook, type Look, roomLook } from "../../helpers/alertLook"
import { inverse, theme } from "../../helpers/theme"
import { Chip } from "../ui/Chip"
import { Pill } from "../ui/Pill"

type Props = { kind: ReplyKind; chips: Chips; pending: boolean; onPress: () => void }

/** Each fills with the colour that it gives the room on the office's map. */
const looks: Record<ReplyKind, Look> = {
	roomSecured: { ...roomLook.secured, icon: "lock-closed" },
	accountedFor: { ...roomLook.secured, icon: "people" },
	studentsMissing: roomLook.missing,
	needAssistance: roomLook.admin,
	injured: { ...roomLook.medical, icon: "bandage" },
}

export function ReplyChip({ kind, chips, pending, onPress }: Props): ReactElement {
	const narrow = useNarrow()
	const selected = chips.kinds.includes(kind)
	const help = kind === "needAssistance" && chips.assistanceType ? helpLook[chips.assistanceType] : undefined
	const tint = help ?? looks[kind]
	const state = pending ? "Pending" : selected && "Sent"

	const pill = pending ? (
		<Pill icon="time" label="Pending" tint={theme.tints.amberSoft} />
	) : (
		selected && <Pill icon="checkmark-done" label={help?.label ?? "Sent"} tint={inverse(tint)} />
	)

	return (
		<Chip
			label={replyNames[kind]}
			accessibilityLabel={[replyNames[kind], help?.label, state].filter(Boolean).join(", ")}
			icon={looks[kind].icon}
			tint={tint}
			selected={selected}
			right={pill}
			onPress={onPress}
			style={!narrow && styles.roomy}
		/>
	)
}

const styles = StyleSheet.create({ roomy: { minHeight: 54, gap: theme.spacing.sm } })
