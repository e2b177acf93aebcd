import type { Alert } from "@musterbell/core/model/alert"
import { useNavigation } from "@react-navigation/native"
import { classesWithEdits, type Draft } from "../stores/drafts"
import { useDraft } from "./useDraft"

/** A pre-marked sheet stays so only if the person has worked on it. */
export function useOpenAttendance(alert: Alert): (as?: Partial<Pick<Draft, "classId" | "preMarked">>) => void {
	const navigation = useNavigation()
	const [, revise] = useDraft(alert.incidentId)

	return (as) => {
		revise((draft) => ({ preMarked: draft.preMarked && classesWithEdits(draft).length > 0, ...as }))
		navigation.navigate("Attendance")
	}
}
