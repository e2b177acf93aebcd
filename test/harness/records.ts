import { ok } from "./client"
import type { Person } from "./person"

type WithId = { id: string }

/** One kind of a school's records, as this person calls for them. */
export function records(person: Person, noun: string, schoolId = person.schoolId) {
	const path = `/schools/${schoolId}/${noun}`
	const list = () => ok(person.get(path))
	return {
		list,
		find: async ({ id }: WithId) => (await list()).find((record: WithId) => record.id === id),
		add: (body: unknown) => person.post(path, body),
		edit: ({ id }: WithId, body: unknown) => person.patch(`${path}/${id}`, body),
		remove: ({ id }: WithId) => person.delete(`${path}/${id}`),
	}
}
