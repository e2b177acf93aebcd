import { eq } from "drizzle-orm"
import { sessions } from "../../db/schema/sessions"
import type { Deps } from "../../deps"
import type { Actor } from "./authenticate"

export async function signOut({ db, live }: Deps, actor: Actor): Promise<void> {
	await db.delete(sessions).where(eq(sessions.id, actor.sessionId))
	await live.recheckAccess([actor.id])
}
