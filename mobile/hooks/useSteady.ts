import { useEffect, useState } from "react"

const reactionMs = 500

/** False for a moment after a row has moved in its list: a tap that lands on it then was meant for another row. */
export function useSteady(position: number): boolean {
	const [restingAt, setRestingAt] = useState(position)
	useEffect(() => {
		const timer = setTimeout(() => setRestingAt(position), reactionMs)
		return () => clearTimeout(timer)
	}, [position])
	return restingAt === position
}
