import sharp from "sharp"

export type Files = Record<string, string | Uint8Array>

export function formWith(field: string, files: Files, parts: Record<string, string> = {}) {
	const form = new FormData()
	for (const [name, content] of Object.entries(files)) form.append(field, new Blob([Buffer.from(content)]), name)
	for (const [name, value] of Object.entries(parts)) form.append(name, value)
	return form
}

export const picture = await sharp({ create: { width: 320, height: 220, channels: 3, background: "white" } })
	.png()
	.toBuffer()
