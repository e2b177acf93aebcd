import { bigserial, pgTable, timestamp } from "drizzle-orm/pg-core"
import { bytes } from "../columns"

/** Where @socket.io/postgres-adapter puts an event that is too large for NOTIFY. */
export const socketAttachments = pgTable("socket_io_attachments", {
	id: bigserial({ mode: "number" }).primaryKey(),
	createdAt: timestamp({ withTimezone: true }).defaultNow(),
	payload: bytes(),
})
