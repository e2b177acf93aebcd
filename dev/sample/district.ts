export interface SampleSchool {
	name: string
	officePhone: string
	grades: string[]
	subjects: string[]
	admin: string
	nurse: string
	/** Those of the first rooms, whose logins are printed. The other teachers' names are made up. */
	teachers: string[]
}

export const districtName = "Fernhill District"
export const districtAdminName = "Robin Achebe"
export const sampleDomain = "fernhill.example"
export const samplePassword = "ring-the-sample-bell"

export const emailOf = (name: string): string => `${name.toLowerCase().replace(" ", ".")}@${sampleDomain}`

export const sampleSchools: SampleSchool[] = [
	{
		name: "Alder Creek Middle",
		officePhone: "555-0100",
		grades: ["6", "7", "8"],
		subjects: ["Science", "English", "Math", "History", "Spanish"],
		admin: "Morgan Hale",
		nurse: "Jo Lindqvist",
		teachers: ["Lee Tran", "Dana Reyes", "Sam Okafor"],
	},
	{
		name: "Birchwood Elementary",
		officePhone: "555-0120",
		grades: ["K", "1", "2", "3", "4", "5"],
		subjects: ["Homeroom"],
		admin: "Alex Whitford",
		nurse: "Kim Osei",
		teachers: ["Jamie Park"],
	},
	{
		name: "Cedar Ridge High",
		officePhone: "555-0140",
		grades: ["9", "10", "11", "12"],
		subjects: ["Biology", "Literature", "Algebra", "Civics", "French"],
		admin: "Casey Dunmore",
		nurse: "Ari Benedek",
		teachers: ["Drew Salazar"],
	},
]
