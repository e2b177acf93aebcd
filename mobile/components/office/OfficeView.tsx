import { can } from "@musterbell/core/rules/permissions"
import { type ReactElement, type ReactNode, useCallback, useState } from "react"
import { useTextScale } from "../../contexts/TextScale"
import { useSchool } from "../../hooks/useSchool"
import { useUser } from "../../hooks/useUser"
import { useWatch } from "../../hooks/useWatch"
import { useWide } from "../../hooks/useWide"
import { EndAlertSheet } from "../alerts/EndAlertSheet"
import { AlertStrip } from "../live/AlertStrip"
import { LivePill } from "../live/LivePill"
import { OfflineStrip } from "../live/OfflineStrip"
import { Screen } from "../ui/Screen"
import { AlertBar } from "./AlertBar"
import { NotLoaded } from "./NotLoaded"
import { OfficePanes, type ViewName } from "./OfficePanes"

type Props = {
	view: ViewName
	/** Chooses the view, where the app's own tabs do not. */
	tabs?: ReactNode
	onBack?: () => void
}

/** With larger text the bar could take half the screen, so a desk then gets the phone's strip. */
const barTextLimit = 1.5

/** One school's map or overview, at either width. Each control shows only to a role that may use it. */
export function OfficeView({ view, tabs, onBack }: Props): ReactElement {
	const watch = useWatch()
	const wide = useWide()
	const school = useSchool()
	const alert = watch?.live.alert
	const [endingId, setEndingId] = useState<string>()
	const handleEnd = useCallback(() => setEndingId(alert?.id), [alert?.id])
	const onEnd = can(useUser().role, "endAlert") ? handleEnd : undefined
	const barFits = useTextScale() <= barTextLimit && wide
	const bar = barFits && alert ? <AlertBar alert={alert} onBack={onBack} onEnd={onEnd} /> : undefined

	return (
		<Screen
			title={view}
			subtitle={school?.name}
			onBack={onBack}
			right={<LivePill />}
			header={bar}
			strips={
				<>
					{!bar && <AlertStrip />}
					<OfflineStrip />
				</>
			}
			footer={!wide && tabs}
			scroll={!watch}
		>
			{/* Each alert starts afresh: on its own floor, with the whole plan in sight. */}
			{watch ? (
				<OfficePanes key={alert?.id} view={view} watch={watch} tabs={tabs} onEnd={bar ? undefined : onEnd} />
			) : (
				<NotLoaded />
			)}
			{alert && alert.id === endingId && <EndAlertSheet alert={alert} onClose={() => setEndingId(undefined)} />}
		</Screen>
	)
}
