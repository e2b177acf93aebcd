import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { theme } from "../../helpers/theme"
import { useSqueezed } from "../../hooks/useSpace"
import { useWide } from "../../hooks/useWide"
import { KeyboardSafe } from "./KeyboardSafe"
import type { Dock } from "./OpenSheets"
import { Overlay } from "./Overlay"

type Props = { label: string; tall: boolean; Dock: Dock | null; onDismiss: () => void; children: ReactNode }

/** The scrim and the white panel: along the bottom of a phone, in the middle of a desk's screen. */
export function SheetFrame({ label, tall, Dock, onDismiss, children }: Props): ReactElement {
	const wide = useWide()
	const insets = useSafeAreaInsets()
	const margin = useSqueezed()
		? { top: 0, bottom: theme.spacing.xxs }
		: { top: theme.spacing.lg, bottom: insets.bottom + theme.spacing.md }

	// The dock takes the edge where it moves least: a short sheet stands on the bottom, and a list hangs from the top.
	return (
		<Overlay label={label} onDismiss={onDismiss}>
			<KeyboardSafe style={styles.scrim}>
				{Dock && !tall && <Dock edge="top" />}
				<View style={[styles.stage, wide && styles.centred, { paddingTop: insets.top + margin.top }]}>
					<View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onDismiss} />
					<View
						onAccessibilityEscape={onDismiss}
						style={[styles.panel, wide && styles.dialog, tall && styles.tall, { paddingBottom: margin.bottom }]}
					>
						{children}
					</View>
				</View>
				{Dock && tall && <Dock edge="bottom" />}
			</KeyboardSafe>
		</Overlay>
	)
}

const styles = StyleSheet.create({
	scrim: { backgroundColor: theme.colors.scrim },
	stage: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
	centred: { justifyContent: "center", paddingBottom: theme.spacing.lg },
	panel: {
		flexShrink: 1,
		width: "100%",
		maxWidth: 560,
		borderTopLeftRadius: theme.radius.xl,
		borderTopRightRadius: theme.radius.xl,
		backgroundColor: theme.colors.surface,
		...theme.shadow.raised,
	},
	dialog: { maxHeight: 760, borderRadius: theme.radius.xl },
	tall: { flexGrow: 1 },
})
