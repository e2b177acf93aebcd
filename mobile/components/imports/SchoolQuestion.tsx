import type { SchoolInFiles } from "@musterbell/core/contract/imports"
import { useState, type ReactElement } from "react"
import { countOf } from "../../helpers/importWords"
import { search } from "../../helpers/search"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"
import { SearchField } from "../ui/SearchField"

type Props = { schools: SchoolInFiles[]; onPick: (id: string) => void }

const mostShown = 30

export function SchoolQuestion({ schools, onPick }: Props): ReactElement {
	const [query, setQuery] = useState("")
	const shown = search(schools, query, ({ id, name }) => `${name} ${id}`).slice(0, mostShown)
	const count = shown.length < schools.length ? `${shown.length} of ${schools.length}` : undefined

	return (
		<Card rows title="Which school is yours?" count={count}>
			{schools.length > mostShown && <SearchField label="Search schools" value={query} onChangeText={setQuery} />}
			{shown.map(({ id, name, students }) => (
				<ListRow
					key={id}
					divider
					icon="business"
					title={/^\d+$/.test(name) ? `School ${name}` : name}
					subtitle={countOf(students, "students")}
					onPress={() => onPick(id)}
				/>
			))}
		</Card>
	)
}
