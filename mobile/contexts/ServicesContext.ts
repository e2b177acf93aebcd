import { createContext } from "react"
import type { Api } from "../services/api"
import type { Device } from "../services/device"
import type { Session } from "../stores/session"
import { useProvided } from "./useProvided"

interface Services {
	api: Api
	device: Device
	session: Session
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
	return useProvided(ServicesContext, "the services")
}
