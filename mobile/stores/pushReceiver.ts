import type { Notice } from "@musterbell/core/model/notice"
import { alertKey } from "@musterbell/core/rules/notices"
import { within } from "../helpers/within"
import type { PushGateway } from "../services/pushGateway"
import type { AlarmTrigger } from "./alarmTrigger"
import type { BaseStores } from "./base"
import type { NoticesStore } from "./notices"

const SERVER_TIMEOUT_MS = 1500

export function startPushReceiver(
	base: BaseStores,
	gateway: PushGateway,
	trigger: AlarmTrigger,
	notices: NoticesStore,
): void {
	const { live } = base

	/** A device that knows of an alert's end has no use for word of its start. */
	function isOldNews({ key, schoolId }: Notice): boolean {
		const school = live.getState().schools[schoolId]
		const latest = school?.alert ?? school?.lastEnded
		const known = latest ? [alertKey(latest), alertKey({ ...latest, status: "active" })] : []
		return notices.hasShown(key) || known.includes(key)
	}

	/** A push may be stale, so the server is asked first. If it is out of reach, the push is all that we have. */
	async function receive(notice: Notice): Promise<void> {
		if (notice.kind === "drillReminder") return notices.show(notice)
		if (isOldNews(notice) || (await within(SERVER_TIMEOUT_MS, live.refresh(notice.schoolId), false))) return
		if (notice.kind !== "alert" || trigger.soundOnce(notice)) notices.show(notice)
	}

	function open(notice: Notice): void {
		if (notice.kind === "alert") trigger.markSounded(notice.key)
		notices.open(notice)
	}

	base.onStop(gateway.onReceive((notice, { tapped }) => (tapped ? open(notice) : void receive(notice))))
}
