/** Whether one member of staff has heard of one alert, and where they are. */
export interface Delivery {
	alertId: string
	userId: string
	userName: string
	roomId: string | null
	hasDevice: boolean
	deliveredAt: string | null
	openedAt: string | null
	emailedAt: string | null
}

/** An e-mail does not count: only the person's device, or their own act, shows that they know. */
export function isReached({ deliveredAt, openedAt }: Pick<Delivery, "deliveredAt" | "openedAt">): boolean {
	return deliveredAt !== null || openedAt !== null
}
