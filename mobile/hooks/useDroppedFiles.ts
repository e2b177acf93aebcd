import { useIsFocused } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"
import { useServices } from "../contexts/ServicesContext"
import type { PickedFile } from "../services/device"

/** Hears files dropped on the window while this screen is in front. */
export function useDroppedFiles(onDrop: (files: PickedFile[]) => void): void {
	const { device } = useServices()
	const focused = useIsFocused()
	const handleDrop = useEffectEvent(onDrop)
	useEffect(() => (focused ? device.files.onDrop((files) => handleDrop(files)) : undefined), [device, focused])
}
