import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useStores } from "../../contexts/StoresContext"

/** Tells the alarm of every touch, and takes none of them. */
export function TouchWatch({ children }: { children: ReactNode }): ReactElement {
	const { alarm } = useStores()

	function handleTouch(): boolean {
		alarm.noteTouch()
		return false
	}

	return (
		<View onStartShouldSetResponderCapture={handleTouch} style={styles.fill}>
			{children}
		</View>
	)
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
