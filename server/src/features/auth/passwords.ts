import { hash, verify } from "@node-rs/argon2"
import pLimit from "p-limit"
import { Refusal } from "../../http/refusal"

/** More at once would fill the thread pool, and a morning of sign-ins would delay everything else. */
const hashing = pLimit(2)
const mostWaiting = 2000

function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
	if (hashing.pendingCount >= mostWaiting) throw new Refusal(429, "busy", "Too many people are signing in. Try again.")
	return hashing(work)
}

/** argon2id with 19 MiB and two passes, which are the library's defaults. */
export function hashPassword(password: string): Promise<string> {
	return inTurn(() => hash(password.normalize()))
}

export async function isPassword(password: string, passwordHash: string | null): Promise<boolean> {
	return passwordHash !== null && inTurn(() => verify(passwordHash, password.normalize()))
}
