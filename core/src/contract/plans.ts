export const planLimits = {
	uploadMegabytes: 40,
	megapixels: 120,
	/** A stored plan is scaled to fit a square of this side, which every phone can draw. */
	storedSide: 4096,
}
