import type { IconName } from "../components/ui/Icon"
import { theme, type Tone } from "./theme"

/** No state is told by colour alone, so each tone comes with an icon. */
export type Look = Tone & { icon: IconName }
type NamedLook = Look & { label: string }

const { colors, tones } = theme

export const alertLook = {
	lockdown: { ...tones.red, icon: "lock-closed" },
	hold: { fill: "#6A2C91", ink: colors.white, icon: "pause-circle" },
	secure: { ...tones.blue, icon: "shield" },
	shelter: { fill: "#B8500A", ink: colors.white, icon: "home" },
	evacuate: { ...tones.green, icon: "exit" },
	codeBlue: { fill: "#08708F", ink: colors.white, icon: "medkit" },
	codeYellow: { fill: "#FFD23D", ink: colors.text, icon: "hand-left" },
} satisfies Record<string, Look>

export const roomLook = {
	medical: { ...tones.red, icon: "medkit", label: "Medical" },
	admin: { ...tones.orange, icon: "hand-left", label: "Admin help" },
	missing: { ...tones.purple, icon: "search", label: "Missing" },
	secured: { ...tones.green, icon: "checkmark", label: "Secured" },
	noReply: { ...tones.grey, icon: "ellipsis-horizontal", label: "No reply" },
} satisfies Record<string, NamedLook>

export const helpLook = {
	emergencyCall: { ...tones.red, icon: "call", label: "Emergency call" },
	medical: { ...tones.red, icon: "medkit", label: "Medical" },
	admin: { ...tones.orange, icon: "hand-left", label: "Admin" },
} satisfies Record<string, NamedLook>

export const attendanceLook = {
	present: { ...tones.green, icon: "checkmark", label: "Present" },
	absent: { fill: colors.muted, ink: colors.white, icon: "close", label: "Absent" },
	missing: { ...tones.purple, icon: "search", label: "Missing" },
	elsewhere: { ...tones.blue, icon: "navigate", label: "Elsewhere" },
} satisfies Record<string, NamedLook>
