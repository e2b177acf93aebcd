import { randomUUID } from "node:crypto"
import type { Point } from "@musterbell/core/model/room"
import type { Db } from "@musterbell/server/db/database"
import { floorPlans, floors, rooms } from "@musterbell/server/db/schema/places"
import { type Picture, preparePicture } from "@musterbell/server/features/plans/preparePicture"
import { type Box, type Space, type Storey, storeys } from "./building"
import { drawPlan } from "./drawPlan"

export type DrawnStorey = Storey & Picture
export type SeededRoom = Space & { id: string }

/** Twice the drawing's size, so that the plan stays sharp when zoomed. */
const scale = 2
const insideWall = 5

export function drawStoreys(): Promise<DrawnStorey[]> {
	return Promise.all(storeys.map(async (each) => ({ ...each, ...(await preparePicture(await drawPlan(each, scale))) })))
}

function outlineOf([left, top, right, bottom]: Box): Point[] {
	const corner = (x: number, y: number): Point => ({ x: x * scale, y: y * scale })
	return [
		corner(left + insideWall, top + insideWall),
		corner(right - insideWall, top + insideWall),
		corner(right - insideWall, bottom - insideWall),
		corner(left + insideWall, bottom - insideWall),
	]
}

export async function seedBuilding(tx: Db, schoolId: string, drawn: DrawnStorey[]): Promise<SeededRoom[]> {
	const seeded: SeededRoom[] = []
	for (const { label, spaces, image, width, height } of drawn) {
		const floorId = randomUUID()
		const planImageUrl = `/schools/${schoolId}/floors/${floorId}/plan?v=sample`
		const onFloor = spaces
			.filter(({ kind }) => kind === "classroom" || kind === "room")
			.map((space) => ({ ...space, id: randomUUID(), schoolId, floorId, polygon: outlineOf(space.box) }))
		await tx.insert(floors).values({ id: floorId, schoolId, label, width, height, planImageUrl })
		await tx.insert(floorPlans).values({ floorId, image })
		await tx.insert(rooms).values(onFloor)
		seeded.push(...onFloor)
	}
	return seeded
}
