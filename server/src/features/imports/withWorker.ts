import { fork } from "node:child_process"
import { once } from "node:events"
import { text } from "node:stream/consumers"
import type { ImportOptions } from "@musterbell/core/contract/imports"
import pLimit from "p-limit"
import { Refusal } from "../../http/refusal"
import type { Upload } from "../../http/uploads"
import type { BatchedPlan } from "./batches"
import type { ReadAnswer, ReadRequest } from "./importWorker"

interface ImportWorker {
	read(options: ImportOptions): Promise<ReadAnswer>
	plan(schoolJson: string): Promise<BatchedPlan>
	stop(): void
}

const patienceMs = 120_000
const twoAtATime = pLimit(2)

/**
 * Files are read in a process of their own. Reading takes seconds, which no alert may wait for, and a tiny workbook
 * can claim billions of cells: a thread that ran out of memory could take the server with it.
 */
export function withWorker<Result>(
	program: URL,
	uploads: Upload[],
	work: (worker: ImportWorker) => Promise<Result>,
): Promise<Result> {
	return twoAtATime(() => {
		const worker = startWorker(program, uploads)
		return work(worker).finally(worker.stop)
	})
}

function startWorker(program: URL, uploads: Upload[]): ImportWorker {
	const megabytes = uploads.reduce((total, { bytes }) => total + bytes.length, 0) / 2 ** 20
	// Ample for honest files of this size, so that a small one that is not fails early.
	const heapMegabytes = Math.min(1536, Math.ceil(256 + 200 * megabytes))
	const child = fork(program, {
		execArgv: [...process.execArgv, `--max-old-space-size=${heapMegabytes}`, "--max-semi-space-size=8"],
		serialization: "advanced",
		stdio: ["ignore", "ignore", "pipe", "ipc"],
		timeout: patienceMs,
	})
	const lastWords = child.stderr && text(child.stderr)

	const died = once(child, "exit").then(async ([code]) => {
		// Node exits with 1 on an exception. Any other end is a lack of memory or time.
		if (code === 1) throw new Error(`The import's worker failed: ${await lastWords}`)
		throw new Refusal(
			413,
			"tooLarge",
			"These files hold too many cells to read. Export this school alone, as CSV UTF-8.",
		)
	})

	async function ask<Answer>(message: ReadRequest | string): Promise<Answer> {
		child.send(message)
		const [answer] = await Promise.race([once(child, "message"), died])
		return answer as Answer
	}

	return { read: (options) => ask({ uploads, options }), plan: ask, stop: () => void child.kill() }
}
