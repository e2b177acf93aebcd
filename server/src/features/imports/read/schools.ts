import type { SchoolInFiles } from "@musterbell/core/contract/imports"
import { idKey } from "@musterbell/core/rules/matchKeys"
import type { Roster } from "./roster"
import { hasLeft, isDeleted, type Row } from "./rows"
import { UnreadableFiles } from "./sheet"

const aboveASchool = /^(district|local|state|national)$/i
const mostSchools = 5000

/** The schools that the files speak of, and which of them each row belongs to. */
export class SchoolsInFiles {
	readonly list: SchoolInFiles[]
	private readonly orgs: Map<string, Row>

	constructor(
		private readonly roster: Roster,
		orgs: Row[],
	) {
		this.orgs = new Map(orgs.map((org) => [idKey(org.id), org]))
		this.list = this.findAll()
	}

	find(id: string): SchoolInFiles | undefined {
		return this.list.find((school) => idKey(school.id) === idKey(id))
	}

	rosterOf({ id }: SchoolInFiles): Roster {
		if (this.list.length === 1) return this.roster
		const parts = Object.entries(this.roster) as [keyof Roster, Row[]][]
		const chosen = { ...this.roster }
		// A row whose cells have slipped names no school that we know. It stays, so that it is reported.
		const others = new Set(this.list.filter((school) => school.id !== id).map((school) => idKey(school.id)))
		for (const [part, rows] of parts) {
			chosen[part] = rows.filter((row) => !others.has(idKey(this.schoolOf(row))))
			for (const row of chosen[part])
				if (row.school === "") row.fault ??= "This row does not say which school it is for."
		}
		return chosen
	}

	/** A department's rows belong to its school. */
	private schoolOf({ school = "" }: Row): string {
		const org = this.orgs.get(idKey(school))
		const parent = org?.type?.toLowerCase() === "department" ? this.orgs.get(idKey(org.parent)) : undefined
		return parent?.id && parent.type?.toLowerCase() === "school" ? parent.id : school
	}

	private findAll(): SchoolInFiles[] {
		const { students, staff, classes, rooms, enrolments } = this.roster
		const found = new Map<string, { id: string; name: string; students: Set<string | Row> }>()
		for (const rows of [students, staff, classes, rooms, enrolments]) {
			for (const row of rows) {
				const id = this.schoolOf(row)
				const key = idKey(id)
				const org = this.orgs.get(key)
				if (!id || row.fault || aboveASchool.test(org?.type ?? "")) continue
				if (!found.has(key)) found.set(key, { id, name: org?.name || id, students: new Set() })
				if (rows === students && !isDeleted(row) && !hasLeft(row)) found.get(key)?.students.add(row.id || row)
			}
		}
		if (found.size > mostSchools) {
			throw new UnreadableFiles(`The files name more than ${mostSchools} schools. Export this school alone.`)
		}
		return [...found.values()]
			.map((school) => ({ ...school, students: school.students.size }))
			.sort((one, other) => one.name.localeCompare(other.name))
	}
}
