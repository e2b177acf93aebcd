import { z } from "zod"

/** Each is also the name of a sound file in the app, with `.wav` after it. */
export const tones = ["lockdown", "alarm", "chime"] as const
export type Tone = (typeof tones)[number]

/** Something that a person is told, by push or by a banner. It never names a student. */
export const noticeSchema = z.object({
	/** The same by socket and by push, so that a device shows it once. */
	key: z.string(),
	kind: z.enum(["alert", "alertEnded", "help", "emergencyCall", "missing", "drillReminder"]),
	schoolId: z.string(),
	title: z.string(),
	body: z.string(),
	tone: z.enum(tones).nullable().default(null),
})
export type Notice = z.infer<typeof noticeSchema>

/** An Android channel's sound can never change, so a new sound needs a new version here. */
export function channelFor(tone: Tone | null): string {
	return `${tone ?? "quiet"}-v1`
}

/** Such a token says that the person has a device. It cannot wake one, and is never handed to a relay. */
export const localTokenPrefix = "local:"

export function isLocalToken(pushToken: string): boolean {
	return pushToken.startsWith(localTokenPrefix)
}
