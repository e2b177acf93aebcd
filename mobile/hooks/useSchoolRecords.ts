import type { StaffMember } from "@musterbell/core/model/staffMember"
import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useMemo } from "react"
import useSWR from "swr"
import { useSchoolId } from "../contexts/SchoolContext"
import { useStores } from "../contexts/StoresContext"
import type { SchoolRecords } from "../types/setup"
import { useDirectory } from "./useDirectory"

/** Checked each time the screen comes into view, since another administrator may have changed them. */
export function useSchoolRecords(): { records: SchoolRecords | undefined; failed: boolean; retry: () => void } {
	const schoolId = useSchoolId()
	const { live } = useStores()
	const directory = useDirectory()
	const { data: staff, error, isValidating, mutate } = useSWR<StaffMember[]>(`/schools/${schoolId}/users`)

	// Live state carries the directory's version, so the roster itself is fetched only if it has changed.
	const check = useCallback(() => void Promise.all([mutate(), live.refresh(schoolId)]), [mutate, live, schoolId])
	useFocusEffect(check)

	const records = useMemo(() => directory && staff && { ...directory, staff }, [directory, staff])
	return { records, failed: !!error && !isValidating, retry: check }
}
