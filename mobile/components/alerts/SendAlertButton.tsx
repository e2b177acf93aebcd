import type { ReactElement } from "react"
import { Button } from "../ui/Button"

export function SendAlertButton({ onPress }: { onPress: () => void }): ReactElement {
	return <Button label="Send alert" icon="megaphone" variant="danger" onPress={onPress} />
}
