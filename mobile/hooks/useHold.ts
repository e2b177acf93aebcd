import { useEffect, useEffectEvent, useState } from "react"
import { useServices } from "../contexts/ServicesContext"
import { useStores } from "../contexts/StoresContext"

export const HOLD_MS = 1500

interface Hold {
	holding: boolean
	press: () => void
	release: () => void
}

/** Pressable's own long press gives up when the finger drifts ten points, as a shaking one does. */
export function useHold(onHeld: () => void): Hold {
	const { device } = useServices()
	const { sending } = useStores()
	const [holding, setHolding] = useState(false)

	const handleHeld = useEffectEvent(() => {
		device.haptic("success")
		onHeld()
		setHolding(false)
	})

	useEffect(() => {
		if (!holding) return
		device.haptic("press")
		sending.hold(true)
		const timer = setTimeout(() => handleHeld(), HOLD_MS)
		return () => {
			clearTimeout(timer)
			sending.hold(false)
		}
	}, [holding, device, sending])

	return { holding, press: () => setHolding(true), release: () => setHolding(false) }
}
