import type { DrillLog } from "@musterbell/core/model/report"
import { drillLogFileName } from "@musterbell/core/reports/reportWords"
import { schoolYearName } from "@musterbell/core/reports/schoolYear"
import { type ReactElement, useState } from "react"
import useSWR from "swr"
import { DrillLogCards } from "../../components/reports/DrillLogCards"
import { ExportButtons } from "../../components/reports/ExportButtons"
import { Strips } from "../../components/live/Strips"
import { Waiting } from "../../components/reports/Waiting"
import { Button } from "../../components/ui/Button"
import { PickerSheet } from "../../components/ui/PickerSheet"
import { Screen } from "../../components/ui/Screen"
import { useAction } from "../../hooks/useAction"
import { useRefreshOnReturn } from "../../hooks/useRefreshOnReturn"
import type { ScreenProps } from "../../types/navigation"

export function DrillLogScreen({ route, navigation }: ScreenProps<"DrillLog">): ReactElement {
	const { schoolId, schoolName } = route.params
	const [year, setYear] = useState<string>()
	const [choosing, setChoosing] = useState(false)
	const path = `/schools/${schoolId}/drill-log`
	const { data: log, ...request } = useSWR<DrillLog>(year ? `${path}?year=${year}` : path)
	const refresh = useAction(() => request.mutate())
	useRefreshOnReturn(request.mutate)

	function handlePick(picked: string): void {
		setYear(picked)
		setChoosing(false)
	}

	return (
		<Screen
			title="Drill log"
			subtitle={schoolName}
			onBack={navigation.goBack}
			right={
				log &&
				log.years.length > 1 && (
					<Button
						compact
						variant="secondary"
						trailingIcon="chevron-down"
						label={schoolYearName(log.year)}
						accessibilityLabel={`School year ${schoolYearName(log.year)}`}
						onPress={() => setChoosing(true)}
					/>
				)
			}
			strips={<Strips />}
			footer={
				log &&
				log.drills.length > 0 && (
					<ExportButtons path={path} params={{ year: log.year }} fileName={drillLogFileName(log)} />
				)
			}
			refreshing={refresh.busy}
			onRefresh={refresh.run}
		>
			{log ? <DrillLogCards log={log} /> : <Waiting {...request} />}
			{log && choosing && (
				<PickerSheet
					title="School year"
					options={log.years.map((each) => ({ value: `${each}`, label: schoolYearName(each) }))}
					selected={[`${log.year}`]}
					onPick={handlePick}
					onClose={() => setChoosing(false)}
				/>
			)}
		</Screen>
	)
}
