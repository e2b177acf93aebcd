import type { SheetBody } from "@musterbell/core/contract/attendance"
import type { Tap } from "@musterbell/core/contract/replies"
import type { Mark } from "@musterbell/core/model/attendance"
import { ApiError } from "../services/apiError"
import type { SignIn } from "./base"
import { createDurable, type Durable } from "./durable"

/** The alert that was on the screen. */
export type During = Pick<Mark, "schoolId" | "incidentId" | "alertId" | "isDrill">

export type Errand =
	| { type: "tap"; during: During; tap: Tap }
	| { type: "sheet"; during: During; sheet: SheetBody }
	| { type: "move"; roomId: string; until: string }

export type QueueItem = Errand & { id: string; queuedAt: string }

export interface Queue extends Omit<Durable<QueueItem[]>, "change"> {
	add(...errands: Errand[]): void
	/** Tries now, instead of waiting out the back-off. */
	flush(): void
}

export interface Courier {
	deliver(item: QueueItem): Promise<void>
	onRefused(item: QueueItem, refusal: ApiError): void
}

const FIRST_WAIT_MS = 1000
const LONGEST_WAIT_MS = 10_000

/** Scattered, so that a school's phones do not all come back in the same instant. */
function backOffMs(failures: number): number {
	return Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS) * (1 - Math.random() / 2)
}

/** A 403 or 404 from a web filter or a proxy is not the server's word, and will pass. A 413 never will. */
function isFinal(error: unknown): error is ApiError {
	if (!(error instanceof ApiError)) return false
	return error.status === 413 || (error.isRefusal && [400, 403, 404, 409].some((status) => status === error.status))
}

/** Stores first, then sends: one item in flight, in order. Each person has their own, and it outlives a sign-out. */
export function startQueue(signIn: Pick<SignIn, "user" | "storage" | "newId" | "onStop">, courier: Courier): Queue {
	const { change, ...store } = createDurable<QueueItem[]>(signIn.storage, `musterbell.queue.${signIn.user.id}`, [])
	const first = (): QueueItem | undefined => store.getState().value[0]
	let failures = 0
	let sending = false
	let stopped = false
	let retry: ReturnType<typeof setTimeout> | undefined

	/** False if the item must be tried again. */
	async function send(item: QueueItem): Promise<boolean> {
		await store.settled()
		if (stopped) return false
		try {
			await courier.deliver(item)
		} catch (error) {
			// After a sign-out nobody is there to be told, so the refusal waits for their next sign-in.
			if (stopped || !isFinal(error)) return false
			courier.onRefused(item, error)
		}
		change((items) => items.filter(({ id }) => id !== item.id))
		return true
	}

	async function drain(): Promise<void> {
		sending = true
		await store.settled()
		for (let item = first(); item && (await send(item)); item = first()) failures = 0
		sending = false
		if (first() && !stopped) retry = setTimeout(drain, backOffMs(failures++))
	}

	function flush(): void {
		clearTimeout(retry)
		failures = 0
		if (!sending) void drain()
	}

	function add(...errands: Errand[]): void {
		const added = errands.map((errand) => ({ ...errand, id: signIn.newId(), queuedAt: new Date().toISOString() }))
		change((items) => [...items, ...added])
		flush()
	}

	signIn.onStop(() => {
		stopped = true
		clearTimeout(retry)
	})
	flush()
	return { ...store, add, flush }
}
