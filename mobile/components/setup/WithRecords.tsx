import type { ReactElement } from "react"
import { useSchoolRecords } from "../../hooks/useSchoolRecords"
import type { SchoolRecords } from "../../types/setup"
import { NotLoaded } from "../office/NotLoaded"
import { ErrorState } from "../ui/ErrorState"
import { SetupPage } from "./SetupPage"

type Props = { title: string; children: (records: SchoolRecords) => ReactElement }

/** Stands in for a page of Setup until the school's records are there. */
export function WithRecords({ title, children }: Props): ReactElement {
	const { records, failed, retry } = useSchoolRecords()
	if (records) return children(records)
	return <SetupPage title={title}>{failed ? <ErrorState onRetry={retry} /> : <NotLoaded />}</SetupPage>
}
