import type { ReactElement, ReactNode } from "react"
import { useSchool } from "../../hooks/useSchool"
import { useWatch, type Watch } from "../../hooks/useWatch"
import { useWide } from "../../hooks/useWide"
import { AlertStrip } from "../live/AlertStrip"
import { LivePill } from "../live/LivePill"
import { OfflineStrip } from "../live/OfflineStrip"
import { DeskMap } from "../map/DeskMap"
import { PhoneMap } from "../map/PhoneMap"
import { Overview } from "../overview/Overview"
import { Screen } from "../ui/Screen"
import { AlertBar } from "./AlertBar"
import { NotLoaded } from "./NotLoaded"

export type ViewName = "Map" | "Overview"

type Props = { view: ViewName; onBack?: () => void; footer?: ReactNode }

/** One school's map or overview, at either width. Each control shows only to a role that may use it. */
export function OfficeView({ view, onBack, footer }: Props): ReactElement {
	const watch = useWatch()
	const wide = useWide()
	const school = useSchool()
	const alert = watch?.live.alert

	return (
		<Screen
			title={view}
			subtitle={school?.name}
			onBack={onBack}
			right={<LivePill />}
			header={wide && alert ? <AlertBar alert={alert} onBack={onBack} /> : undefined}
			strips={
				<>
					{!(wide && alert) && <AlertStrip />}
					<OfflineStrip />
				</>
			}
			footer={footer}
			scroll={!watch || (view === "Overview" && !wide)}
		>
			{/* Each alert starts afresh: on its own floor, with the whole plan in sight. */}
			{watch ? <Body key={alert?.id} view={view} watch={watch} /> : <NotLoaded />}
		</Screen>
	)
}

function Body({ view, watch }: { view: ViewName; watch: Watch }): ReactElement {
	const wide = useWide()
	const overview = view === "Overview" ? <Overview watch={watch} /> : undefined
	return wide ? <DeskMap watch={watch} beside={overview} /> : (overview ?? <PhoneMap watch={watch} />)
}
