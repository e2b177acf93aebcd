import { randomBytes } from "node:crypto"
import { createDatabase, dropDatabase, findPostgres } from "../../dev/postgres"

export async function throwawayDatabase() {
	const serverUrl = await findPostgres()
	const name = `musterbell_test_${randomBytes(6).toString("hex")}`
	return { url: await createDatabase(serverUrl, name), drop: () => dropDatabase(serverUrl, name) }
}
