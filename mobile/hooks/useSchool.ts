import type { School } from "@musterbell/core/model/school"
import { use } from "react"
import { useStore } from "zustand"
import { SchoolContext } from "../contexts/SchoolContext"
import { useStores } from "../contexts/StoresContext"
import { useDirectory } from "./useDirectory"

export function useSchool(): School | undefined {
	const schoolId = use(SchoolContext)
	const inDistrict = useStore(useStores().district, ({ schools }) => schools?.find(({ id }) => id === schoolId))
	return useDirectory()?.school ?? inDistrict
}
