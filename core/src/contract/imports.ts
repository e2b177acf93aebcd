import { z } from "zod"

export const importLimits = {
	files: 40,
	uploadMegabytes: 100,
	unzippedMegabytes: 400,
	rows: 2_000_000,
	workbookCells: 10_000_000,
	/** How many times its own size a workbook may be when unzipped. */
	workbookGrowth: 100,
}

export const importKinds = ["students", "staff", "classes", "rooms"] as const
export type ImportKind = (typeof importKinds)[number]

/** The columns that each kind of file can have. No other column is read. */
export const importFields = {
	students: ["name", "firstName", "lastName", "id", "grade", "className", "teacher", "period", "room", "school"],
	staff: ["name", "firstName", "lastName", "email", "id", "role", "room", "school"],
	classes: ["className", "classId", "teacher", "coTeachers", "period", "room", "studentId", "studentName", "school"],
	rooms: ["room", "floor", "school"],
} as const satisfies Record<ImportKind, string[]>
export type ImportField = (typeof importFields)[ImportKind][number]

/** Says what a file of this kind still lacks, or null when it can be read. */
export function missingColumn(kind: ImportKind, columns: Partial<Record<ImportField, unknown>>): string | null {
	if (kind === "rooms") return columns.room ? null : "Choose the column with each room's name."
	if (kind === "classes") return columns.className ? null : "Choose the column with each class's name."
	if (!columns.name && !(columns.firstName && columns.lastName)) {
		return "Choose the column with the full name, or those with the first and last names."
	}
	return kind === "staff" && !columns.email ? "Choose the column with each person's e-mail address." : null
}

const fileMappingSchema = z.object({
	kind: z.enum([...importKinds, "ignore"]),
	/** The heading that each field has in the file. */
	columns: z.partialRecord(z.enum(Object.values(importFields).flat()), z.string().max(200)).default({}),
})
export type FileMapping = z.infer<typeof fileMappingSchema>

function fromJson(text: string, context: z.RefinementCtx): unknown {
	try {
		return JSON.parse(text)
	} catch {
		context.addIssue({ code: "custom", message: "The mapping is not JSON." })
		return z.NEVER
	}
}

/** The text parts that travel beside `files`. */
export const importOptionsSchema = z.object({
	school: z.string().max(200).optional(),
	/** By file name. */
	mapping: z.string().transform(fromJson).pipe(z.record(z.string(), fileMappingSchema)).default({}),
	/** The kinds whose records are removed when the files leave them out, separated by commas. */
	remove: z
		.string()
		.transform((text) => text.split(",").filter(Boolean))
		.pipe(z.array(z.enum(importKinds)))
		.default([]),
	apply: z
		.string()
		.transform((text) => text === "true")
		.default(false),
})
export type ImportOptions = z.infer<typeof importOptionsSchema>

export interface ImportedFile {
	/** A file inside a zip is `roster.zip/users.csv`, and one sheet of several is `roster.xlsx/Staff`. */
	name: string
	/** `standard` is a part of a OneRoster or Clever set, whose columns are fixed. */
	kind: ImportKind | "standard" | "ignore" | "empty" | "unknown"
	headings: string[]
	/** A value from under each heading, only while the kind is unknown. */
	examples: string[]
	columns: FileMapping["columns"]
}

export interface SchoolInFiles {
	id: string
	name: string
	students: number
}

export interface ImportProblem {
	file: string
	row: number
	message: string
}

/** How many there are, with the first of them described. */
export interface Listing<Item = string> {
	count: number
	first: Item[]
}

export interface KindSummary {
	added: Listing
	changed: Listing
	unchanged: number
	/** Rows that cannot come in. The problems say why. */
	leftOut: number
	/** In the school but not in the files. */
	absent: Listing
	removed: number
}

export type ImportQuestion =
	| { status: "needsColumns"; files: ImportedFile[] }
	| { status: "needsSchool"; files: ImportedFile[]; schools: SchoolInFiles[] }

export interface ImportOutcome {
	status: "preview" | "applied"
	files: ImportedFile[]
	/** The school that the rows were taken from, where the files name one. */
	school: SchoolInFiles | null
	summary: Record<ImportKind, KindSummary>
	problems: Listing<ImportProblem>
}

export type ImportReport = ImportQuestion | ImportOutcome
