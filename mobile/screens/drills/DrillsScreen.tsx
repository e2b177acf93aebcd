import type { Drill } from "@musterbell/core/model/drill"
import { can } from "@musterbell/core/rules/permissions"
import { type ReactElement, useState } from "react"
import { useStore } from "zustand"
import { DrillList } from "../../components/drills/DrillList"
import { DrillSheet } from "../../components/drills/DrillSheet"
import { LivePill } from "../../components/live/LivePill"
import { Strips } from "../../components/live/Strips"
import { Button } from "../../components/ui/Button"
import { ErrorState } from "../../components/ui/ErrorState"
import { LoadingState } from "../../components/ui/LoadingState"
import { Screen } from "../../components/ui/Screen"
import { useStores } from "../../contexts/StoresContext"
import { useAction } from "../../hooks/useAction"
import { useConnection } from "../../hooks/useConnection"
import { useSchool } from "../../hooks/useSchool"
import { useUser } from "../../hooks/useUser"

export function DrillsScreen(): ReactElement {
	const store = useStores().drills
	const { drills, failed } = useStore(store)
	const { status } = useConnection()
	const school = useSchool()
	const manages = can(useUser().role, "manageSchool")
	const refresh = useAction(store.refresh)
	const [form, setForm] = useState<{ drill?: Drill } | null>(null)

	function renderList(): ReactElement {
		if (drills && school)
			return <DrillList drills={drills} onEdit={manages ? (drill) => setForm({ drill }) : undefined} />
		const isStuck = (failed || status === "offline") && !refresh.busy
		return isStuck ? <ErrorState title="The drills did not load" onRetry={refresh.run} /> : <LoadingState />
	}

	return (
		<Screen
			title="Drills"
			subtitle={school?.name}
			right={<LivePill />}
			strips={<Strips />}
			footer={manages && school && <Button icon="add" label="Schedule a drill" onPress={() => setForm({})} />}
			refreshing={refresh.busy}
			onRefresh={refresh.run}
		>
			{renderList()}
			{form && school && <DrillSheet drill={form.drill} timeZone={school.timeZone} onClose={() => setForm(null)} />}
		</Screen>
	)
}
