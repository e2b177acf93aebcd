import type { AlertType } from "@musterbell/core/model/alert"
import { alertName } from "@musterbell/core/rules/alertName"
import { useSchool } from "./useSchool"
import { useUser } from "./useUser"

interface SendWords {
	/** "Shelter drill at Alder Creek Middle" */
	subject: string
	/** "at Alder Creek Middle", for someone who could be sending to any school. */
	where: string
}

export function useSendWords(send: { type: AlertType; isDrill?: boolean }): SendWords {
	const { schoolId } = useUser()
	const school = useSchool()
	const where = school && !schoolId ? `at ${school.name}` : ""
	return { subject: `${alertName(send)} ${where}`.trim(), where }
}
