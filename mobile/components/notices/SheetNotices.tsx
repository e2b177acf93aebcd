import type { ComponentProps, ReactElement } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useCramped } from "../../hooks/useCramped"
import type { Dock } from "../ui/OpenSheets"
import { NoticeDock, useDocked } from "./NoticeDock"

/** A sheet covers its screen, so it brings Silence and the notices along. */
export function SheetNotices({ edge }: ComponentProps<Dock>): ReactElement | null {
	const { top, bottom } = useSafeAreaInsets()
	const docked = useDocked()
	const cramped = useCramped()
	return (
		docked && (
			<NoticeDock
				{...docked}
				brief={cramped}
				style={edge === "top" ? { paddingTop: top } : { paddingBottom: bottom }}
			/>
		)
	)
}
