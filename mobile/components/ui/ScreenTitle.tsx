import { useIsFocused } from "@react-navigation/native"
import { type ComponentProps, type ReactElement, useEffect, useRef } from "react"
import { type Text as NativeText, Platform, StyleSheet } from "react-native"
import { useAnySheetOpen } from "./OpenSheets"
import { Text } from "./Text"

/** Takes a browser's focus when its screen comes to the front, so the keyboard and a screen reader start there. */
export function ScreenTitle({ style, ...text }: ComponentProps<typeof Text>): ReactElement {
	const inFront = useIsFocused()
	const covered = useAnySheetOpen()
	const title = useRef<NativeText>(null)

	useEffect(() => {
		if (inFront && Platform.OS === "web") title.current?.focus()
	}, [inFront])

	// A sheet hands the focus back to what opened it, which may be the row that it has just deleted.
	useEffect(() => {
		if (inFront && !covered && Platform.OS === "web" && document.activeElement === document.body) title.current?.focus()
	}, [inFront, covered])

	return <Text ref={title} role="heading" aria-level={1} style={[styles.title, style]} {...focusable} {...text} />
}

const focusable: object = { tabIndex: -1 }

// It is no control, so it shows no ring.
const styles = StyleSheet.create({ title: { outlineStyle: "solid", outlineWidth: 0 } })
