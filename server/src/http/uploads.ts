import { finished } from "node:stream"
import { promisify } from "node:util"
import type { Request, Response } from "express"
import multer, { MulterError, type StorageEngine } from "multer"
import { invalid, Refusal } from "./refusal"

export interface Upload {
	name: string
	bytes: Buffer
}

interface Expected {
	field: string
	files: number
	/** For all the files together. */
	megabytes: number
}

/** For what a form holds beside its files. */
const FORM_BYTES = 2 ** 16
/** All the uploads in hand. The process that holds them also carries the alerts. */
const MOST_RESERVED_BYTES = 400 * 2 ** 20
let reservedBytes = 0

/** Reads a multipart form into memory, so nothing reaches the disk. Its text parts become `request.body`. */
export async function receiveUploads(
	{ request, response }: { request: Request; response: Response },
	{ field, files, megabytes }: Expected,
): Promise<[Upload, ...Upload[]]> {
	const tooLarge = new Refusal(413, "tooLarge", `That is too much to upload. The limit is ${megabytes} MB.`)
	const mostBytes = megabytes * 2 ** 20
	const announcedBytes = Number(request.get("Content-Length") ?? mostBytes)
	if (announcedBytes > mostBytes + FORM_BYTES) throw tooLarge
	reserveMemory(announcedBytes, response)

	const receive = multer({
		storage: inMemory(mostBytes, tooLarge),
		limits: { files, fields: 10, fieldNestingDepth: 0 },
		defParamCharset: "utf8",
	}).array(field)
	await promisify(receive)(request, response).catch((error: unknown) => {
		if (error instanceof Refusal) throw error
		const tooMany = error instanceof MulterError && error.code === "LIMIT_FILE_COUNT"
		throw invalid({
			[field]: tooMany ? `That is too many files. The limit is ${files}.` : `Send a multipart form with “${field}”.`,
		})
	})

	const received = Array.isArray(request.files) ? request.files : []
	const [first, ...rest] = received.map(({ originalname, buffer }) => ({ name: originalname, bytes: buffer }))
	if (!first) throw invalid({ [field]: "Choose a file." })
	return [first, ...rest]
}

function reserveMemory(bytes: number, response: Response): void {
	if (reservedBytes + bytes > MOST_RESERVED_BYTES) {
		throw new Refusal(429, "busy", "The server is busy with other uploads. Try again in a minute.")
	}
	reservedBytes += bytes
	finished(response, () => (reservedBytes -= bytes))
}

/** Multer's own limit is for each file. */
function inMemory(mostBytes: number, tooLarge: Refusal): StorageEngine {
	let total = 0

	async function collect(stream: AsyncIterable<Buffer>): Promise<Buffer> {
		const chunks: Buffer[] = []
		for await (const chunk of stream) {
			total += chunk.length
			if (total > mostBytes) throw tooLarge
			chunks.push(chunk)
		}
		return Buffer.concat(chunks)
	}

	return {
		_handleFile: (_request, { stream }, done) =>
			void collect(stream.iterator({ destroyOnReturn: false })).then((buffer) => done(null, { buffer }), done),
		_removeFile: (_request, _file, done) => done(null),
	}
}
