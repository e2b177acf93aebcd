import type { BaseStores } from "./base"
import { createCourier } from "./courier"
import { createDrafts, type Drafts } from "./drafts"
import type { NoticesStore } from "./notices"
import { type Queue, startQueue } from "./queue"
import { createResponder, type Responder } from "./responder"

export interface CountingStores {
	queue: Queue
	responder: Responder
	drafts: Drafts
}

export function startCounting(base: BaseStores & { notices: Pick<NoticesStore, "tell"> }): CountingStores {
	const queue = startQueue(base, createCourier(base, base.notices))
	base.connection.onCatchUp(queue.flush)
	const drafts = createDrafts(base)
	return { queue, drafts, responder: createResponder(queue, drafts, base.newId) }
}
