import type { ReactElement } from "react"
import { Checklist } from "../../components/setup/Checklist"
import { SetupPage } from "../../components/setup/SetupPage"
import { WithRecords } from "../../components/setup/WithRecords"

export function SetupScreen(): ReactElement {
	return (
		<WithRecords title="Setup">
			{(records) => (
				<SetupPage title="Setup" subtitle={records.school.name}>
					<Checklist records={records} />
				</SetupPage>
			)}
		</WithRecords>
	)
}
