export type Tone = "lockdown" | "alarm" | "chime"

/** Something that a person is told, by push or by a banner. It never names a student. */
export interface Notice {
	/** The same by socket and by push, so that a device shows it once. */
	key: string
	kind: "alert" | "alertEnded" | "help" | "emergencyCall" | "missing" | "drillReminder"
	schoolId: string
	title: string
	body: string
	tone: Tone | null
}
