import type { ReactElement, ReactNode } from "react"
import { RefreshControl, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { theme } from "../../helpers/theme"
import { useBottomInset } from "../../hooks/useBottomInset"
import { FormScroll } from "./FormScroll"
import { Header, type HeaderProps } from "./Header"
import { KeyboardSafe } from "./KeyboardSafe"
import { Pinned } from "./Text"

type Props = Partial<HeaderProps> & {
	/** Takes the place of the white header, and clears the status bar itself. */
	header?: ReactNode
	strips?: ReactNode
	footer?: ReactNode
	/** False when the child scrolls itself or fills the screen. A list takes `screenStyles.content`. */
	scroll?: boolean
	refreshing?: boolean
	onRefresh?: () => void
	children?: ReactNode
}

export function Screen(props: Props): ReactElement {
	const { title, subtitle, onBack, right, header, strips, footer, scroll = true, onRefresh, children } = props
	const insets = useSafeAreaInsets()
	const paddingBottom = useBottomInset()
	const paddingTop = header || title ? 0 : insets.top

	return (
		<KeyboardSafe style={[styles.screen, { paddingTop, paddingLeft: insets.left, paddingRight: insets.right }]}>
			{header ?? (!!title && <Header title={title} subtitle={subtitle} onBack={onBack} right={right} />)}
			<Pinned>{strips}</Pinned>
			<View role="main" style={[styles.body, !footer && { paddingBottom }]}>
				{scroll ? (
					<FormScroll
						tabIndex={0}
						// On iOS a needless bounce would take a held button from a shaking finger.
						alwaysBounceVertical={!!onRefresh}
						contentContainerStyle={screenStyles.content}
						refreshControl={onRefresh && <RefreshControl refreshing={!!props.refreshing} onRefresh={onRefresh} />}
					>
						{children}
					</FormScroll>
				) : (
					children
				)}
			</View>
			{!!footer && <Footer paddingBottom={paddingBottom}>{footer}</Footer>}
		</KeyboardSafe>
	)
}

export function Footer({ paddingBottom, children }: { paddingBottom?: number; children: ReactNode }): ReactElement {
	return (
		<View style={[styles.footer, { paddingBottom }]}>
			<View style={[screenStyles.content, styles.footerContent]}>
				<Pinned>{children}</Pinned>
			</View>
		</View>
	)
}

export const screenStyles = StyleSheet.create({
	content: {
		flexGrow: 1,
		width: "100%",
		maxWidth: theme.readableWidth,
		alignSelf: "center",
		gap: theme.spacing.sm,
		paddingHorizontal: theme.spacing.md,
		paddingVertical: theme.spacing.md,
	},
})

const styles = StyleSheet.create({
	screen: { backgroundColor: theme.colors.canvas },
	body: { flex: 1 },
	footer: { borderTopWidth: 1, borderTopColor: theme.colors.border, backgroundColor: theme.colors.surface },
	footerContent: { gap: theme.spacing.xs, paddingVertical: theme.spacing.sm },
})
