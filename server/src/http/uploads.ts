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

/** Reads a multipart form into memory, so nothing reaches the disk. Its text parts become `request.body`. */
export async function receiveUploads(
	{ request, response }: { request: Request; response: Response },
	{ field, files, megabytes }: Expected,
): Promise<[Upload, ...Upload[]]> {
	const tooLarge = new Refusal(413, "tooLarge", `That is too much to upload. The limit is ${megabytes} MB.`)
	const mostBytes = megabytes * 2 ** 20
	if (Number(request.get("Content-Length")) > mostBytes + 2 ** 16) throw tooLarge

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
