import { counted, dotted } from "@musterbell/core/lib/words"
import type { DrillLog } from "@musterbell/core/model/report"
import { schoolYearName } from "@musterbell/core/reports/schoolYear"
import { alertNames } from "@musterbell/core/rules/announcement"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { alertLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { Card } from "../ui/Card"
import { BlankSlate } from "../ui/BlankSlate"
import { Pill } from "../ui/Pill"
import { ShortList } from "../ui/ShortList"
import { Text } from "../ui/Text"
import { IncidentRow } from "./IncidentRow"

export function DrillLogCards({ log: { year, drills, totals } }: { log: DrillLog }): ReactElement {
	if (drills.length === 0) {
		return (
			<BlankSlate
				icon="clipboard-outline"
				title={`No drills in ${schoolYearName(year)}`}
				message="Each drill enters the log when it ends."
			/>
		)
	}

	return (
		<>
			<Card title={`School year ${schoolYearName(year)}`} count={counted(drills.length, "drill")}>
				<View style={styles.totals}>
					{totals.map(({ type, count }) => (
						<Pill
							key={type}
							tint={alertLook[type]}
							icon={alertLook[type].icon}
							label={`${count} ${alertNames[type]}`}
						/>
					))}
				</View>
			</Card>
			<Card rows title="Drills held">
				<ShortList
					items={drills}
					first={40}
					renderItem={({ staff, students, ...drill }) => (
						<IncidentRow key={drill.id} incident={drill}>
							<Text variant="small">
								{dotted(
									`${staff.reached} of ${staff.total} staff`,
									`${students.accountedFor} of ${students.total} students`,
								)}
							</Text>
							<Text variant="small" muted numberOfLines={2}>
								{dotted(`Run by ${drill.senderName}`, dotted(...Object.values(drill.notes)) || "No notes yet")}
							</Text>
						</IncidentRow>
					)}
				/>
			</Card>
		</>
	)
}

const styles = StyleSheet.create({ totals: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.xs } })
