import type { ReactElement } from "react"
import { useStore } from "zustand"
import { useStores } from "../../contexts/StoresContext"
import { theme } from "../../helpers/theme"
import { Button } from "../ui/Button"

const tone = { fill: theme.colors.white, ink: theme.colors.text }

export function SilenceButton(): ReactElement | null {
	const { alarm } = useStores()
	const sounding = useStore(alarm, (state) => state.sounding === "alert")
	return sounding ? <Button compact label="Silence" icon="volume-mute" tone={tone} onPress={alarm.silence} /> : null
}
