import type { Report } from "@musterbell/core/model/report"
import { findingsOf } from "@musterbell/core/reports/findings"
import { reportFileName } from "@musterbell/core/reports/reportWords"
import type { ReactElement } from "react"
import useSWR from "swr"
import { ExportButtons } from "../../components/reports/ExportButtons"
import { FindingsCard } from "../../components/reports/FindingsCard"
import { NotesCard } from "../../components/reports/NotesCard"
import { StaffCard } from "../../components/reports/StaffCard"
import { Strips } from "../../components/live/Strips"
import { StudentsCard } from "../../components/reports/StudentsCard"
import { SummaryCard } from "../../components/reports/SummaryCard"
import { TimelineCard } from "../../components/reports/TimelineCard"
import { Waiting } from "../../components/reports/Waiting"
import { Screen } from "../../components/ui/Screen"
import { useAction } from "../../hooks/useAction"
import type { ScreenProps } from "../../types/navigation"

export function ReportScreen({ route, navigation }: ScreenProps<"Report">): ReactElement {
	const path = `/incidents/${route.params.incidentId}/report`
	const { data: report, ...request } = useSWR<Report>(path)
	const refresh = useAction(() => request.mutate())

	return (
		<Screen
			title="Report"
			subtitle={report?.schoolName}
			onBack={navigation.goBack}
			strips={<Strips />}
			footer={report && <ExportButtons path={path} fileName={reportFileName(report)} />}
			refreshing={refresh.busy}
			onRefresh={refresh.run}
		>
			{report ? (
				<>
					<SummaryCard incident={report} />
					<StaffCard staff={report.staff} />
					<StudentsCard students={report.students} />
					<NotesCard incident={report} onSaved={(notes) => request.mutate({ ...report, notes })} />
					{Object.values(findingsOf(report)).map((findings) => (
						<FindingsCard key={findings.title} {...findings} />
					))}
					<TimelineCard report={report} />
				</>
			) : (
				<Waiting {...request} />
			)}
		</Screen>
	)
}
