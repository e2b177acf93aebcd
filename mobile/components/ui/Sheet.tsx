import { useIsFocused, useNavigation } from "@react-navigation/native"
import { useEffect, useState, type ReactElement, type ReactNode } from "react"
import { Keyboard, StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useSqueezed } from "../../hooks/useSpace"
import { useKeptUnderTabs } from "../../navigation/useKeptUnderTabs"
import { Button } from "./Button"
import { FormScroll } from "./FormScroll"
import { IconButton } from "./IconButton"
import { Message } from "./Message"
import { useOpenSheet } from "./OpenSheets"
import { BesideSearch } from "./SearchList"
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
	/** Why the last try failed. It stays in sight, above the footer. */
	error?: string | null
	footer?: ReactNode
	children?: ReactNode
}

export function Sheet({ visible = true, ...props }: Props & { visible?: boolean }): ReactElement | null {
	const onScreen = useIsFocused()
	useKeptUnderTabs(visible && !!props.dirty)
	return visible && onScreen ? <OpenSheet {...props} /> : null
}

function OpenSheet({ title, subtitle, onClose, dirty, scroll = true, error, footer, children }: Props): ReactElement {
	const navigation = useNavigation()
	const [asking, setAsking] = useState(false)
	const squeezed = useSqueezed()
	// Over a list, the title gives its line to one more row.
	const untitled = squeezed && !scroll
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

	// Over the keyboard there may be no room for both a field and an error.
	useEffect(() => {
		if (error && Keyboard.isVisible()) Keyboard.dismiss()
	}, [error])

	function handleDismiss(): void {
		if (dirty) setAsking(true)
		else onClose()
	}

	const close = <IconButton icon="close" label="Close" onPress={handleDismiss} style={styles.close} />
	const failure = !!error && <Message kind="error" text={error} />
	const failureScrolls = squeezed && scroll
	const question = (
		<>
			<Message kind="error" icon="warning" title="Discard your changes?" />
			<Button label="Keep editing" onPress={() => setAsking(false)} />
			<Button label="Discard" variant="dangerOutline" onPress={onClose} />
		</>
	)

	return (
		<SheetFrame label={title} tall={!scroll} Dock={Dock} onDismiss={handleDismiss}>
			{!untitled && (
				<View style={styles.head}>
					<View style={styles.words}>
						<Pinned>
							<Text variant="title" role="heading" aria-level={2} numberOfLines={3}>
								{title}
							</Text>
							{!!subtitle && (
								<Text variant="small" muted>
									{subtitle}
								</Text>
							)}
						</Pinned>
					</View>
					{close}
				</View>
			)}
			{scroll ? (
				<FormScroll tabIndex={0} contentContainerStyle={styles.body}>
					{children}
					{failureScrolls && failure}
				</FormScroll>
			) : (
				<View style={[styles.body, styles.list]}>
					<BesideSearch value={untitled && close}>{children}</BesideSearch>
				</View>
			)}
			{(asking || !!footer) && (
				<View style={[styles.footer, squeezed && styles.squeezed]}>
					<Pinned>
						{!asking && !failureScrolls && failure}
						{asking ? question : footer}
					</Pinned>
				</View>
			)}
		</SheetFrame>
	)
}

const styles = StyleSheet.create({
	head: { flexDirection: "row", paddingTop: theme.spacing.xs, paddingHorizontal: theme.gutter },
	close: { marginRight: -theme.spacing.sm },
	words: { flex: 1, paddingTop: 10, paddingBottom: theme.spacing.xxs },
	body: { gap: theme.spacing.md, paddingHorizontal: theme.gutter, paddingVertical: theme.spacing.xs },
	list: { flex: 1, gap: theme.spacing.xs, paddingBottom: 0 },
	footer: { gap: theme.spacing.xs, paddingHorizontal: theme.gutter, paddingTop: theme.spacing.sm },
	squeezed: { paddingTop: theme.spacing.xxs },
})
