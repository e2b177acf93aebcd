import { useEffect, useState } from "react"

const reactionMs = 500

/** False for a moment after a control appears or moves in its list: a tap on it then was meant for something else. */
export function useSteady(position = 0): boolean {
	const [restingAt, setRestingAt] = useState<number>()
	useEffect(() => {
		const timer = setTimeout(() => setRestingAt(position), reactionMs)
		return () => clearTimeout(timer)
	}, [position])
	return restingAt === position
}
