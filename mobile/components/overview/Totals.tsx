import type { Headcount } from "@musterbell/core/live/headcount"
import { isReached, type Delivery } from "@musterbell/core/model/delivery"
import type { Student } from "@musterbell/core/model/student"
import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { tallyWords } from "../../helpers/officeWords"
import { theme } from "../../helpers/theme"
import { SearchList } from "../ui/SearchList"
import { Sheet } from "../ui/Sheet"
import { StaffRow } from "./StaffRow"
import { StatCard } from "./StatCard"
import { StudentsSheet } from "./StudentsSheet"

type Props = { staff: Delivery[]; students: Student[]; count: Headcount }

/** The two headline figures. Each opens the names behind it. */
export function Totals({ staff, students, count: { school, entries } }: Props): ReactElement {
	const [open, setOpen] = useState<"staff" | "students" | null>(null)
	const reached = staff.filter(isReached).length
	const handleClose = (): void => setOpen(null)

	return (
		<View style={styles.totals}>
			<StatCard
				label="Staff reached"
				value={reached}
				total={staff.length}
				restLabel="not reached"
				onPress={() => setOpen("staff")}
			/>
			<StatCard
				label="Students marked"
				value={school.total - school.unmarked}
				total={school.total}
				restLabel="not yet marked"
				onPress={() => setOpen("students")}
			/>
			<Sheet
				visible={open === "staff"}
				title="All staff"
				subtitle={`${reached} of ${staff.length} reached`}
				onClose={handleClose}
				scroll={false}
			>
				<SearchList
					label="Search staff"
					items={staff}
					keyOf={({ userId }) => userId}
					textOf={({ userName }) => userName}
					renderItem={(delivery) => <StaffRow delivery={delivery} />}
					emptyText="Waiting for devices to answer…"
				/>
			</Sheet>
			{open === "students" && (
				<StudentsSheet
					title="All students"
					subtitle={tallyWords(school)}
					students={students.map((student) => ({ ...student, entry: entries.get(student.id) }))}
					onClose={handleClose}
				/>
			)}
		</View>
	)
}

const styles = StyleSheet.create({ totals: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm } })
