import type { ImportField, ImportKind } from "@musterbell/core/contract/imports"

/** Beside the fields that a person can map are those that only student systems write. */
export type Field =
	ImportField | "teacherId" | "course" | "status" | "enrollStatus" | "personId" | "primary" | "type" | "parent"

export type Layout = ImportKind | "schools" | "enrolments" | "users" | "roles" | "manifest"

/** Each field's headings, in lower-case letters and digits. When a file has several of them, the earliest wins. */
type Spellings = Partial<Record<Field, string[]>>

const words = (list: string): string[] => list.split(" ")
const joined = (starts: string, ends: string): string[] =>
	words(starts).flatMap((start) => words(ends).map((end) => start + end))
const withOrWithout = (starts: string, ends: string): string[] => [...joined(starts, ends), ...words(ends)]

const idWords = "id number no num idnumber code"
const emailWords = "email emailaddress mail emailaddr"
const studentWords = "student pupil learner child students"
const staffWords = "teacher staff employee admin"

const personNames = (owners: string): Spellings => ({
	firstName: withOrWithout(`${owners} legal`, "firstname givenname forename first fname namefirst"),
	lastName: withOrWithout(`${owners} legal`, "lastname familyname surname last lname namelast"),
	name: [
		...withOrWithout(owners, "fullname name names lastfirst namelastfirst lastnamefirstname displayname"),
		...words(owners),
	],
})

const studentNames = personNames(studentWords)
const school = words("schoolid schoolsourcedid schoolnumber schoolcode school schoolname campusid campus")
const status = words("status enrollmentstatus enrolmentstatus")
const room = [...withOrWithout("class", "room roomnumber roomname roomno roomnum"), "rm", "location"]
const className = [...joined("class section", "name title"), "class"]
const classId = ["classsourcedid", ...joined("section class", "id")]
const studentId = joined("student pupil learner", `${idWords} ids`)
const teaching: Spellings = {
	teacherId: joined("teacher staff", idWords),
	teacher: [
		...joined("teacher", `${emailWords} name`),
		...words("teacher homeroomteacher classteacher primaryteacher instructor teachers"),
	],
	period: words("period periods classperiod block hour"),
}

export const spellings: Record<Layout, Spellings> = {
	students: {
		id: [...studentId, ...words("localid sisid id idnumber stateid")],
		...studentNames,
		grade: [...withOrWithout("student current", "grade gradelevel grades yeargroup yearlevel"), "gr", "grd"],
		className: [...className, ...words("coursename coursetitle course homeroom")],
		...teaching,
		room,
		school,
		status,
		enrollStatus: ["enrollstatus"],
	},
	staff: {
		id: [...joined(staffWords, idWords), "id"],
		...personNames("teacher staff employee staffmember"),
		email: withOrWithout(`${staffWords} work school`, emailWords),
		role: words("role staffrole position jobtitle job title"),
		room: ["homeroom", ...room],
		school,
		status,
	},
	classes: {
		classId: [...classId, "sourcedid"],
		className: [...className, ...words("name title coursename coursetitle course section subject")],
		course: ["coursename"],
		...teaching,
		coTeachers: [
			...joined("coteacher", "s email emails name names id"),
			"coteacher",
			...[2, 3, 4, 5, 6, 7, 8, 9, 10].flatMap((place) => [`teacher${place}id`, `teacher${place}`]),
		],
		room,
		studentId,
		studentName: studentNames.name,
		firstName: studentNames.firstName,
		lastName: studentNames.lastName,
		school,
		status,
	},
	rooms: { room: [...room, "rooms", "name", "number"], floor: words("floor floorname level storey story"), school },
	schools: {
		id: ["sourcedid", "schoolid"],
		name: ["name", "schoolname"],
		type: ["type"],
		parent: ["parentsourcedid"],
	},
	enrolments: {
		classId,
		personId: ["usersourcedid", ...studentId],
		role: ["role"],
		primary: ["primary"],
		school,
		status,
	},
	users: {
		id: ["sourcedid"],
		firstName: ["givenname"],
		lastName: ["familyname"],
		email: ["email"],
		grade: ["grades"],
		role: ["role"],
		school: ["orgsourcedids", "primaryorgsourcedid"],
		status,
	},
	roles: { personId: ["usersourcedid"], role: ["role"], school: ["orgsourcedid"], status },
	manifest: { name: ["propertyname"], type: ["value"] },
}
