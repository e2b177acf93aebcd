import { openURL } from "expo-linking"
import type { ComponentProps, ReactElement } from "react"
import { useAction } from "../../hooks/useAction"
import { useSchool } from "../../hooks/useSchool"
import { Button } from "../ui/Button"

type Props = { to: "office" | "emergency" } & Pick<
	ComponentProps<typeof Button>,
	"variant" | "tint" | "compact" | "style"
>

/** Opens the phone's dialler. The number is on the button, for a desk or a tablet that cannot call. */
export function DialButton({ to, ...look }: Props): ReactElement | null {
	const school = useSchool()
	const number = to === "office" ? school?.officePhone : school?.emergencyNumber
	const dial = useAction(openURL)
	if (!number) return null

	const label = to === "office" ? `Call the office: ${number}` : `Call ${number}`
	// A comma is the dialler's pause before an extension.
	const keys = number.replace(/(ext|x)\D*/i, ",").replace(/[^\d+*,]/g, "")
	return (
		<Button
			icon="call"
			variant="dark"
			label={dial.error ? `Dial ${number} on a phone` : label}
			onPress={() => dial.run(`tel:${keys}`)}
			{...look}
		/>
	)
}
