import type { Place } from "@musterbell/core/live/places"
import { roomLook } from "./alertLook"
import { theme } from "./theme"

type PlaceLook = typeof roomLook.noReply

/** A paler grey, so that the room where a teacher is silent stands out from the empty ones. */
export const unstaffedLook: PlaceLook = {
	fill: theme.colors.border,
	ink: theme.colors.muted,
	icon: "remove",
	label: "No reply · No staff listed",
}

export function placeLook({ state, people }: Place): PlaceLook {
	return state === "noReply" && people.length === 0 ? unstaffedLook : roomLook[state]
}
