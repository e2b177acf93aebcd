import { useIsFocused, useNavigation } from "@react-navigation/native"
import { useEffect, useState, type ReactElement, type ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Button } from "./Button"
import { IconButton } from "./IconButton"
import { Message } from "./Message"
import { useOpenSheet } from "./OpenSheets"
import { SheetFrame } from "./SheetFrame"
import { Pinned, Text } from "./Text"

type Props = {
	title: string
	subtitle?: string
	onClose: () => void
	/** Something typed would be lost, so dismissing the sheet asks first. */
	dirty?: boolean
	/** False for a sheet whose child is a list that scrolls itself: the sheet then takes its full height. */
	scroll?: boolean
	footer?: ReactNode
	children?: ReactNode
}

export function Sheet({ visible = true, ...props }: Props & { visible?: boolean }): ReactElement | null {
	const onScreen = useIsFocused()
	return visible && onScreen ? <OpenSheet {...props} /> : null
}

function OpenSheet({ title, subtitle, onClose, dirty, scroll = true, footer, children }: Props): ReactElement {
	const navigation = useNavigation()
	const [asking, setAsking] = useState(false)
	// A sheet that holds typed text is spared: it goes out of sight with its screen, and comes back with it.
	const Dock = useOpenSheet(() => {
		if (!dirty) onClose()
	})

	// A browser's Back button reaches past the sheet, to its screen.
	useEffect(() => {
		if (!dirty) return
		return navigation.addListener("beforeRemove", (event) => {
			if (event.data.action.type !== "GO_BACK") return
			event.preventDefault()
			setAsking(true)
		})
	}, [navigation, dirty])

	function handleDismiss(): void {
		if (dirty) setAsking(true)
		else onClose()
	}

	const question = (
		<>
			<Message kind="warning" title="Discard your changes?" />
			<Button label="Keep editing" onPress={() => setAsking(false)} />
			<Button label="Discard" variant="dangerOutline" onPress={onClose} />
		</>
	)

	return (
		<SheetFrame label={title} tall={!scroll} Dock={Dock} onDismiss={handleDismiss}>
			<View style={styles.head}>
				<View style={styles.words}>
					<Pinned>
						<Text variant="title" role="heading" aria-level={2}>
							{title}
						</Text>
						{!!subtitle && (
							<Text variant="small" muted>
								{subtitle}
							</Text>
						)}
					</Pinned>
				</View>
				<IconButton icon="close" label="Close" onPress={handleDismiss} />
			</View>
			{scroll ? (
				<ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
					{children}
				</ScrollView>
			) : (
				<View style={[styles.body, styles.list]}>{children}</View>
			)}
			{(asking || !!footer) && (
				<View style={styles.footer}>
					<Pinned>{asking ? question : footer}</Pinned>
				</View>
			)}
		</SheetFrame>
	)
}

const gutter = 20

const styles = StyleSheet.create({
	head: {
		flexDirection: "row",
		paddingTop: theme.spacing.xs,
		paddingLeft: gutter,
		paddingRight: theme.spacing.xs,
	},
	words: { flex: 1, paddingTop: 10 },
	body: { gap: theme.spacing.md, paddingHorizontal: gutter, paddingVertical: theme.spacing.xs },
	list: { flex: 1, gap: theme.spacing.xs, paddingBottom: 0 },
	footer: { gap: theme.spacing.xs, paddingHorizontal: gutter, paddingTop: theme.spacing.sm },
})
