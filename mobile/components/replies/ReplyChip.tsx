import { helpNames } from "@musterbell/core/model/helpRequest"
import { type ReplyKind, replyNames } from "@musterbell/core/model/reply"
import type { Chips } from "@musterbell/core/rules/chips"
import { stateOfReply } from "@musterbell/core/rules/roomState"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { roomLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { Chip } from "../ui/Chip"
import type { IconName } from "../ui/Icon"
import { Pill } from "../ui/Pill"

type Props = { kind: ReplyKind; chips: Chips; pending: boolean; onPress: () => void }

const icons: Record<ReplyKind, IconName> = {
	roomSecured: "lock-closed",
	accountedFor: "people",
	studentsMissing: "search",
	needAssistance: "hand-left",
	injured: "bandage",
}

/** It fills with the colour that it gives the room on the office's map. */
export function ReplyChip({ kind, chips, pending, onPress }: Props): ReactElement {
	const selected = chips.kinds.includes(kind)
	const tone = roomLook[stateOfReply({ ...chips, kinds: [kind] })]
	const help = kind === "needAssistance" && chips.assistanceType && helpNames[chips.assistanceType]
	const state = pending ? "Pending" : selected && "Sent"

	const onFill = { fill: tone.ink, ink: tone.fill }
	const pill = pending ? (
		<Pill icon="time" label="Pending" tone={theme.tones.amberSoft} />
	) : (
		selected && <Pill icon="checkmark-done" label={help || "Sent"} tone={onFill} />
	)

	return (
		<Chip
			label={replyNames[kind]}
			accessibilityLabel={[replyNames[kind], help, state].filter(Boolean).join(", ")}
			icon={icons[kind]}
			tone={tone}
			selected={selected}
			right={pill}
			onPress={onPress}
			style={styles.chip}
		/>
	)
}

const styles = StyleSheet.create({ chip: { minHeight: 54, gap: theme.spacing.sm } })
