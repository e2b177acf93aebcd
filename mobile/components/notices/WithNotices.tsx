import type { ReactNode } from "react"

export function WithNotices({ children }: { children: ReactNode }): ReactNode {
	return children
}
