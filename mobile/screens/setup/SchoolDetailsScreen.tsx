import type { ReactElement } from "react"
import { DetailsForm } from "../../components/setup/DetailsForm"
import { WithRecords } from "../../components/setup/WithRecords"

export function SchoolDetailsScreen(): ReactElement {
	return <WithRecords title="School details">{({ school }) => <DetailsForm school={school} />}</WithRecords>
}
