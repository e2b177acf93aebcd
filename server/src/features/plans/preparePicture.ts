import { planLimits } from "@musterbell/core/contract/plans"
import pLimit from "p-limit"
import sharp from "sharp"
import { invalid } from "../../http/refusal"

export interface Picture {
	image: Buffer
	width: number
	height: number
}

/** libvips reads many more formats, SVG among them, so an upload must open as one of our three does. */
const jpegPngOrWebp = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s
const notAPicture = "This is not a JPEG, PNG or WebP picture, or it is damaged. Save it as one of those."

sharp.cache(false)

/** Pictures share Node's few threads with password checks. */
const oneAtATime = pLimit(1)

/** Turns a photo or scan upright and scales it. Encoding it afresh leaves its metadata, such as a location, behind. */
export async function preparePicture(bytes: Buffer): Promise<Picture> {
	const opening = bytes.toString("latin1", 0, 12)
	if (opening.startsWith("%PDF")) {
		throw invalid({
			plan: "This is a PDF. Open it, export the page as PNG or JPEG or take a screenshot of it, and upload that picture.",
		})
	}
	if (!jpegPngOrWebp.test(opening)) throw invalid({ plan: notAPicture })
	const { width, height } = await readable(() => sharp(bytes, { limitInputPixels: false }).metadata())
	if (width * height > planLimits.megapixels * 1e6) {
		throw invalid({ plan: `This picture has more than ${planLimits.megapixels} megapixels. Save a smaller copy.` })
	}

	const side = planLimits.storedSide
	const encoding = sharp(bytes, { autoOrient: true, failOn: "error" })
		.resize(side, side, { fit: "inside", withoutEnlargement: true })
		.flatten({ background: "white" })
		.webp({ quality: 88, smartSubsample: true })
	const { data, info } = await readable(() => oneAtATime(() => encoding.toBuffer({ resolveWithObject: true })))
	return { image: data, width: info.width, height: info.height }
}

async function readable<Result>(read: () => Promise<Result>): Promise<Result> {
	try {
		return await read()
	} catch {
		throw invalid({ plan: notAPicture })
	}
}
