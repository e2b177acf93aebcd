import { createContext, use, useCallback, useEffect, useEffectEvent, useState } from "react"
import type { ReactElement, ReactNode } from "react"

const OpenSheets = createContext<Set<() => void> | null>(null)

/** Knows which sheets are open, so that none of them can cover an alert that starts. */
export function OpenSheetsProvider({ children }: { children: ReactNode }): ReactElement {
	const [closers] = useState(() => new Set<() => void>())
	return <OpenSheets value={closers}>{children}</OpenSheets>
}

export function useCloseAllSheets(): () => void {
	const closers = use(OpenSheets)
	return useCallback(() => closers?.forEach((close) => close()), [closers])
}

export function useOpenSheet(onClose: () => void): void {
	const closers = use(OpenSheets)
	const handleClose = useEffectEvent(onClose)

	useEffect(() => {
		const close = (): void => handleClose()
		closers?.add(close)
		return () => void closers?.delete(close)
	}, [closers])
}
