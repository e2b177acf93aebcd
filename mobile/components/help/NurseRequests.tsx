export function NurseRequests(): null {
	return null
}
