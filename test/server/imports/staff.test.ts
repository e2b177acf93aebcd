import { expect, test } from "vitest"
import { ok } from "../../harness/client"
import { suiteWorld } from "../../harness/suiteWorld"
import { formWith } from "../../harness/uploads"
import { emptySchool, problemsIn } from "./office"

const world = await suiteWorld()
const staff = (...rows: string[]) => ({ "staff.csv": ["Name,E-mail,Role,Staff ID", ...rows].join("\n") })

test("an address in use, in any letter case, is reported and the rest goes on", async () => {
	const [school, other] = [await emptySchool(world), await world.school()]
	const outcome = await school.apply(
		staff(
			`${other.teacher.name},${other.teacher.email.toUpperCase()}`,
			`Rune Quist,${school.admin.email}`,
			"Imani Walker,imani@birchwood.example",
			"Hana Cho,IMANI@birchwood.example",
			"Greta Holm,greta at birchwood",
			"Tomás Ferreira,",
			"Lucia Ortiz,lucia@birchwood.example,Guardian",
		),
	)
	expect(problemsIn(outcome)).toEqual([
		expect.stringMatching(/^staff.csv:2 .* already in use/),
		expect.stringMatching(/^staff.csv:3 .* already in use/),
		expect.stringMatching(/^staff.csv:5 .* already in use/),
		expect.stringMatching(/^staff.csv:6 .* Enter an e-mail address/),
		expect.stringMatching(/^staff.csv:7 .* no e-mail address/),
		expect.stringMatching(/^staff.csv:8 .* is not staff/),
	])
	expect((await school.roster()).staff).toEqual(["Imani Walker | staff | -"])
	expect(await ok(other.teacher.get("/me"))).toMatchObject({ schoolId: other.id })
})

test("a file never makes an administrator, nor changes or removes one", async () => {
	const school = await emptySchool(world)
	const { name, email } = school.admin
	await school.apply(staff("Hana Cho,hana@birchwood.example,schoolAdmin,1", `${name},${email},Nurse,2`))
	await school.apply(staff(`${name},elsewhere@birchwood.example,Teacher,2`))
	await school.apply(staff("Hana Cho,hana@birchwood.example,Administrator,1"), { remove: "staff" })
	expect((await school.roster()).staff).toEqual(["Hana Cho | staff | -"])
	expect(await ok(school.admin.get("/me"))).toMatchObject({ name, email, role: "schoolAdmin" })
})

test("a person's address follows their id, but a reused id does not hand over the account", async () => {
	const school = await emptySchool(world)
	await school.apply(staff("Greta Holm,greta@birchwood.example,Nurse,1", "Hana Cho,hana@birchwood.example,,2"))
	const { summary } = await school.apply(
		staff("Greta Holm,gholm@birchwood.example,,1", "Rune Quist,rune@birchwood.example,,2"),
	)
	expect(summary.staff).toMatchObject({
		changed: { first: ["Greta Holm: email from greta@birchwood.example to gholm@birchwood.example"] },
		added: { first: ["Rune Quist"] },
		absent: { first: ["Hana Cho"] },
	})
	expect((await school.roster()).staff).toContain("Greta Holm | nurse | -")
})

test("someone who has signed in keeps their address and their session", async () => {
	const { id, admin, teacher } = await world.school()
	const apply = (email: string) =>
		ok(admin.post(`/schools/${id}/imports`, formWith("files", staff(`${teacher.name},${email},,1`), { apply: "true" })))
	await apply(teacher.email)
	expect(problemsIn(await apply("new@elsewhere.example"))).toEqual([
		expect.stringContaining(`${teacher.email}, which stays`),
	])
	expect(await ok(teacher.get("/me"))).toMatchObject({ email: teacher.email })
})

test("staff whom an import removes are signed out at once", async () => {
	const { id, admin, teacher, colleague } = await world.school()
	const { socket } = await colleague.connect()
	const form = formWith("files", staff(`${teacher.name},${teacher.email}`), { apply: "true", remove: "staff" })
	await ok(admin.post(`/schools/${id}/imports`, form))
	await expect.poll(() => socket.connected).toBe(false)
	expect([(await colleague.get("/me")).status, (await teacher.get("/me")).status]).toEqual([401, 200])
})

test("only the school's own office may import", async () => {
	const [school, other] = [await world.school(), await world.school()]
	const callers = [world.nobody, school.teacher, school.districtAdmin, other.admin]
	const answers = await Promise.all(
		callers.map((each) => each.post(`/schools/${school.id}/imports`, formWith("files", staff()))),
	)
	expect(answers.map(({ status }) => status)).toEqual([401, 403, 403, 404])
})
