export interface Floor {
	id: string
	schoolId: string
	label: string
	/** A path on the server. It needs a session, and changes whenever the picture does. */
	planImageUrl: string | null
	/** The space in which this floor's polygons are measured. */
	width: number
	height: number
}
