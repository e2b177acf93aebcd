import type { AlertType } from "@musterbell/core/model/alert"
import { attendanceNames, type AttendanceStatus } from "@musterbell/core/model/attendance"
import { helpNames, type HelpKind } from "@musterbell/core/model/helpRequest"
import type { RoomState } from "@musterbell/core/rules/roomState"
import type { IconName } from "../components/ui/Icon"
import { theme, type Tone } from "./theme"

/** No state is told by colour alone, so each tone comes with an icon. */
export type Look = Tone & { icon: IconName }
type NamedLook = Look & { label: string }

const { colors, tones } = theme

export const alertLook: Record<AlertType, Look> = {
	lockdown: { ...tones.red, icon: "lock-closed" },
	hold: { fill: "#6A2C91", ink: colors.white, icon: "pause-circle" },
	secure: { ...tones.blue, icon: "shield" },
	shelter: { fill: "#B8500A", ink: colors.white, icon: "home" },
	evacuate: { ...tones.green, icon: "exit" },
	codeBlue: { fill: "#08708F", ink: colors.white, icon: "medkit" },
	codeYellow: { fill: "#FFD23D", ink: colors.text, icon: "hand-left" },
}

export const roomLook: Record<RoomState, NamedLook> = {
	medical: { ...tones.red, icon: "medkit", label: "Medical" },
	admin: { ...tones.orange, icon: "hand-left", label: "Admin help" },
	missing: { ...tones.purple, icon: "search", label: "Missing" },
	secured: { ...tones.green, icon: "checkmark", label: "Secured" },
	noReply: { ...tones.grey, icon: "ellipsis-horizontal", label: "No reply" },
}

export const helpLook: Record<HelpKind, NamedLook> = {
	emergencyCall: { ...tones.red, icon: "call", label: helpNames.emergencyCall },
	medical: { ...tones.red, icon: "medkit", label: helpNames.medical },
	admin: { ...tones.orange, icon: "hand-left", label: helpNames.admin },
}

export const attendanceLook: Record<AttendanceStatus, NamedLook> = {
	present: { ...tones.green, icon: "checkmark", label: attendanceNames.present },
	absent: { fill: colors.muted, ink: colors.white, icon: "close", label: attendanceNames.absent },
	missing: { ...tones.purple, icon: "search", label: attendanceNames.missing },
	elsewhere: { ...tones.blue, icon: "navigate", label: attendanceNames.elsewhere },
}
