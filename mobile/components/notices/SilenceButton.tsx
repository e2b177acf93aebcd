export function SilenceButton(): null {
	return null
}
