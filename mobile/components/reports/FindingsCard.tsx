import type { Findings } from "@musterbell/core/reports/findings"
import type { ReactElement } from "react"
import { Card } from "../ui/Card"
import { EmptyRow } from "../ui/EmptyRow"
import { ListRow } from "../ui/ListRow"
import { ShortList } from "../ui/ShortList"
import { Text } from "../ui/Text"
import { LatePill } from "./LatePill"

export function FindingsCard({ title, rows, whenNone }: Findings): ReactElement {
	return (
		<Card rows title={title} count={rows.length || undefined}>
			{rows.length === 0 && <EmptyRow text={whenNone} />}
			<ShortList
				items={rows}
				renderItem={({ id, subject, detail, result, late }) => (
					<ListRow key={id} divider title={subject} subtitle={detail} right={late && <LatePill />}>
						{!!result && <Text variant="small">{result}</Text>}
					</ListRow>
				)}
			/>
		</Card>
	)
}
