import type { ImportOutcome, ImportProblem } from "@musterbell/core/contract/imports"
import { dotted } from "@musterbell/core/lib/words"
import type { ReactElement } from "react"
import { listingCount, shortFileName } from "../../helpers/importWords"
import { theme } from "../../helpers/theme"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"
import { ShortList } from "../ui/ShortList"

function renderProblem({ file, row, message }: ImportProblem, index: number): ReactElement {
	const place = dotted(`Row ${row}`, shortFileName(file))
	return <ListRow key={index} divider icon="warning" tint={theme.tints.amberSoft} title={message} subtitle={place} />
}

export function ImportProblems({ problems }: Pick<ImportOutcome, "problems">): ReactElement | null {
	if (problems.count === 0) return null
	return (
		<Card rows title="Problems" count={listingCount(problems)}>
			<ShortList items={problems.first} renderItem={renderProblem} />
		</Card>
	)
}
