import { type SQL, sql } from "drizzle-orm"
import { incidentLog } from "../../db/schema/incidentLog"

/** A line of the log whose author must have known of its alert. A room can be changed from an idle screen too. */
export const showsAwareness: SQL = sql`${incidentLog.event} ->> 'kind' <> 'moved'`
