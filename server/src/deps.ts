import type { Pooled } from "./db/database"
import type { Lanes } from "./db/lanes"
import type { Receipts } from "./features/deliveries/receipts"
import type { Log } from "./log"
import type { Clock } from "./ports/clock"
import type { Mailer } from "./ports/mailer"
import type { Live } from "./realtime/live"

/** What every action is handed. */
export interface Deps {
	db: Pooled
	alertDb: Pooled
	bulkDb: Pooled
	lanes: Lanes
	live: Live
	receipts: Receipts
	mailer: Mailer
	clock: Clock
	log: Log
	importProgram: URL
	publicUrl: string
	hasPushRelay: boolean
}
