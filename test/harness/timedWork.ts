import { dueRounds, socketsFirstMs } from "@musterbell/server/features/notices/dueRounds"
import { sql } from "drizzle-orm"
import { ok } from "./client"
import type { Person } from "./person"
import { until } from "./until"
import type { World } from "./world"

/** Each gets an iPhone whose token is their own id. */
export async function givePhones(...people: Person[]) {
	await Promise.all(people.map((each) => ok(each.patch("/me", { pushToken: `ios:${each.id}` }))))
}

/** Waits until every notice that is due has gone, so that a test can say what was not sent. */
export async function allSent({ db, clock, server }: World) {
	clock.advance(socketsFirstMs)
	const isUnfinished = sql`(due.kind, due.subject_id, due.version) not in
		(select kind, subject_id, version from rounds where free_at is null)`
	const unfinished = db
		.select({ kind: sql`due.kind` })
		.from(dueRounds)
		.where(isUnfinished)
	await until("the notices", async () => {
		server.wakeTimedWork()
		return (await unfinished.execute({ now: clock.now().toISOString() })).length === 0
	})
}
