// Writes the app's three sounds. Run `npm run assets` after a change, and commit the files.
import { writeFileSync } from "node:fs"
import { join } from "node:path"

const SAMPLE_RATE = 22_050
const FOLDER = join(__dirname, "../../mobile/assets/sounds")

interface Note {
	hertz: number
	startsAt: number
	seconds: number
}

type Voice = (note: Note, elapsed: number) => number

/** Odd harmonics make a tone harsh, and put it between 1 and 4 kHz, where a phone's speaker is loudest. */
const horn: Voice = ({ hertz, seconds }, elapsed) => {
	const edges = Math.min(1, elapsed / 0.004, (seconds - elapsed) / 0.008)
	return edges * [1, 3, 5].reduce((sum, harmonic) => sum + sine(hertz * harmonic, elapsed) / harmonic, 0)
}

const bell: Voice = ({ hertz, seconds }, elapsed) => {
	const ring = Math.min(1, elapsed / 0.004) * (1 - elapsed / seconds) ** 3
	return ring * (sine(hertz, elapsed) + 0.25 * sine(hertz * 2.76, elapsed))
}

function sine(hertz: number, elapsed: number): number {
	return Math.sin(2 * Math.PI * hertz * elapsed)
}

function sequence(pitches: number[], every: number, seconds: number): Note[] {
	return pitches.map((hertz, index) => ({ hertz, startsAt: index * every, seconds }))
}

function repeat(pitches: number[], times: number): number[] {
	return Array.from({ length: times }, () => pitches).flat()
}

function render(notes: Note[], voice: Voice, seconds: number, peak: number): number[] {
	const samples = Array.from({ length: seconds * SAMPLE_RATE }, (_, index) =>
		notes.reduce((sum, note) => {
			const elapsed = index / SAMPLE_RATE - note.startsAt
			return elapsed >= 0 && elapsed < note.seconds ? sum + voice(note, elapsed) : sum
		}, 0),
	)
	const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0)
	return samples.map((sample) => (sample / loudest) * peak)
}

/** Mono 16-bit PCM, which both phone systems accept as a notification's sound. */
function toWav(samples: number[]): Buffer {
	const wav = Buffer.alloc(44 + samples.length * 2)
	wav.write("RIFF", 0)
	wav.writeUInt32LE(wav.length - 8, 4)
	wav.write("WAVEfmt ", 8)
	wav.writeUInt32LE(16, 16) // size of the format block
	wav.writeUInt16LE(1, 20) // PCM
	wav.writeUInt16LE(1, 22) // channels
	wav.writeUInt32LE(SAMPLE_RATE, 24)
	wav.writeUInt32LE(SAMPLE_RATE * 2, 28) // bytes a second
	wav.writeUInt16LE(2, 32) // bytes a sample
	wav.writeUInt16LE(16, 34) // bits a sample
	wav.write("data", 36)
	wav.writeUInt32LE(samples.length * 2, 40)
	samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 0x7fff), 44 + index * 2))
	return wav
}

// Neither alarm comes in three long blasts: that is the fire alarm, and it means "get out".
const sounds = {
	// Four climbs of three steps.
	alarm: render(sequence(repeat([880, 1109, 1319], 4), 1 / 6, 0.16), horn, 2, 0.98),
	// Sixteen hard beats on one pitch, so that rhythm alone tells it from the alarm.
	lockdown: render(sequence(repeat([1568], 16), 1 / 8, 0.085), horn, 2, 0.98),
	chime: render(sequence([1175, 880], 0.18, 0.8), bell, 1, 0.6),
}

for (const [name, samples] of Object.entries(sounds)) writeFileSync(join(FOLDER, `${name}.wav`), toWav(samples))
