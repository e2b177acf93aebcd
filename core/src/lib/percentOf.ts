/** Rounds down, so that 100% means everyone. */
export function percentOf(part: number, whole: number): number {
	return whole === 0 ? 0 : Math.floor((part * 100) / whole)
}
