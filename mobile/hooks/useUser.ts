import type { Me } from "@musterbell/core/model/user"
import { useStore } from "zustand"
import { useStores } from "../contexts/StoresContext"

export function useUser(): Me {
	const { session, user } = useStores()
	// At sign-out the session empties a moment before the screens go.
	return useStore(session, (state) => state.user ?? user)
}
