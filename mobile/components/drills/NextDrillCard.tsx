export function NextDrillCard(): null {
	return null
}
