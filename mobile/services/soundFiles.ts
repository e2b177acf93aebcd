import type { Tone } from "@musterbell/core/model/notice"
import alarm from "../assets/sounds/alarm.wav"
import chime from "../assets/sounds/chime.wav"
import lockdown from "../assets/sounds/lockdown.wav"

export const soundFiles: Record<Tone, number> = { alarm, lockdown, chime }

/** The longest sound lasts two seconds. A player that never reports its end is given up on after this. */
export const SOUND_TIMEOUT_MS = 2600
