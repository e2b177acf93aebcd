import type { ReactElement } from "react"
import { useStore } from "zustand"
import { useStores } from "../../contexts/StoresContext"
import { useNarrow } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { Button } from "../ui/Button"
import { IconButton } from "../ui/IconButton"

const tint = { fill: theme.colors.white, ink: theme.colors.text }

export function SilenceButton(): ReactElement | null {
	const { alarm } = useStores()
	const sounding = useStore(alarm, (state) => state.sounding === "alert")
	const narrow = useNarrow()
	if (!sounding) return null

	const button = { label: "Silence", icon: "volume-mute", onPress: alarm.silence } as const
	// On a narrow screen the word would take a line of its own, and the replies would jump when the alarm ends.
	return narrow ? <IconButton outlined {...button} /> : <Button compact tint={tint} {...button} />
}
