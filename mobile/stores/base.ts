import type { Me } from "@musterbell/core/model/user"
import type { Api } from "../services/api"
import type { KeyValueStorage } from "../services/device"
import type { Realtime } from "../services/realtime"
import { type Connection, startConnection } from "./connection"
import { type Deliveries, startDeliveries } from "./deliveries"
import { type Directories, startDirectory } from "./directory"
import { type District, startDistrict } from "./district"
import { createListeners } from "./listeners"
import { type Live, startLive } from "./live"
import { createRefetch, type Refetch } from "./refetch"
import { type Sending, startSending } from "./sending"
import type { Session } from "./session"

export interface StoreParts {
	session: Session
	realtime: Realtime
	storage: KeyValueStorage
	newId: () => string
}

/** What lasts from one sign-in to its sign-out. */
export interface SignIn extends Omit<StoreParts, "realtime"> {
	api: Api
	token: string
	/** As they were at sign-in. Their id, role and school hold throughout; `session` has the rest as it is now. */
	user: Me
	onStop(cleanUp: () => void): void
}

export interface Connected extends SignIn {
	connection: Connection
	refetch: Refetch
}

export interface BaseStores extends Connected {
	live: Live
	deliveries: Deliveries
	directory: Directories
	district: District
	sending: Sending
	stop(): void
}

/** The stores that every feature builds on. Call it while someone is signed in. */
export function startBaseStores({ realtime, ...parts }: StoreParts): BaseStores {
	const { api, token, user } = parts.session.getState()
	if (!token || !user) throw new Error("Nobody is signed in.")

	const stopping = createListeners()
	const signIn = { ...parts, api, token, user, onStop: stopping.listen }
	const connection = startConnection(signIn, realtime)
	const connected = { ...signIn, connection, refetch: createRefetch(signIn, connection) }
	const live = startLive(connected)

	// The office may have changed the person's role, or the room that their alert will name.
	const refreshMe = (): void => void connected.refetch("/me", parts.session.setUser)
	connection.onCatchUp(refreshMe)
	connection.onEvent(({ name }) => name === "live:stale" && user.schoolId && refreshMe())

	return {
		...connected,
		live,
		deliveries: startDeliveries(connected, live),
		directory: startDirectory(connected, live),
		district: startDistrict(connected, live),
		sending: startSending(connected, live),
		stop: stopping.tell,
	}
}
