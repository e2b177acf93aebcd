import { userInfo } from "node:os"
import pg from "pg"

/** Where Linux packages, Homebrew and the Windows installer have PostgreSQL listen. */
const localHosts = ["/var/run/postgresql", "/tmp", "localhost"]

function localUrl(host: string): string {
	return `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}/postgres`
}

async function run(url: string, statement: string, values: string[] = []): Promise<pg.QueryResult> {
	const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 })
	try {
		await client.connect()
		return await client.query(statement, values)
	} finally {
		await client.end()
	}
}

async function problemWith(url: string): Promise<string | null> {
	try {
		const { rowCount } = await run(
			url,
			"select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)",
		)
		return rowCount ? null : "this role may not create databases"
	} catch (error) {
		const { message, code } = error as NodeJS.ErrnoException
		return message || String(code)
	}
}

/** `DATABASE_URL`, or else the PostgreSQL on this computer. Throws with what was tried and what to set. */
export async function findPostgres(): Promise<string> {
	const tried: string[] = []
	for (const url of process.env.DATABASE_URL ? [process.env.DATABASE_URL] : localHosts.map(localUrl)) {
		const problem = await problemWith(url)
		if (!problem) return url
		tried.push(`  ${url.replace(/:[^:/]*@/, "@").replaceAll("%2F", "/")}: ${problem}`)
	}
	throw new Error(
		[
			"Could not use PostgreSQL. Tried:",
			...tried,
			`Start it and give yourself a role (sudo -u postgres createuser --createdb ${userInfo().username}),`,
			"or set DATABASE_URL=postgres://user:password@localhost/postgres for a role that may create databases.",
		].join("\n"),
	)
}

/** Makes the database unless it is there, and returns its address. */
export async function createDatabase(serverUrl: string, name: string): Promise<string> {
	const { rowCount } = await run(serverUrl, "select from pg_database where datname = $1", [name])
	if (!rowCount) await run(serverUrl, `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`)
	return Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href
}

export async function dropDatabase(serverUrl: string, name: string): Promise<void> {
	await run(
		serverUrl,
		"select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user",
		[name],
	)
	await run(serverUrl, `drop database ${pg.escapeIdentifier(name)}`)
}
