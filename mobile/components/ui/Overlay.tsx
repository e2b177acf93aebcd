import { createContext, type ReactElement, type ReactNode, use } from "react"
import { Modal, Platform } from "react-native"
import { FullWindowOverlay } from "react-native-screens"

type Props = { label: string; onDismiss: () => void; children: ReactNode }

const InModal = createContext(false)

/** Draws its children over the whole app. */
export function Overlay({ label, onDismiss, children }: Props): ReactElement {
	// iOS leaves the outer of two nested Modals on screen, deaf to touch, when both close at once.
	if (use(InModal) && Platform.OS === "ios") return <FullWindowOverlay>{children}</FullWindowOverlay>

	return (
		<Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onDismiss}>
			<InModal value>{children}</InModal>
		</Modal>
	)
}
