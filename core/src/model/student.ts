export interface Student {
	id: string
	schoolId: string
	name: string
	grade: string
}
