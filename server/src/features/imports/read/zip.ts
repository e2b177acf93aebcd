import yauzl, { type Entry, type ZipFile } from "yauzl"
import type { Upload } from "../../../http/uploads"
import type { Allowance } from "./allowance"
import { UnreadableFiles } from "./sheet"

/** Unpacks the wanted files. Sizes are charged first, and yauzl stops an entry that outgrows its stated size. */
export async function unzip(
	upload: Upload,
	allowance: Allowance,
	wanted: (path: string) => boolean,
	mostGrowth = Infinity,
): Promise<Upload[]> {
	const zip = await yauzl.fromBufferPromise(upload.bytes)
	allowance.zipEntries(zip.entryCount)
	const entries: Entry[] = []
	for await (const entry of zip.eachEntry()) {
		if (!wanted(entry.fileName)) continue
		if (entry.isEncrypted()) {
			throw new UnreadableFiles(`${upload.name} is locked with a password. Unzip it, and add the files inside.`)
		}
		allowance.unzippedBytes(entry.uncompressedSize)
		entries.push(entry)
	}
	if (entries.reduce((total, entry) => total + entry.uncompressedSize, 0) > upload.bytes.length * mostGrowth) {
		throw new UnreadableFiles(`${upload.name} unzips to more than ${mostGrowth} times its size. Save it as CSV UTF-8.`)
	}
	const files: Upload[] = []
	for (const entry of entries) {
		files.push({ name: `${upload.name}/${entry.fileName}`, bytes: await inflate(zip, entry) })
	}
	return files
}

async function inflate(zip: ZipFile, entry: Entry): Promise<Buffer> {
	const bytes = Buffer.alloc(entry.uncompressedSize)
	let filled = 0
	for await (const chunk of await zip.openReadStreamPromise(entry)) filled += (chunk as Buffer).copy(bytes, filled)
	return bytes
}
