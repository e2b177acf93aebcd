import { schoolDetailsBody } from "@musterbell/core/contract/setup"
import type { School } from "@musterbell/core/model/school"
import { hasConfirmedDetails } from "@musterbell/core/rules/readiness"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useEffect, useState } from "react"
import { useForm } from "../../hooks/useForm"
import { useSetupChange } from "../../hooks/useSetupChange"
import { DiscardGuard } from "../DiscardGuard"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Message } from "../ui/Message"
import { TextField } from "../ui/TextField"
import { SetupPage } from "./SetupPage"
import { TimeZoneField } from "./TimeZoneField"

export function DetailsForm({ school }: { school: School }): ReactElement {
	const navigation = useNavigation()
	const change = useSetupChange()
	const [saved, setSaved] = useState(false)

	// A new school has the server's zone. The office's own device is the better guess.
	const { timeZone } = hasConfirmedDetails(school) ? school : new Intl.DateTimeFormat().resolvedOptions()
	const form = useForm({ ...school, timeZone }, async (draft) => {
		const details = schoolDetailsBody.parse(draft)
		await change((api, path) => api.put(`${path}/details`, details))
		setSaved(true)
	})

	// Leaves a render after the save, once the guard has stood down.
	useEffect(() => {
		if (saved) navigation.goBack()
	}, [saved, navigation])

	const footer = (
		<>
			{!!form.error && <Message kind="error" text={form.error} />}
			<Button label="Save" busy={form.busy} onPress={form.submit} />
		</>
	)

	return (
		<SetupPage title="School details" footer={footer}>
			<Card>
				<TextField label="School name" autoCapitalize="words" {...form.text("name")} />
				<TextField
					label="Office phone"
					hint="Staff call this when the app has no connection."
					inputMode="tel"
					{...form.text("officePhone")}
				/>
				<TextField
					label="Emergency number"
					hint="Musterbell calls nobody. A real alert shows a button that dials this."
					inputMode="tel"
					{...form.text("emergencyNumber")}
				/>
				<TimeZoneField {...form.field("timeZone")} />
			</Card>
			<DiscardGuard when={form.dirty && !saved} />
		</SetupPage>
	)
}
