import { randomUUID } from "node:crypto"
import type { Role } from "@musterbell/core/model/user"
import { ok } from "./client"
import type { Person } from "./person"
import type { SeededSchool } from "./seedSchool"
import type { World } from "./world"
import { formWith, picture } from "./uploads"

export interface Scene extends SeededSchool {
	caller: Person
	mailbox: World["mailbox"]
}

interface Arranged {
	/** The path's id, beside the school's. */
	id?: string
	body?: object
	token?: string
}

interface Sample {
	who: Role[] | "anyone"
	/** Makes whatever the call needs, so that it can be made any number of times. */
	arrange?(scene: Scene): Arranged | Promise<Arranged>
}

const office: Role[] = ["schoolAdmin"]
const administrators: Role[] = [...office, "districtAdmin"]
const atSchool: Role[] = ["staff", "nurse", ...office]
const everyRole: Role[] = [...atSchool, "districtAdmin"]

const login = ({ caller: { email, password } }: Scene) => ({ email, password })
const codeYellow = async ({ admin }: Scene) => (await admin.send("codeYellow")).id
const pastIncident = async ({ admin }: Scene) => ({ id: (await admin.end(await admin.send("hold"))).incidentId })
const nextWeek = () => new Date(Date.now() + 7 * 86_400_000).toISOString()

function recordCalls(noun: string, readers: Role[], record: () => object, idName = "id"): Record<string, Sample> {
	const list = `/schools/:schoolId/${noun}`
	const create = async ({ id, admin }: Scene) => (await ok(admin.post(`/schools/${id}/${noun}`, record()))).id
	return {
		[`GET ${list}`]: { who: readers },
		[`POST ${list}`]: { who: office, arrange: () => ({ body: record() }) },
		[`PATCH ${list}/:${idName}`]: {
			who: office,
			arrange: async (scene) => ({ id: await create(scene), body: record() }),
		},
		[`DELETE ${list}/:${idName}`]: { who: office, arrange: async (scene) => ({ id: await create(scene) }) },
	}
}

function inEveryForm(signature: string, sample: Sample): Record<string, Sample> {
	return { [signature]: sample, [`${signature}/csv`]: sample, [`${signature}/print`]: sample }
}

/** Every route, who may call it, and a call that it accepts. */
export const sampleCalls: Record<string, Sample> = {
	"GET /healthz": { who: "anyone" },
	"POST /auth/login": { who: "anyone", arrange: (scene) => ({ body: login(scene) }) },
	"POST /auth/link/request": {
		who: "anyone",
		async arrange({ id, admin }) {
			const { email } = await ok(admin.post(`/schools/${id}/users`, newMember()))
			return { body: { email } }
		},
	},
	"POST /auth/link": {
		who: "anyone",
		async arrange({ id, admin, mailbox }) {
			const { email } = await ok(admin.post(`/schools/${id}/users`, newMember()))
			await ok(admin.post("/auth/link/request", { email }))
			return { body: { token: (await mailbox.next(email, "sign-in link")).token } }
		},
	},
	"POST /auth/logout": {
		who: everyRole,
		arrange: async (scene) => ({ token: (await ok(scene.caller.post("/auth/login", login(scene)))).token }),
	},
	"GET /me": { who: everyRole },
	"PATCH /me": {
		who: everyRole,
		arrange: () => ({ body: { pushToken: `local:${randomUUID()}`, notificationsAllowed: true } }),
	},
	"PUT /me/password": {
		who: everyRole,
		arrange: ({ caller: { password } }) => ({ body: { password, currentPassword: password } }),
	},
	"GET /me/activity": { who: everyRole },
	"GET /district": { who: ["districtAdmin"] },
	"GET /district/readiness": { who: ["districtAdmin"] },
	"GET /time-zones": { who: everyRole },
	"GET /schools/:schoolId/directory": { who: everyRole },
	"GET /schools/:schoolId/live": { who: everyRole },
	"GET /schools/:schoolId/readiness": { who: administrators },
	"GET /schools/:schoolId/incidents": { who: administrators },
	...inEveryForm("GET /schools/:schoolId/drill-log", { who: administrators }),

	"POST /schools/:schoolId/alerts": {
		who: everyRole,
		arrange: ({ teacher }) => ({
			body: {
				id: randomUUID(),
				type: "evacuate",
				originRoomId: teacher.homeRoomId,
				isDrill: false,
				reason: randomUUID(),
			},
		}),
	},
	"PATCH /alerts/:alertId": {
		who: office,
		arrange: async (scene) => ({ id: await codeYellow(scene), body: { purpose: "A spill" } }),
	},
	"POST /alerts/:alertId/reply": {
		who: atSchool,
		async arrange(scene) {
			const tap = {
				kind: "needAssistance",
				selected: true,
				assistanceType: "medical",
				roomId: scene.teacher.homeRoomId,
			}
			return { id: await codeYellow(scene), body: { id: randomUUID(), ...tap } }
		},
	},
	"POST /alerts/:alertId/attendance": {
		who: atSchool,
		async arrange(scene) {
			const mark = { status: "elsewhere", location: "Library", resolves: [randomUUID()] }
			const marks = scene.students.slice(0, 2).map((student) => ({ id: randomUUID(), studentId: student.id, ...mark }))
			return { id: await codeYellow(scene), body: { classId: scene.classes[0]?.id, marks } }
		},
	},
	"POST /help-requests/:requestId/clear": {
		who: office,
		async arrange(scene) {
			const alertId = await codeYellow(scene)
			return { id: (await scene.admin.live()).helpRequests.find((request) => request.alertId === alertId)?.id }
		},
	},
	"POST /alerts/:alertId/end": {
		who: office,
		arrange: async (scene) => ({ id: await codeYellow(scene), body: { outcome: "resolved" } }),
	},
	...inEveryForm("GET /incidents/:incidentId/report", { who: administrators, arrange: pastIncident }),
	"PATCH /incidents/:incidentId/notes": {
		who: office,
		arrange: async (scene) => ({
			...(await pastIncident(scene)),
			body: { conditions: "Lunch", weather: "Rain", problems: "None" },
		}),
	},

	"PUT /schools/:schoolId/details": {
		who: office,
		arrange: ({ name, officePhone, timeZone }) => ({ body: { name, officePhone, timeZone, emergencyNumber: "112" } }),
	},
	"POST /schools/:schoolId/invitations": {
		who: office,
		arrange: ({ colleague }) => ({ body: { userIds: [colleague.id] } }),
	},
	"POST /schools/:schoolId/imports": {
		who: office,
		arrange: () => ({ body: formWith("files", { "students.csv": "Name,Grade\nIvy Lark,7\n" }) }),
	},
	"PUT /schools/:schoolId/floors/:floorId/plan": {
		who: office,
		arrange: ({ floor }) => ({ id: floor.id, body: formWith("plan", { "plan.png": picture }) }),
	},
	"GET /schools/:schoolId/floors/:floorId/plan": {
		who: everyRole,
		async arrange({ id, admin, floor }) {
			await ok(admin.put(`/schools/${id}/floors/${floor.id}/plan`, formWith("plan", { "plan.png": picture })))
			return { id: floor.id }
		},
	},
	...recordCalls("floors", everyRole, () => ({ label: randomUUID(), width: 800, height: 600 })),
	...recordCalls("rooms", everyRole, () => ({ name: randomUUID(), floorId: null, polygon: [] })),
	...recordCalls("users", administrators, newMember),
	...recordCalls("classes", everyRole, () => ({ name: "Art", teacherId: null, period: "1", studentIds: [] })),
	...recordCalls("students", everyRole, () => ({ name: "Ivy Lark", grade: "7", classIds: [] })),
	...recordCalls(
		"drills",
		everyRole,
		() => ({ type: "hold", scheduledAt: nextWeek(), reminderMinutes: 15 }),
		"drillId",
	),
}

function newMember() {
	return {
		name: "Ash Moreno",
		email: `${randomUUID()}@school.example`,
		role: "staff",
		homeRoomId: null,
		endDate: "2099-06-30",
	}
}

export async function arrangeCall(signature: string, scene: Scene) {
	const { id = "", body, token = scene.caller.token } = (await sampleCalls[signature]?.arrange?.(scene)) ?? {}
	const [method, pattern] = signature.split(" ") as [string, string]
	return { method, path: pattern.replace(":schoolId", scene.id).replace(/:\w+/, id), body, token }
}
