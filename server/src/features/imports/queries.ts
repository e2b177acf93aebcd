import { and, isNull, sql, type SQL } from "drizzle-orm"
import type { PgColumn, PgTable } from "drizzle-orm/pg-core"
import type { Db } from "../../db/database"
import { pick } from "../../db/pick"
import { floors, rooms } from "../../db/schema/places"
import { classes, students } from "../../db/schema/roster"
import { users } from "../../db/schema/users"
import { found } from "../../http/refusal"
import { keptBy } from "../directory/queries"
import type { Batch } from "./batches"
import type { SchoolRecords } from "./match/records"

type Kind = Exclude<keyof SchoolRecords, "emailsInUse">

const fields = {
	floors: pick(floors, "id", "label"),
	rooms: pick(rooms, "id", "name", "floorId"),
	students: pick(students, "id", "sourceId", "name", "grade"),
	staff: pick(users, "id", "sourceId", "name", "email", "role", "homeRoomId", "lastSeenAt"),
	classes: pick(classes, "id", "sourceId", "name", "period", "roomId", "teacherId", "coTeacherIds", "studentIds"),
} satisfies { [Each in Kind]: Record<keyof SchoolRecords[Each][number], PgColumn> }

/** `SchoolRecords` as JSON text. Only the worker parses it, since that would keep the server from its alerts. */
export async function readSchoolAsJson(db: Db, schoolId: string, emails: string[]): Promise<string> {
	const kept = (table: PgTable & Parameters<typeof keptBy>[0], kind: Kind): SQL =>
		sql`array(select ${jsonObject(fields[kind])} from ${table} where ${keptBy(table, schoolId)})`
	const hasEmail = and(sql`${users.email} = any(${sql.param(emails)}::text[])`, isNull(users.archivedAt))
	const school = jsonObject({
		floors: kept(floors, "floors"),
		rooms: kept(rooms, "rooms"),
		students: kept(students, "students"),
		staff: kept(users, "staff"),
		classes: kept(classes, "classes"),
		emailsInUse: sql`array(select ${users.email} from ${users} where ${hasEmail})`,
	} satisfies Record<keyof SchoolRecords, SQL>)
	const { rows } = await db.execute<{ json: string }>(sql`select ${school}::text as json`)
	return found(rows).json
}

/** Each row also gets the values in `shared`, by column name. */
export async function insertBatch(tx: Db, table: PgTable, batch: Batch, shared: object): Promise<void> {
	const columns = columnList([...batch.columns, ...Object.keys(shared)])
	const base = sql`jsonb_populate_record(null::${table}, ${JSON.stringify(shared)})`
	await tx.execute(sql`
		insert into ${table} (${columns})
		select ${columns} from jsonb_populate_recordset(${base}, ${batch.json})`)
}

/** A row keeps whatever its patch leaves out. */
export async function patchBatch(tx: Db, table: PgTable, batch: Batch): Promise<void> {
	const columns = columnList(batch.columns)
	await tx.execute(sql`
		update ${table} as stored
		set (${columns}) = (select ${columns} from jsonb_populate_record(stored, patch))
		from jsonb_array_elements(${batch.json}) as patch
		where stored.id = (patch ->> 'id')::uuid`)
}

function jsonObject(values: Record<string, SQL | PgColumn>): SQL {
	const pairs = Object.entries(values).map(([key, value]) => sql`${key}::text, ${value}`)
	return sql`json_build_object(${sql.join(pairs, sql`, `)})`
}

function columnList(columns: string[]): SQL {
	return sql.join(columns.map(sql.identifier), sql`, `)
}
