import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { Tone } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { EmptyState } from "../ui/EmptyState"
import type { IconName } from "../ui/Icon"

type Props = { icon: IconName; tone: Tone; title: string; message: string; children: ReactNode }

/** Why a send did not go out, with the ways on at the foot, under the thumb. */
export function SendOutcome({ children, ...words }: Props): ReactElement {
	useAnnouncement(`${words.title}. ${words.message}`)
	return (
		<>
			<View role="alert" style={styles.words}>
				<EmptyState {...words} />
			</View>
			{children}
		</>
	)
}

const styles = StyleSheet.create({ words: { flexGrow: 1 } })
