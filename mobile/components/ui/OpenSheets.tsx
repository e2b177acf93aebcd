import { createContext, useCallback, useEffect, useEffectEvent, useId, useState } from "react"
import type { ComponentType, ReactElement, ReactNode } from "react"
import { createStore, type StoreApi, useStore } from "zustand"
import { useProvided } from "../../contexts/useProvided"

/** What must stay in reach whatever is open. The sheet in front draws it along one edge. */
export type Dock = ComponentType<{ edge: "top" | "bottom" }>

type Sheets = { Dock: Dock; open: { id: string; close: () => void }[] }

const OpenSheets = createContext<StoreApi<Sheets> | null>(null)
const useSheets = (): StoreApi<Sheets> => useProvided(OpenSheets, "the open sheets")

/** Knows which sheets are open, so that none of them can cover an alert that starts, or a notice. */
export function OpenSheetsProvider({ Dock, children }: { Dock: Dock; children: ReactNode }): ReactElement {
	const [sheets] = useState(() => createStore<Sheets>(() => ({ Dock, open: [] })))
	return <OpenSheets value={sheets}>{children}</OpenSheets>
}

export function useCloseAllSheets(): () => void {
	const sheets = useSheets()
	return useCallback(() => sheets.getState().open.forEach(({ close }) => close()), [sheets])
}

export function useAnySheetOpen(): boolean {
	return useStore(useSheets(), ({ open }) => open.length > 0)
}

/** Counts a sheet as open, and hands it the dock while it is in front. */
export function useOpenSheet(onClose: () => void): Dock | null {
	const sheets = useSheets()
	const id = useId()
	const handleClose = useEffectEvent(onClose)

	useEffect(() => {
		sheets.setState(({ open }) => ({ open: [...open, { id, close: () => handleClose() }] }))
		return () => sheets.setState(({ open }) => ({ open: open.filter((sheet) => sheet.id !== id) }))
	}, [sheets, id])

	return useStore(sheets, ({ Dock, open }) => (open.at(-1)?.id === id ? Dock : null))
}
