import type { Directory } from "@musterbell/core/model/directory"
import { use } from "react"
import { useStore } from "zustand"
import { SchoolContext } from "../contexts/SchoolContext"
import { useStores } from "../contexts/StoresContext"

export function useDirectory(): Directory | undefined {
	const schoolId = use(SchoolContext)
	return useStore(useStores().directory, ({ schools }) => (schoolId ? schools[schoolId] : undefined))
}
