import type { Place } from "@musterbell/core/live/places"
import type { IconName } from "../components/ui/Icon"
import { roomLook } from "./alertLook"
import { theme, type Tint } from "./theme"

type PlaceLook = Tint & { label: string; icon?: IconName }

/** A paler grey and no icon, so that the room where a teacher is silent stands out from the empty ones. */
export const unstaffedLook: PlaceLook = {
	fill: "#E2E5EB",
	ink: theme.colors.muted,
	label: "No reply · No staff listed",
}

export function placeLook({ state, people }: Place): PlaceLook {
	return state === "noReply" && people.length === 0 ? unstaffedLook : roomLook[state]
}
