import { randomUUID } from "node:crypto"
import { email as emailSchema } from "@musterbell/core/contract/fields"
import { staffBody } from "@musterbell/core/contract/setup"
import { idKey, nameKey } from "@musterbell/core/rules/matchKeys"
import { hasLeft, isDeleted, type Row } from "../read/rows"
import { absentFrom } from "./absent"
import { betterSpelling, faultIn, faultInPerson } from "./checks"
import { Finder } from "./finder"
import { Ledger, quoted } from "./ledger"
import type { MatchedRooms } from "./matchRooms"
import { pairUp, type Likeness } from "./pairUp"
import type { SchoolRecords, StaffRecord } from "./records"

export interface MatchedStaff {
	ledger: Ledger<StaffRecord>
	finder: Finder
}

type Trait = (person: { id?: string | null; name?: string; email?: string }) => string | undefined

const sourceId: Trait = ({ id }) => idKey(id)
const address: Trait = ({ email }) => email?.toLowerCase()
const fullName: Trait = ({ name }) => nameKey(name)
const firstName: Trait = ({ name }) => nameKey(name).split(" ").at(0)
const lastName: Trait = ({ name }) => nameKey(name).split(" ").at(-1)

function sharing(...traits: Trait[]): Likeness<StaffRecord> {
	const keyOf: Trait = (person) => {
		const values = traits.map((trait) => trait(person))
		return values.every(Boolean) ? values.join("|") : undefined
	}
	return { row: keyOf, record: (record) => keyOf({ ...record, id: record.sourceId }) ?? null }
}

/** Two traits must agree: one reused id or mistyped address must not hand an account to someone else. */
const likenesses = [
	sharing(sourceId, address),
	sharing(sourceId, fullName),
	sharing(address, fullName),
	sharing(address, lastName),
	sharing(address, firstName),
	sharing(sourceId, firstName),
	sharing(sourceId, lastName),
]

const notStaff = /(^|;)(student|pupil|guardian|parent|relative|parent\W+guardian)s?(;|$)/i

export function matchStaff(rows: Row[], school: SchoolRecords, rooms: MatchedRooms, isDelta: boolean): MatchedStaff {
	const ledger = new Ledger<StaffRecord>()
	const finder = new Finder()
	const current = rows.filter((row) => !isDeleted(row) && !hasLeft(row))
	const pairs = pairUp(current, school.staff, likenesses)
	const inUse = new Set(school.emailsInUse)
	const entered = new Map<string, { id: string; row: Row }>()
	for (const row of rows.filter(hasLeft)) ledger.leaveOut(row, `${quoted(row.name)} is marked as no longer here.`)
	for (const person of school.staff) finder.add(person.id, person)

	// Those who already have an account come first, so that they keep their address.
	for (const row of current.toSorted((one, other) => Number(pairs.has(other)) - Number(pairs.has(one)))) {
		const before = pairs.get(row)
		const email = before && keepsAddress(before) ? before.email : (address(row) ?? "")
		const earlier = entered.get(email)
		const isRepeat = earlier && !before && fullName(earlier.row) === fullName(row)
		const isTaken = !isRepeat && before?.email !== email && (earlier || inUse.has(email))
		const fault = faultInStaff(row) ?? (isTaken ? `${quoted(email)} is already in use by another account.` : undefined)
		if (fault) {
			ledger.leaveOut(row, fault)
			continue
		}
		const id = earlier?.id ?? before?.id ?? randomUUID()
		finder.add(id, { sourceId: row.id, name: row.name, email })
		finder.listed.add(id)
		if (isRepeat) continue
		entered.set(email, { id, row })
		ledger.enter(before, personFrom(row, before, { id, email, homeRoomId: rooms.idOf(row) }))
		if (email !== address(row)) {
			ledger.report(row, `${quoted(row.name)} signs in as ${email}, which stays. To change it, edit them under Staff.`)
		}
		if (/admin|principal/i.test(row.role ?? "") && !before) {
			ledger.report(row, `${quoted(row.name)} comes in as staff. To make an administrator, edit them under Staff.`)
		}
	}

	// An administrator is never removed, nor is someone whose address is on a row that was left out.
	const addresses = new Set(current.map(address))
	ledger.absent = absentFrom(rows, { records: school.staff, pairs, isDelta }).filter(
		({ role, email }) => role !== "schoolAdmin" && !addresses.has(email),
	)
	return { ledger, finder }
}

/** A new address signs a person out, and they would hear no alert until they noticed. */
function keepsAddress({ role, lastSeenAt }: StaffRecord): boolean {
	return role === "schoolAdmin" || lastSeenAt !== null
}

function faultInStaff(row: Row): string | undefined {
	const fault = faultInPerson(row, staffBody.shape.name)
	if (fault) return fault
	if (notStaff.test(row.role ?? "")) return `${quoted(row.name)} has the role ${quoted(row.role)}, and is not staff.`
	if (!row.email) return `${quoted(row.name)} has no e-mail address, which staff need to sign in.`
	return faultIn("address", emailSchema, row.email)
}

function personFrom(
	row: Row,
	before: StaffRecord | undefined,
	{ id, email, homeRoomId }: { id: string; email: string; homeRoomId?: string },
): StaffRecord {
	const kept = {
		id,
		sourceId: row.id && idKey(row.id) !== idKey(before?.sourceId) ? row.id : (before?.sourceId ?? null),
		homeRoomId: homeRoomId ?? before?.homeRoomId ?? null,
		lastSeenAt: before?.lastSeenAt ?? null,
	}
	// No file renames an administrator, or takes a role away.
	if (before?.role === "schoolAdmin") return { ...before, ...kept }
	const role = /\bnurse\b/i.test(row.role ?? "") ? "nurse" : (before?.role ?? "staff")
	return { ...kept, name: betterSpelling(row.name ?? "", before?.name), email, role }
}
