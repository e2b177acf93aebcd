import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import type { Tint } from "../../helpers/theme"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { BlankSlate } from "../ui/BlankSlate"
import type { IconName } from "../ui/Icon"
import { Pinned } from "../ui/Text"

type Props = { icon: IconName; tint: Tint; title: string; message: string; children: ReactNode }

/** How a send stands, and the ways on. They hang from the top: at the foot, a notice would move them mid-hold. */
export function SendOutcome({ children, ...words }: Props): ReactElement {
	useAnnouncement(`${words.title}. ${words.message}`)

	// The words grow as a header's do, so that large text leaves the first way on in sight.
	return (
		<>
			<View role="alert">
				<Pinned>
					<BlankSlate {...words} />
				</Pinned>
			</View>
			{children}
		</>
	)
}
