import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react"
import { Modal, Platform } from "react-native"
import { FullWindowOverlay } from "react-native-screens"

type Props = { label: string; onDismiss: () => void; children: ReactNode }

/** iOS leaves the outer of two nested Modals on screen, deaf to touch, when both close at once. */
const sharesOneModal = Platform.OS === "ios"

/** Set inside an overlay. A second one calls it to hide the first from screen readers. */
const CoverBelow = createContext<((covered: boolean) => void) | null>(null)

/** A browser's Modal hands the focus back by itself, but forgets to when a field inside it has `autoFocus`. */
function useFocusReturn(): void {
	const [opener] = useState(() => (Platform.OS === "web" ? (document.activeElement as HTMLElement | null) : null))
	useEffect(() => () => opener?.focus(), [opener])
}

/** Draws its children over the whole app. */
export function Overlay({ label, onDismiss, children }: Props): ReactElement {
	const coverBelow = use(CoverBelow)
	const [covered, setCovered] = useState(false)
	useFocusReturn()

	useEffect(() => {
		coverBelow?.(true)
		return () => coverBelow?.(false)
	}, [coverBelow])

	if (coverBelow && sharesOneModal) return <FullWindowOverlay>{children}</FullWindowOverlay>

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={label}
			aria-hidden={covered && !sharesOneModal}
			onRequestClose={onDismiss}
		>
			<CoverBelow value={setCovered}>{children}</CoverBelow>
		</Modal>
	)
}
