import type { ImportOptions } from "@musterbell/core/contract/imports"
import { expect, test } from "vitest"
import { plan, read } from "./inProcess"
import { problemsIn } from "./office"

async function studentsIn(text: string, mapping?: ImportOptions["mapping"]) {
	const { writes, preview } = await plan({ "export.csv": text }, mapping)
	return [...writes.students.add.map(({ name, grade }) => `${name} | ${grade}`), ...problemsIn(preview)]
}

const header = "Student ID,First name,Last name,Grade"
const rows = "1,Maya,Ortiz,7\n2,Zoë,de la Cruz,8\n"
const clean = `${header}\n${rows}`
const cleanResult = ["Maya Ortiz | 7", "Zoë de la Cruz | 8"]

test.each(
	Object.entries({
		"nothing odd": clean,
		semicolons: clean.replaceAll(",", ";"),
		tabs: clean.replaceAll(",", "\t"),
		"tabs around an empty cell": "ID\tMiddle\tName\tGrade\n1\t\tMaya Ortiz\t7\n\t\tZoë de la Cruz\t8",
		"a byte-order mark": `\uFEFF"Student ID"${clean.slice(10)}`,
		"Windows line endings": clean.replaceAll("\n", "\r\n"),
		"old Mac line endings": clean.replaceAll("\n", "\r"),
		"mixed line endings": clean.replace("\n", "\r\n"),
		"a title above the header": `Students\nSchool,Birchwood; all grades\n\n${clean}`,
		"Excel's separator line": `sep=;\n${clean.replaceAll(",", ";")}`,
		"empty rows": `\n${clean.replaceAll("\n", "\n\n , ,,\n")}`,
		"a repeated header and a total": `${clean}${header}\nTotal,,,2`,
		"headings in capitals": `${header.toUpperCase()}\n${rows}`,
		"other headings": `Student #,Given_Name,Surname,Grade Level\n${rows}`,
		"misspelt headings": `Studnet ID,Frist name,Last nme,Gradde\n${rows}`,
		"“Last, First”": 'Name,Grade\n"Ortiz, Maya",7\n"de la Cruz,Zoë",8',
		"“Last, First” between semicolons": "Name (Last, First);Grade\nOrtiz, Maya;7\nde la Cruz, Zoë;8",
		"leading zeros": `${header}\n001,Maya,Ortiz,07\n002,Zoë,de la Cruz,08`,
		"grades in words": `${header}\n1,Maya,Ortiz,7th\n2,Zoë,de la Cruz,Grade 8`,
		"stray spaces and split accents": `${header}\n1, "Maya",Ortiz\0 ,7\n2,${"Zoë".normalize("NFD")},de\u00a0la  Cruz,8`,
	}),
)("a file with %s gives the clean file's result", async (_oddity, text) => {
	expect(await studentsIn(text)).toEqual(cleanResult)
})

test("a suffix stays at the end of a name", async () => {
	const names = ['"King, Jr., Luis"', '"King, Luis, Jr."', '"Luis King, Jr."']
	const text = `ID,Name,Grade\n${names.map((name, id) => `${id},${name},KG`).join("\n")}`
	expect(await studentsIn(text)).toEqual(names.map(() => "Luis King Jr. | K"))
})

test("PowerSchool's grade 0 is K, and those below it stay as written", async () => {
	const text = "LastFirst,Grade_Level\nMaya Ortiz,0\nBen Adler,00\nIda Brandt,-1"
	expect(await studentsIn(text)).toEqual(["Maya Ortiz | K", "Ben Adler | K", "Ida Brandt | -1"])
})

test.each([
	["3,Adler, Ben,Adler,7", /more cells than the header/],
	["1,Ben,Adler,7", /same id as “Maya Ortiz” in row 2/],
	["3,,,7", /no name/],
	["1.23457E+11,Ben,Adler,7", /spreadsheet has rounded this id/],
	[`3,Ben,${"a".repeat(120)},7`, /Use at most/],
])("the row %s is reported and left out", async (row, cause) => {
	const [maya, zoe, ...problems] = await studentsIn(`${clean}\n${row}`)
	expect([maya, zoe]).toEqual(cleanResult)
	expect(problems).toEqual([expect.stringMatching(new RegExp(`^export.csv:5 Left out.*${cause.source}`))])
})

test("a student who has left is reported, and does not come in", async () => {
	expect(await studentsIn("Name,Grade,Enroll_Status\nMaya Ortiz,7,0\nBen Adler,7,2")).toEqual([
		"Maya Ortiz | 7",
		"export.csv:3 Left out. “Ben Adler” is marked as no longer enrolled.",
	])
})

test.each([
	["list.csv", "Name,Grade,Email", "students"],
	["students.csv", "Name,Email", "students"],
	["list.csv", "Teacher,Email,Grade,Room", "staff"],
	["list.csv", "Name,Teacher email,Period", "classes"],
	["classes.csv", "Name,Teacher,Grade,Room", "classes"],
	["list.csv", "Room number", "rooms"],
	["list.csv", "Name", "unknown"],
	["list.csv", "Name,Room", "unknown"],
	["list.csv", "Name,Email,Relationship", "unknown"],
	["guardians.csv", "Student ID,First name,Last name,Email", "unknown"],
])("%s headed %s is read as %s", async (name, headings, kind) => {
	expect((await read({ [name]: `${headings}\nx` })).files[0]?.kind).toBe(kind)
})

test("columns that we do not know are asked about, and read once they are mapped", async () => {
	const text = "Birchwood\n\nAlumno;Nacimiento;Curso\nOrtiz, Maya;;7\nde la Cruz, Zoë;;8"
	expect(await read({ "export.csv": text })).toMatchObject({
		status: "needsColumns",
		files: [{ headings: ["Alumno", "Nacimiento", "Curso"], examples: ["Ortiz, Maya", "", "7"] }],
	})
	const mapped = (columns: object) => studentsIn(text, { "export.csv": { kind: "students", columns } })
	expect(await mapped({ name: "Alumno", grade: "Curso" })).toEqual(cleanResult)
	await expect(mapped({ name: "Nombre" })).rejects.toThrow("no column called “Nombre”")
	await expect(mapped({ grade: "Curso" })).rejects.toThrow("Choose the column with the full name")
})

test("commas in names do not hide a header of unknown columns between semicolons", async () => {
	const { files } = await read({ "export.csv": "Alumno;Curso\nOrtiz, Maya;7\nGómez, Ana;8" })
	expect(files[0]?.headings).toEqual(["Alumno", "Curso"])
})
