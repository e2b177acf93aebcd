export interface SchoolClass {
	id: string
	schoolId: string
	name: string
	teacherId: string | null
	coTeacherIds: string[]
	period: string | null
	roomId: string | null
	studentIds: string[]
}
