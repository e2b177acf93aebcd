import type { StudentFigures } from "@musterbell/core/model/report"
import { durationWords } from "@musterbell/core/reports/duration"
import { standingWords } from "@musterbell/core/reports/reportWords"
import type { ReactElement } from "react"
import { View } from "react-native"
import { Card } from "../ui/Card"
import { ProgressBar } from "../ui/ProgressBar"
import { Text } from "../ui/Text"

function verdict({ total, accountedFor, allMs }: StudentFigures): string {
	if (allMs !== null) return `Every student after ${durationWords(allMs)}`
	return total === 0 ? "The roster had no students" : `${total - accountedFor} not accounted for by the end`
}

export function StudentsCard({ students }: { students: StudentFigures }): ReactElement {
	const title = "Students accounted for"
	return (
		<Card title={title} count={`${students.accountedFor} of ${students.total}`}>
			<ProgressBar value={students.accountedFor} total={students.total} />
			<View>
				<Text bold>{verdict(students)}</Text>
				<Text variant="small" muted>
					{standingWords(students)}
				</Text>
			</View>
		</Card>
	)
}
