export interface School {
	id: string
	districtId: string
	name: string
	subscriptionActive: boolean
	officePhone: string | null
	emergencyNumber: string
	/** An IANA name, such as America/Chicago. */
	timeZone: string
}
