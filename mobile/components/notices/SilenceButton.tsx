import type { ReactElement } from "react"
import { useWindowDimensions } from "react-native"
import { useStore } from "zustand"
import { useStores } from "../../contexts/StoresContext"
import { useTextScale } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { Button } from "../ui/Button"
import { IconButton } from "../ui/IconButton"

const tone = { fill: theme.colors.white, ink: theme.colors.text }

// Any narrower, the word would take a line of its own, and the replies would jump when the alarm ends.
const WORD_FITS_FROM = 370

export function SilenceButton(): ReactElement | null {
	const { alarm } = useStores()
	const sounding = useStore(alarm, (state) => state.sounding === "alert")
	const width = useWindowDimensions().width / useTextScale()
	if (!sounding) return null

	const button = { label: "Silence", icon: "volume-mute", onPress: alarm.silence } as const
	return width < WORD_FITS_FROM ? <IconButton outlined {...button} /> : <Button compact tone={tone} {...button} />
}
