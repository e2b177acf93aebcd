export interface Point {
	x: number
	y: number
}

export interface Room {
	id: string
	schoolId: string
	floorId: string | null
	name: string
	/** Empty until the room is drawn. */
	polygon: Point[]
}
