import { can } from "@musterbell/core/rules/permissions"
import { hasConfirmedDetails } from "@musterbell/core/rules/readiness"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { useDirectory } from "../../hooks/useDirectory"
import { useUser } from "../../hooks/useUser"
import { PasswordSheet } from "../settings/PasswordSheet"
import { Message } from "../ui/Message"

/** Leads someone who came by invitation to a password, and a new school's office to Setup. It never covers Send alert. */
export function FirstSteps(): ReactElement {
	const { navigate } = useNavigation()
	const { role, hasPassword } = useUser()
	const directory = useDirectory()
	const [choosing, setChoosing] = useState(false)
	const isNewSchool = !!directory && (!hasConfirmedDetails(directory.school) || directory.rooms.length === 0)

	return (
		<>
			{!hasPassword && (
				<Message
					kind="warning"
					icon="key"
					title="You have no password yet."
					text="You need one to sign in on your other devices."
					action={{ label: "Choose a password", onPress: () => setChoosing(true) }}
				/>
			)}
			{isNewSchool && can(role, "manageSchool") && (
				<Message
					kind="info"
					icon="construct"
					title="Your school is not set up yet."
					text="A checklist leads you to a first drill."
					action={{ label: "Open Setup", onPress: () => navigate("Setup") }}
				/>
			)}
			{choosing && (
				<PasswordSheet
					title="Choose a password"
					onSaved={() => setChoosing(false)}
					onClose={() => setChoosing(false)}
				/>
			)}
		</>
	)
}
