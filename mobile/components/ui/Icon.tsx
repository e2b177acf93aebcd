import Ionicons from "@expo/vector-icons/Ionicons"
import type { ComponentProps, ReactElement } from "react"
import { theme } from "../../helpers/theme"

export type IconName = ComponentProps<typeof Ionicons>["name"]

type Props = { name: IconName; size?: number; color?: string }

/** Hidden from screen readers: the words beside an icon, or its control's label, say what it means. */
export function Icon({ name, size = 22, color = theme.colors.text }: Props): ReactElement {
	return <Ionicons name={name} size={size} color={color} aria-hidden />
}
