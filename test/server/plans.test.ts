import sharp from "sharp"
import { expect, test } from "vitest"
import { ok } from "../harness/client"
import { suiteWorld } from "../harness/suiteWorld"
import { formWith } from "../harness/uploads"

const world = await suiteWorld()

const blank = (width: number, height: number, background = "white") =>
	sharp({ create: { width, height, channels: 4, background } })

async function schoolWithFloor() {
	const school = await world.school()
	const path = `/schools/${school.id}/floors/${school.floor.id}/plan`
	return {
		...school,
		path,
		upload: (plan: string | Buffer, by = school.admin) => by.put(path, formWith("plan", { "plan.png": plan })),
		directory: () => ok(school.teacher.get(`/schools/${school.id}/directory`)),
		async download(url: string) {
			const response = await fetch(world.url + url, { headers: { authorization: `Bearer ${school.teacher.token}` } })
			return Buffer.from(await response.arrayBuffer())
		},
	}
}

test.each(["jpeg", "png", "webp"] as const)("a %s plan is stored at its size, and served to staff", async (format) => {
	const { upload, download } = await schoolWithFloor()
	const floor = await ok(upload(await blank(300, 200).toFormat(format).toBuffer()))
	expect(floor).toMatchObject({ label: "Ground floor", width: 300, height: 200 })
	expect(await sharp(await download(floor.planImageUrl)).metadata()).toMatchObject({ width: 300, height: 200 })
})

test("a floor with a plan keeps the plan's size", async () => {
	const { id, admin, upload } = await schoolWithFloor()
	const floor = await ok(upload(await blank(300, 200).png().toBuffer()))
	const edit = (fields: object) => admin.patch(`/schools/${id}/floors/${floor.id}`, fields)
	expect((await edit({ width: 600 })).status).toBe(400)
	expect(await ok(edit({ ...floor, label: "Annex" }))).toEqual({ ...floor, label: "Annex" })
})

test("a photo is turned upright and loses its metadata", async () => {
	const { upload, download } = await schoolWithFloor()
	const photo = blank(300, 200)
		.withMetadata({ orientation: 6 })
		.withExifMerge({ IFD0: { Artist: "Morgan Hale" }, IFD3: { GPSLatitudeRef: "N" } })
	const floor = await ok(upload(await photo.jpeg().toBuffer()))
	const stored = await sharp(await download(floor.planImageUrl)).metadata()
	expect(floor).toMatchObject({ width: 200, height: 300 })
	expect([stored.width, stored.height, stored.exif, stored.orientation]).toEqual([200, 300, undefined, undefined])
})

test("a large scan is scaled down, and what was transparent is white", async () => {
	const { upload, download } = await schoolWithFloor()
	const floor = await ok(upload(await blank(8192, 200, "transparent").png().toBuffer()))
	const { channels } = await sharp(await download(floor.planImageUrl)).stats()
	expect(floor).toMatchObject({ width: 4096, height: 100 })
	expect(channels.map(({ min }) => min)).toEqual([255, 255, 255])
})

test("replacing the picture keeps each room in its place", async () => {
	const { upload, directory, floor } = await schoolWithFloor()
	const first = await ok(upload(await blank(floor.width, floor.height).png().toBuffer()))
	const before = await directory()
	const second = await ok(
		upload(
			await blank(floor.width * 2, floor.height * 3)
				.png()
				.toBuffer(),
		),
	)
	const after = await directory()
	expect(second.planImageUrl).not.toBe(first.planImageUrl)
	expect(after.version).toBeGreaterThan(before.version)
	expect(after.rooms).toHaveLength(4)
	expect(after.rooms[2]).toEqual({
		...before.rooms[2],
		polygon: [
			{ x: 10, y: 15 },
			{ x: 310, y: 15 },
			{ x: 310, y: 315 },
			{ x: 10, y: 315 },
		],
	})
})

test("a plan is for its own school's eyes, and only the office may change it", async () => {
	const { upload, path, teacher, districtAdmin } = await schoolWithFloor()
	const other = await world.school()
	const picture = await blank(300, 200).png().toBuffer()
	await ok(upload(picture))
	expect((await world.nobody.get(path)).status).toBe(401)
	expect((await other.admin.get(path)).status).toBe(404)
	expect((await other.admin.get(path.replace(teacher.schoolId!, other.id))).status).toBe(404)
	expect((await districtAdmin.get(path)).status).toBe(200)
	expect((await upload(picture, teacher)).status).toBe(403)
	expect((await upload(picture, districtAdmin)).status).toBe(403)
})

const noise = { type: "gaussian", mean: 128, sigma: 30 } as const
const grainy = await sharp({ create: { width: 200, height: 200, channels: 3, background: "white", noise } })
	.png()
	.toBuffer()
const vast = await blank(16, 16).jpeg().toBuffer()
// The height and width in the frame header.
vast.fill(0x70, vast.indexOf("ffc0", 0, "hex") + 5, vast.indexOf("ffc0", 0, "hex") + 9)

test.each([
	["a PDF", "%PDF-1.7", 400, /PDF.*export the page as PNG or JPEG/],
	["an SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400, /not a JPEG, PNG or WebP/],
	["an empty file", "", 400, /not a JPEG, PNG or WebP/],
	["half a picture", grainy.subarray(0, grainy.length / 2), 400, /damaged/],
	["a picture of too many pixels", vast, 400, /more than 120 megapixels/],
	["a file over the size limit", Buffer.alloc(41 * 2 ** 20), 413, /limit is 40 MB/],
])("%s is refused with its cause, and nothing is stored", async (_what, file, status, cause) => {
	const { upload, directory } = await schoolWithFloor()
	expect(await upload(file)).toMatchObject({ status, body: { error: { message: expect.stringMatching(cause) } } })
	expect((await directory()).floors[0].planImageUrl).toBeNull()
})
