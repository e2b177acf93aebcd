import type { ReactNode } from "react"

export function TouchWatch({ children }: { children: ReactNode }): ReactNode {
	return children
}
