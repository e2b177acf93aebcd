import { setTimeout as delay, setImmediate as nextTurn } from "node:timers/promises"
import pLimit, { type LimitFunction } from "p-limit"
import { asQueryFailure } from "./failures"

type Work<Result> = () => Promise<Result>

/** Decides whose database work goes first in this process. */
export interface Lanes {
	/** For the sending of an alert. Heavy work gives way until it is over. */
	urgent<Result>(work: Work<Result>): Promise<Result>
	/** For a storm of heavy calls. They run a few at a time, or each round trip of a call for help would wait for all. */
	slow<Result>(work: Work<Result>): Promise<Result>
	/** For a send's transaction. However many wait for one school's lock, they leave connections for the other schools. */
	ofSchool<Result>(schoolId: string, work: Work<Result>): Promise<Result>
	/** Heavy work calls this before each step. */
	giveWay(): Promise<void>
}

const slowAtOnce = 3
/** Not one, or a send on a dead connection would hold up the next. */
const atOnceInSchool = 2
/** A send may be stuck. */
const longestGivingWayMs = 100
/** By then the app has said that the send failed, and an alert that started afterwards would be a false alarm. */
const longestQueuingMs = 10_000

export function createLanes(): Lanes {
	const urgentWork = new Set<Promise<unknown>>()
	const schoolQueues = new Map<string, LimitFunction>()

	return {
		urgent(work) {
			const running = work()
			urgentWork.add(running)
			return running.finally(() => urgentWork.delete(running))
		},

		slow: pLimit(slowAtOnce),

		ofSchool(schoolId, work) {
			const queue = schoolQueues.get(schoolId) ?? pLimit(atOnceInSchool)
			schoolQueues.set(schoolId, queue)
			const deadline = performance.now() + longestQueuingMs
			return queue(() =>
				performance.now() < deadline ? work() : asQueryFailure(new Error("The school stayed locked")),
			)
		},

		async giveWay() {
			if (urgentWork.size === 0) return
			await Promise.race([Promise.allSettled(urgentWork), delay(longestGivingWayMs)])
			// The alert goes out on the tick after its call is over.
			await nextTurn()
		},
	}
}
