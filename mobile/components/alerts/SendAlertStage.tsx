import { type ReactElement, type ReactNode, useState } from "react"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { useTextScale } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { Footer, screenStyles } from "../ui/Screen"
import { SendAlertButton } from "./SendAlertButton"
import { SendAlertDisc } from "./SendAlertDisc"

type Props = { above: ReactNode; onSend: () => void; children: ReactNode }

const SPACE_AROUND_CARDS = 44
const ROOM_FOR_WORDS = 128

/** Keeps Send alert in sight: as the disc where the cards above leave it room, and otherwise pinned below them. */
export function SendAlertStage({ above, onSend, children }: Props): ReactElement {
	const size = Math.max(useWindowDimensions().height < 700 ? 176 : 240, ROOM_FOR_WORDS * useTextScale())
	const [room, setRoom] = useState(0)
	const [taken, setTaken] = useState(0)
	const crowded = room > 0 && taken + SPACE_AROUND_CARDS + size > room

	return (
		<View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)} style={styles.fill}>
			<ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={screenStyles.content}>
				<View onLayout={({ nativeEvent }) => setTaken(nativeEvent.layout.height)} style={styles.cards}>
					{above}
				</View>
				{!crowded && <SendAlertDisc size={size} onPress={onSend} />}
				{children}
			</ScrollView>
			{crowded && (
				<Footer>
					<SendAlertButton onPress={onSend} />
				</Footer>
			)}
		</View>
	)
}

const styles = StyleSheet.create({ fill: { flex: 1 }, cards: { gap: theme.spacing.sm } })
