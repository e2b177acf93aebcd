import { sql, type SQL } from "drizzle-orm"
import { students } from "../../db/schema/roster"
import { keptBy } from "../directory/queries"

export function enrolledStudentIds(schoolId: string): SQL<string[]> {
	return sql`array(select ${students.id} from ${students} where ${keptBy(students, schoolId)})`
}
