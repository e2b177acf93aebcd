import type { Gap } from "@musterbell/core/model/readiness"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { type RecordNoun, recordNouns } from "../../helpers/recordNouns"
import { theme } from "../../helpers/theme"
import { BlankSlate } from "../ui/BlankSlate"

type Props = { noun: RecordNoun; gap?: Gap; onAdd: () => void }

export function NoRecords({ noun, gap, onAdd }: Props): ReactElement {
	const navigation = useNavigation()
	const { icon, many, advice } = recordNouns[noun]

	if (gap) {
		const back = { label: "Done", onPress: navigation.goBack }
		return <BlankSlate icon="checkmark" tint={theme.tints.greenSoft} title="Nothing left to fix here" action={back} />
	}

	const action =
		noun === "floors"
			? { label: "Add the first floor", onPress: onAdd }
			: { label: "Import from a file", onPress: () => navigation.navigate("Import") }
	return <BlankSlate icon={icon} title={`No ${many} yet`} message={advice} action={action} />
}
