import type { AlertType } from "@musterbell/core/model/alert"
import { alertNames } from "@musterbell/core/rules/announcement"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useLargeText } from "../../contexts/TextScale"
import { alertLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { useCramped } from "../../hooks/useCramped"
import { useSendWords } from "../../hooks/useSendWords"
import { DrillPill } from "../alerts/DrillPill"
import { Icon } from "../ui/Icon"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"
import { HoldToSend } from "./HoldToSend"

type Props = { type: AlertType; isDrill: boolean; onAsk: () => void; onSend: () => void }

const tiles: Record<AlertType, { caption: string; asks?: true }> = {
	lockdown: { caption: "Danger inside" },
	hold: { caption: "Keep the halls empty" },
	secure: { caption: "Danger outside" },
	shelter: { caption: "Choose the hazard", asks: true },
	evacuate: { caption: "Say where to go", asks: true },
	codeBlue: { caption: "Medical emergency", asks: true },
	codeYellow: { caption: "I need help" },
}

/** A type with questions is tapped, and one with none is held directly. */
export function AlertTile({ type, isDrill, onAsk, onSend }: Props): ReactElement {
	const { subject, where } = useSendWords({ type, isDrill })
	const largeText = useLargeText()
	const { fill, ink, icon } = alertLook[type]
	const { caption, asks } = tiles[type]
	const leads = type === "lockdown"
	// On a small phone each icon moves beside its name, so that all seven are in sight.
	const compact = useCramped() && !largeText
	const style = [
		styles.tile,
		(leads || largeText) && styles.fullWidth,
		compact && styles.compact,
		{ backgroundColor: fill },
	]

	const name = (
		<Text variant={leads ? "title" : compact ? "body" : "heading"} bold color={ink}>
			{alertNames[type]}
		</Text>
	)
	const face = (line: string): ReactElement => (
		<>
			<View style={styles.top}>
				<View style={styles.named}>
					<Icon name={icon} size={leads ? 34 : compact ? 18 : 28} color={ink} />
					{compact && name}
				</View>
				{isDrill && <DrillPill />}
			</View>
			<View>
				{!compact && name}
				{!!where && !asks && (
					<Text variant="small" bold color={ink}>
						{where}
					</Text>
				)}
				<Text variant="small" color={ink}>
					{line}
				</Text>
			</View>
		</>
	)

	return asks ? (
		// Someone who holds it, as they would any other tile, must not be left waiting.
		<Touchable aria-label={subject} accessibilityHint={caption} onPress={onAsk} onLongPress={onAsk} style={style}>
			{face(`${caption}\u00a0›`)}
		</Touchable>
	) : (
		<HoldToSend subject={subject} label={subject} onSend={onSend} style={style}>
			{(coaching) => face(coaching ?? caption)}
		</HoldToSend>
	)
}

const styles = StyleSheet.create({
	tile: {
		flexGrow: 1,
		flexBasis: "40%",
		minHeight: 108,
		gap: theme.spacing.xs,
		paddingHorizontal: 14,
		paddingVertical: theme.spacing.sm,
		borderRadius: theme.radius.lg,
		...theme.focusRing,
	},
	fullWidth: { flexBasis: "100%", minHeight: 120 },
	// Room for two lines, so that a tile does not shrink from under the finger when its words change.
	compact: { minHeight: 86, gap: 2, paddingHorizontal: 10, borderRadius: theme.radius.md },
	named: { flexDirection: "row", alignItems: "center", gap: 6 },
	top: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
})
