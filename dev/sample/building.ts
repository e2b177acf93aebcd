export type Side = "north" | "south" | "east" | "west"
export type Box = [left: number, top: number, right: number, bottom: number]

export interface Space {
	name: string
	/** Classes meet in a classroom. Only classrooms and rooms become rooms of the school; the rest are just drawn. */
	kind: "classroom" | "room" | "service" | "stairs" | "roof"
	box: Box
	doors: Side[]
}

export interface Storey {
	label: string
	/** The corners of its outside wall, as in SVG. */
	outline: string
	spaces: Space[]
	signs: { text: string; x: number; y: number }[]
	exits: { side: Side; x: number; y: number }[]
}

export const planSize = { width: 1600, height: 1000 }

const space = (kind: Space["kind"], name: string, box: Box, ...doors: Side[]): Space => ({ kind, name, box, doors })

/** What both storeys have: eleven classrooms along the north hall, with stairs at its ends. */
function northWing(firstNumber: number): Space[] {
	const row = (length: number, from: number, [left, top]: [number, number], door: Side): Space[] =>
		Array.from({ length }, (_, index) => {
			const x = left + index * 160
			return space("classroom", `Room ${from + index}`, [x, top, x + 160, top + 190], door)
		})
	return [
		...row(8, firstNumber, [160, 70], "south"),
		...row(3, firstNumber + 8, [60, 360], "north"),
		space("stairs", "Stair A", [60, 70, 160, 260], "south"),
		space("stairs", "Stair B", [1440, 70, 1540, 260], "south"),
		space("service", "Girls", [1000, 360, 1120, 490], "east"),
		space("service", "Boys", [1000, 490, 1120, 620], "east"),
	]
}

/** The district built its three schools to one design. */
export const storeys: Storey[] = [
	{
		label: "Ground floor",
		outline: "60,70 1540,70 1540,910 60,910",
		spaces: [
			...northWing(101),
			space("room", "Library", [620, 360, 1000, 620], "north", "south"),
			space("room", "Art", [1200, 360, 1540, 490], "west"),
			space("room", "Music", [1200, 490, 1540, 620], "west"),
			space("room", "Gym", [60, 620, 540, 910], "east"),
			space("room", "Front office", [540, 700, 740, 910], "north", "east"),
			space("room", "Nurse's office", [880, 700, 1050, 910], "north"),
			space("room", "Staff room", [1050, 700, 1200, 910], "north"),
			space("room", "Cafeteria", [1200, 620, 1540, 830], "west", "south"),
			space("service", "Kitchen", [1200, 830, 1540, 910]),
			space("service", "Locker rooms", [60, 550, 540, 620], "east"),
		],
		signs: [
			{ text: "NORTH HALL", x: 800, y: 315 },
			{ text: "SOUTH HALL", x: 810, y: 665 },
			{ text: "LOBBY", x: 810, y: 820 },
			{ text: "MAIN ENTRANCE", x: 810, y: 968 },
		],
		exits: [
			{ side: "west", x: 60, y: 310 },
			{ side: "east", x: 1540, y: 310 },
			{ side: "south", x: 810, y: 910 },
			{ side: "south", x: 300, y: 910 },
			{ side: "east", x: 1540, y: 725 },
		],
	},
	{
		label: "Upper floor",
		outline: "60,70 1540,70 1540,700 540,700 540,910 60,910",
		spaces: [
			...northWing(201),
			space("room", "Science lab", [620, 360, 810, 620], "north", "south"),
			space("room", "Computer lab", [810, 360, 1000, 620], "north", "south"),
			space("room", "Counselor", [1200, 360, 1540, 490], "west"),
			space("room", "Drama", [1200, 490, 1540, 700], "west"),
			space("service", "Storage", [60, 550, 540, 620], "east"),
			space("roof", "Open to the gym", [60, 620, 540, 910]),
			space("roof", "Roof", [540, 700, 1540, 910]),
		],
		signs: [{ text: "UPPER HALL", x: 800, y: 315 }],
		exits: [],
	},
]
