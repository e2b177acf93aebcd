import type { ReadinessLine } from "@musterbell/core/model/readiness"
import { can } from "@musterbell/core/rules/permissions"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { someOf } from "../../helpers/someOf"
import { gapLook } from "../../helpers/gaps"
import { useUser } from "../../hooks/useUser"
import { ListRow } from "../ui/ListRow"

/** Leads to its fix, for someone who may make it. */
export function GapRow({ line: { gap, count, names } }: { line: ReadinessLine }): ReactElement {
	const { navigate } = useNavigation()
	const { role } = useUser()
	const look = gapLook[gap]
	const isAboutSchool = gap === "noNurse" || gap === "detailsNotConfirmed"

	function handlePress(): void {
		if (gap === "detailsNotConfirmed") navigate("SchoolDetails")
		else if (gap === "roomsNotDrawn") navigate("Rooms", { gap })
		else if (gap === "studentsInNoClass") navigate("Students", { gap })
		else navigate("Staff", { gap })
	}

	return (
		<ListRow
			divider
			icon={look.icon}
			tint={look}
			title={isAboutSchool ? look.label : `${look.label} · ${count}`}
			subtitle={names.length > 0 ? someOf(names, count) : look.fix}
			onPress={can(role, "manageSchool") ? handlePress : undefined}
		/>
	)
}
