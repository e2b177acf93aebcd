import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useSchool } from "../../hooks/useSchool"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"

export function RecordLinks(): ReactElement | null {
	const { navigate } = useNavigation()
	const school = useSchool()
	if (!school) return null
	const params = { schoolId: school.id, schoolName: school.name }

	return (
		<Card title="Records" rows>
			<ListRow
				divider
				icon="document-text"
				title="History"
				subtitle="A report of every alert and drill"
				onPress={() => navigate("History", params)}
			/>
			<ListRow
				divider
				icon="clipboard"
				title="Drill log"
				subtitle="The school year, ready to sign"
				onPress={() => navigate("DrillLog", params)}
			/>
		</Card>
	)
}
