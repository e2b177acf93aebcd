import type { AlertType } from "@musterbell/core/model/alert"
import { attendanceNames, type AttendanceStatus } from "@musterbell/core/model/attendance"
import { helpNames, type HelpKind } from "@musterbell/core/model/helpRequest"
import type { RoomState } from "@musterbell/core/rules/roomState"
import type { IconName } from "../components/ui/Icon"
import { theme, type Tint } from "./theme"

/** No state is told by colour alone, so each tint comes with an icon. */
export type Look = Tint & { icon: IconName }
type NamedLook = Look & { label: string }

const { colors, tints } = theme

export const alertLook: Record<AlertType, Look> = {
	lockdown: { ...tints.red, icon: "lock-closed" },
	hold: { fill: "#6A2C91", ink: colors.white, icon: "pause-circle" },
	secure: { ...tints.blue, icon: "shield" },
	shelter: { fill: "#B8500A", ink: colors.white, icon: "home" },
	evacuate: { ...tints.green, icon: "exit" },
	codeBlue: { fill: "#08708F", ink: colors.white, icon: "medkit" },
	codeYellow: { fill: "#FFD23D", ink: colors.text, icon: "hand-left" },
}

export const roomLook: Record<RoomState, NamedLook> = {
	medical: { ...tints.red, icon: "medkit", label: "Medical" },
	admin: { ...tints.orange, icon: "hand-left", label: "Admin help" },
	missing: { ...tints.purple, icon: "search", label: "Missing" },
	secured: { ...tints.green, icon: "checkmark", label: "Secured" },
	noReply: { ...tints.grey, icon: "ellipsis-horizontal", label: "No reply" },
}

export const helpLook: Record<HelpKind, NamedLook> = {
	emergencyCall: { ...tints.red, icon: "call", label: helpNames.emergencyCall },
	medical: { ...tints.red, icon: "medkit", label: helpNames.medical },
	admin: { ...tints.orange, icon: "hand-left", label: helpNames.admin },
}

export const attendanceLook: Record<AttendanceStatus, NamedLook> = {
	present: { ...tints.green, icon: "checkmark", label: attendanceNames.present },
	absent: { fill: colors.muted, ink: colors.white, icon: "close", label: attendanceNames.absent },
	missing: { ...tints.purple, icon: "search", label: attendanceNames.missing },
	elsewhere: { ...tints.blue, icon: "navigate", label: attendanceNames.elsewhere },
}
