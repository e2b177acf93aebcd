import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { checklist, type StepName } from "../../helpers/checklist"
import { recordNouns } from "../../helpers/recordNouns"
import { theme } from "../../helpers/theme"
import { useLive } from "../../hooks/useLive"
import { useOpenPlan } from "../../hooks/useOpenPlan"
import type { SchoolRecords } from "../../types/setup"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import type { IconName } from "../ui/Icon"
import { ListRow } from "../ui/ListRow"
import { ProgressBar } from "../ui/ProgressBar"

interface StepLink {
	title: string
	icon: IconName
	open: () => void
	/** The button while this step is next, which may take a shorter way than `open`. */
	next: string
	start?: () => void
}

/** Both the way through a first set-up and, afterwards, Setup's menu. */
export function Checklist({ records }: { records: SchoolRecords }): ReactElement {
	const { navigate } = useNavigation()
	const openPlan = useOpenPlan()
	const latestAlert = useLive(({ alert, lastEnded }) => alert ?? lastEnded)
	const steps = checklist(records, latestAlert)
	const doneCount = steps.filter(({ done }) => done).length
	const openImport = (): void => navigate("Import")

	const links: Record<StepName, StepLink> = {
		details: {
			title: "School details",
			icon: "call",
			open: () => navigate("SchoolDetails"),
			next: "confirm the details",
		},
		floors: { ...recordNouns.floors, open: () => navigate("Floors"), next: "add a floor plan", start: openPlan },
		rooms: { ...recordNouns.rooms, open: () => navigate("Rooms"), next: "draw the rooms", start: openPlan },
		users: { ...recordNouns.users, open: () => navigate("Staff"), next: "import your staff", start: openImport },
		students: {
			...recordNouns.students,
			open: () => navigate("Students"),
			next: "import your students",
			start: openImport,
		},
		classes: { ...recordNouns.classes, open: () => navigate("Classes"), next: "add the classes" },
		invitations: {
			title: "Invitations",
			icon: "mail",
			open: () => navigate("Staff", { gap: "neverSignedIn" }),
			next: "invite your staff",
		},
		drill: {
			title: "First drill",
			icon: "calendar",
			open: () => navigate("SendAlert", { schoolId: records.school.id, isDrill: true }),
			next: "run a drill",
		},
	}
	const [next] = steps.filter(({ done }) => !done).map(({ name }) => links[name])

	return (
		<>
			{next && (
				<Card title="Get ready for a first drill" count={`${doneCount} of ${steps.length} done`}>
					<ProgressBar value={doneCount} total={steps.length} />
					<Button label={`Next: ${next.next}`} trailingIcon="arrow-forward" onPress={next.start ?? next.open} />
				</Card>
			)}
			<Card rows>
				{steps.map(({ name, done, status }, index) => (
					<ListRow
						key={name}
						divider={index > 0}
						icon={done ? "checkmark" : links[name].icon}
						tint={done ? theme.tints.greenSoft : undefined}
						title={links[name].title}
						subtitle={status}
						accessibilityLabel={`${links[name].title}: ${done ? "done" : "to do"}. ${status}`}
						onPress={links[name].open}
					/>
				))}
			</Card>
			<Card rows>
				<ListRow
					icon="cloud-upload"
					title="Import"
					subtitle="Students, staff, rooms and classes, from a spreadsheet or your student system"
					onPress={openImport}
				/>
			</Card>
		</>
	)
}
