import type { ImportOutcome } from "@musterbell/core/contract/imports"
import { useState, type ReactElement } from "react"
import { shortFileName } from "../../helpers/importWords"
import { theme } from "../../helpers/theme"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"

const shownAtFirst = 5

export function ImportProblems({ problems: { count, first } }: Pick<ImportOutcome, "problems">): ReactElement | null {
	const [expanded, setExpanded] = useState(false)
	const shown = expanded ? first : first.slice(0, shownAtFirst)
	if (count === 0) return null

	return (
		<Card rows title="Problems" count={shown.length < count ? `First ${shown.length} of ${count}` : count}>
			{shown.map(({ file, row, message }, index) => (
				<ListRow
					key={index}
					divider
					icon="warning"
					tint={theme.tints.amberSoft}
					title={`${shortFileName(file)}, row ${row}`}
					subtitle={message}
				/>
			))}
			{shown.length < first.length && <Button label="Show more" variant="quiet" onPress={() => setExpanded(true)} />}
		</Card>
	)
}
