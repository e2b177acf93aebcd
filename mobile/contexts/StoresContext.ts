import { createContext } from "react"
import type { Stores } from "../stores/signedIn"
import { useProvided } from "./useProvided"

export const StoresContext = createContext<Stores | null>(null)

export function useStores(): Stores {
	return useProvided(StoresContext, "a signed-in person's stores")
}
