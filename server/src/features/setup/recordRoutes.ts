import { randomUUID } from "node:crypto"
import { recordBody } from "@musterbell/core/contract/setup"
import type { Db } from "../../db/database"
import type { Deps } from "../../deps"
import { route, type Route } from "../../http/route"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { raiseDirectoryVersion } from "../directory/queries"
import { type Change, changeSetup } from "./changeSetup"
import { areKept, type Draft, type RecordTable } from "./queries"

/** What differs between floors, rooms, users, classes and students. */
export interface RecordKind<Item> {
	table: RecordTable
	/** Every device keeps a copy, so everyone may list them. The others are for administrators. */
	inDirectory: boolean
	list(db: Db, schoolId: string, now: string): Promise<Item[]>
	read(change: Change, id: string): Promise<Item>
	/** Lays what was sent over the record as it was, if there was one, then checks and stores the whole. */
	save(change: Change, draft: Draft<Item>): Promise<void>
	/** Past alerts refer to these records, so none is ever deleted. */
	archive(tx: Db, schoolId: string, ids: string[], at: string): Promise<void>
	/** Once an edit, or with no `after` a removal, has been committed. */
	afterChange?(deps: Deps, before: Item, after?: Item): Promise<void>
}

export function recordRoutes<Item>(
	noun: "floors" | "rooms" | "users" | "classes" | "students",
	kind: RecordKind<Item>,
): Route[] {
	async function list({ db, clock }: Deps, actor: Actor, schoolId: string): Promise<Item[]> {
		authorise(actor, kind.inDirectory ? "viewSchool" : "monitor", schoolId)
		return kind.list(db, schoolId, clock.now().toISOString())
	}

	async function save(deps: Deps, actor: Actor, schoolId: string, body: unknown, editedId?: string): Promise<Item> {
		const { before, after } = await changeSetup(deps, actor, schoolId, async (change) => {
			const { draftId = randomUUID(), ...sent } = recordBody.parse(body)
			const id = editedId ?? draftId
			const before = editedId || (await areKept(change, kind.table, [id])) ? await kind.read(change, id) : undefined
			await kind.save(change, { id, sent, before })
			const after = await kind.read(change, id)
			if (kind.inDirectory) await raiseDirectoryVersion(change.tx, schoolId)
			return { before, after }
		})
		if (before) await kind.afterChange?.(deps, before, after)
		return after
	}

	async function remove(deps: Deps, actor: Actor, schoolId: string, id: string): Promise<void> {
		const removed = await changeSetup(deps, actor, schoolId, async (change) => {
			const record = await kind.read(change, id)
			await kind.archive(change.tx, schoolId, [id], change.at)
			await raiseDirectoryVersion(change.tx, schoolId)
			return record
		})
		await kind.afterChange?.(deps, removed)
	}

	const path = `/schools/:schoolId/${noun}` as const
	return [
		route(`GET ${path}`, ({ deps, actor, params }) => list(deps, actor, params.schoolId)),
		route(`POST ${path}`, ({ deps, actor, params, body }) => save(deps, actor, params.schoolId, body), { status: 201 }),
		route(`PATCH ${path}/:id`, ({ deps, actor, params, body }) => save(deps, actor, params.schoolId, body, params.id)),
		route(`DELETE ${path}/:id`, ({ deps, actor, params }) => remove(deps, actor, params.schoolId, params.id)),
	]
}
