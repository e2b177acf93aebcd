import { customType } from "drizzle-orm/pg-core"

/** A moment, read and written as the ISO text that the API uses, so a row needs no mapping. */
export const instant = customType<{ data: string; driverData: string }>({
	dataType: () => "timestamp with time zone",
	fromDriver: (value) => new Date(value).toISOString(),
})

export const bytes = customType<{ data: Buffer }>({ dataType: () => "bytea" })
