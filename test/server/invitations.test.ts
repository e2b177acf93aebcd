import { afterEach, expect, test } from "vitest"
import { ok } from "../harness/client"
import { records } from "../harness/records"
import { suiteWorld } from "../harness/suiteWorld"

const world = await suiteWorld()
const { mailbox } = world
const day = 24 * 60 * 60_000

afterEach(() => void (mailbox.faults.isDown = false))

async function schoolWithNewcomers(...names: string[]) {
	const { admin, id } = await world.school({ classSize: 0 })
	const staff = records(admin, "users")
	const people = await Promise.all(
		names.map((name, index) => ok(staff.add({ name, email: `new${index}@${id}.example` }))),
	)
	const invite = (userIds = people.map((each) => each.id)) => admin.post(`/schools/${id}/invitations`, { userIds })
	return { staff, people, invite }
}

test("an invitation signs its person in once, within a week", async () => {
	const { people, invite } = await schoolWithNewcomers("Ada", "Bo")
	await ok(invite())
	const [ada, bo] = await Promise.all([mailbox.next(people[0].email), mailbox.next(people[1].email)])
	const follow = ({ token }: { token: string }) => world.nobody.post("/auth/link", { token })

	world.clock.advance(6 * day)
	expect((await ok(follow(ada))).user).toMatchObject({ name: "Ada", hasPassword: false })
	expect((await follow(ada)).status).toBe(401)
	world.clock.advance(day)
	expect((await follow(bo)).status).toBe(401)
})

test("markup and line breaks in a name stay text in the invitation", async () => {
	const { people, invite } = await schoolWithNewcomers("<b>Zoë</b>\r\nBcc: x@y.example")
	await ok(invite())

	const mail = await mailbox.next(people[0].email)

	expect(mail).toMatchObject({ subject: "Join Alder Creek Middle on Musterbell", html: false })
	expect(mail.text).toContain("Hello <b>Zoë</b> Bcc: x@y.example,")
})

test("one refused address stops nobody else, and does not count as invited", async () => {
	const { staff, people, invite } = await schoolWithNewcomers("Ada", "Bo")
	const [ada, bo] = people
	mailbox.faults.refuses.add(ada.email)

	expect(await ok(invite())).toEqual({ sent: [bo.id], failed: [ada.id], waiting: [] })
	expect((await staff.find(ada)).invitedAt).toBeNull()
	expect((await staff.find(bo)).invitedAt).not.toBeNull()
})

test("while the mail server is down nothing is said to be sent, and a later try works", async () => {
	const { people, invite } = await schoolWithNewcomers("Ada")

	mailbox.faults.isDown = true
	expect(await ok(invite())).toMatchObject({ sent: [], failed: [people[0].id] })
	mailbox.faults.isDown = false
	expect(await ok(invite())).toMatchObject({ sent: [people[0].id], failed: [] })
})

test("nobody is mailed when the list holds another school's person", async () => {
	const [{ people, invite }, other] = await Promise.all([schoolWithNewcomers("Ada"), world.school()])
	const mailed = mailbox.messages.length

	expect((await invite([people[0].id, other.teacher.id])).status).toBe(404)
	expect(mailbox.messages).toHaveLength(mailed)
})
