import { emptyLiveState, type LiveState } from "@musterbell/core/live/liveState"
import type { Notice } from "@musterbell/core/model/notice"
import { phonesMustStayQuiet } from "@musterbell/core/rules/notices"
import { can } from "@musterbell/core/rules/permissions"
import { createStore, type StoreApi } from "zustand/vanilla"
import { type Banner, endedBanner, messageBanner, standingBanners, toBanner } from "../helpers/banners"
import type { Device } from "../services/device"
import { rememberedKeys } from "../services/rememberedKeys"
import type { AlarmStore } from "./alarm"
import type { BaseStores } from "./base"
import { confirmedSchools } from "./confirmedSchools"

type Tapped = Pick<Banner, "key" | "kind" | "schoolId">

interface NoticesState {
	/** Most urgent first. */
	banners: Banner[]
	/** A notice that was tapped, until its screen has been opened. */
	toOpen: Tapped | null
}

export interface NoticesStore extends StoreApi<NoticesState> {
	/** Raises a notice that the live state does not hold. */
	show(notice: Notice): void
	/** Raises a message of the app's own, without a sound. */
	tell(words: Pick<Notice, "title" | "body">): void
	hasShown(key: string): boolean
	dismiss(...keys: string[]): void
	/** Asks for the screen of a notice that was tapped. */
	open(notice: Tapped): void
	/** That screen is showing. */
	opened(): void
}

const isListedTogether = ({ kind }: Tapped): boolean => kind === "help" || kind === "missing"
const wordsOf = (banners: Banner[]): string => banners.map(({ key, title, body }) => key + title + body).join()

export function startNotices(base: BaseStores, device: Pick<Device, "isHandheld">, alarm: AlarmStore): NoticesStore {
	const { live, user } = base
	const store = createStore<NoticesState>(() => ({ banners: [], toOpen: null }))
	const dismissed = rememberedKeys(base.storage, `musterbell.dismissed.${user.id}`)
	const shown = new Set<string>()
	let raised: Banner[] = []

	function ownSchool({ schools } = live.getState()): LiveState {
		return schools[user.schoolId ?? ""] ?? emptyLiveState
	}

	async function redraw(): Promise<void> {
		await dismissed.loaded
		const { alert } = ownSchool()
		if (alert && !alert.isDrill) raised = raised.filter(({ kind }) => kind !== "drillReminder")

		const all = [...standingBanners(confirmedSchools(live), user), ...raised]
		const distinct = new Map(all.map((banner) => [banner.key, banner]))
		const banners = [...distinct.values()].filter(({ key }) => !dismissed.has(key))
		if (wordsOf(banners) === wordsOf(store.getState().banners)) return
		store.setState({ banners })

		const mustStayQuiet = device.isHandheld() && phonesMustStayQuiet(alert)
		if (!mustStayQuiet && banners.some(({ key, tone }) => tone === "chime" && !shown.has(key))) alarm.chime()
		for (const { key } of banners) shown.add(key)
	}

	function keepRaised(wanted: (banner: Banner) => boolean): void {
		raised = raised.filter(wanted)
		void redraw()
	}

	function raise(banner: Banner): void {
		raised = [banner, ...raised.filter(({ key }) => key !== banner.key)]
		void redraw()
	}

	function dismiss(...keys: string[]): void {
		dismissed.add(...keys)
		void redraw()
	}

	base.onStop(
		live.subscribe((now, before) => {
			const { alert, lastEnded } = ownSchool(now)
			// Now that the server has spoken, the live state says which of the pushed notices still stand.
			keepRaised(({ kind }) => kind === "drillReminder" || kind === "message" || (kind === "alertEnded" && !alert))
			if (lastEnded && ownSchool(before).alert && !can(user.role, "endAlert")) raise(endedBanner(lastEnded, user))
		}),
	)
	base.onStop(
		live.onEvent((event) => {
			if (event.name === "drill:changed") keepRaised(({ key }) => !key.includes(event.drillId))
		}),
	)

	return {
		...store,
		show: (notice) => raise(toBanner(notice)),
		tell: (words) => raise(messageBanner(base.newId(), words)),
		hasShown: (key) => shown.has(key) || dismissed.has(key),
		dismiss,
		open(notice) {
			store.setState({ toOpen: notice })
			// The screen that opens lists the others too. A call to make stays, with its dial button.
			const listed = isListedTogether(notice) ? store.getState().banners.filter(isListedTogether) : []
			if (notice.kind !== "emergencyCall") dismiss(notice.key, ...listed.map(({ key }) => key))
		},
		opened: () => store.setState({ toOpen: null }),
	}
}
