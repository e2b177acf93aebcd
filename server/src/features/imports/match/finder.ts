import { idKey, nameKey } from "@musterbell/core/rules/matchKeys"

interface Person {
	sourceId?: string | null
	name?: string
	email?: string
}

const honorific = /^(mr|mrs|ms|mx|miss|dr|coach) /

/** Finds the person whom a class refers to. A name that two people share finds nobody. */
export class Finder {
	/** Those whom the files list. A class keeps its members of whom the files say nothing. */
	readonly listed = new Set<string>()
	private readonly ids = new Map<string, string | null>()

	add(id: string, { sourceId, name, email }: Person): void {
		const fullName = nameKey(name)
		this.index(`name ${fullName}`, id)
		// The id as written is the newest holder's, where two student systems have used it.
		if (sourceId) this.ids.set(`id ${sourceId}`, id)
		if (sourceId) this.index(`number ${idKey(sourceId)}`, id)
		if (email) this.index(`email ${email.toLowerCase()}`, id)
		if (email) this.index(`surname ${fullName.split(" ").at(-1)}`, id)
	}

	find({ sourceId, name }: Person): string | undefined {
		return (sourceId ? this.byId(sourceId) : undefined) ?? (name ? this.byName(name) : undefined)
	}

	private byId(sourceId: string): string | undefined {
		return this.ids.get(`id ${sourceId}`) ?? this.ids.get(`number ${idKey(sourceId)}`) ?? undefined
	}

	/** By an e-mail address, a full name or, for staff, a name such as "Ms. Reyes". */
	private byName(text: string): string | undefined {
		const name = nameKey(text)
		const untitled = name.replace(honorific, "")
		const keys = [`email ${text.toLowerCase()}`, `name ${name}`, `name ${untitled}`, `surname ${untitled}`]
		return keys.map((key) => this.ids.get(key)).find((id) => id !== undefined) ?? undefined
	}

	private index(key: string, id: string): void {
		this.ids.set(key, this.ids.has(key) && this.ids.get(key) !== id ? null : id)
	}
}
