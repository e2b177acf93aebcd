/** A day or a time as a clock on the wall shows it, in no zone. */
export const wallFormats = { date: "YYYY-MM-DD", time: "HH:mm" }

export interface DateFieldProps {
	label: string
	mode: keyof typeof wallFormats
	/** In the mode's format, or empty. */
	value: string
	onChange: (value: string) => void
	hint?: string
	error?: string | null
}
