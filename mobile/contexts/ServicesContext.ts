import { createContext } from "react"
import type { Device } from "../services/device"
import type { Session } from "../stores/session"
import { useProvided } from "./useProvided"

/** What is there whether or not someone is signed in. */
interface Services {
	device: Device
	session: Session
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
	return useProvided(ServicesContext, "the services")
}
