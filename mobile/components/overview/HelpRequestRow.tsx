import { dotted } from "@musterbell/core/lib/words"
import type { HelpRequest } from "@musterbell/core/model/helpRequest"
import { replyNames } from "@musterbell/core/model/reply"
import { alertNames } from "@musterbell/core/rules/announcement"
import { can } from "@musterbell/core/rules/permissions"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useStores } from "../../contexts/StoresContext"
import { ageOf } from "../../helpers/age"
import { helpLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { useAction } from "../../hooks/useAction"
import { useNow } from "../../hooks/useNow"
import { useSteady } from "../../hooks/useSteady"
import { useUser } from "../../hooks/useUser"
import { DialButton } from "../live/DialButton"
import { Button } from "../ui/Button"
import { ListRow } from "../ui/ListRow"
import { Message } from "../ui/Message"

type Props = { request: HelpRequest; position: number }

const sourceNames = { ...alertNames, injured: replyNames.injured, needAssistance: null }

export const HelpRequestRow = memo(function HelpRequestRow({ request, position }: Props): ReactElement {
	const { api, live } = useStores()
	const mayClear = can(useUser().role, "clearHelp")
	const steady = useSteady(position)
	const age = ageOf(request.openedAt, useNow(10_000))
	const look = helpLook[request.kind]
	const title = dotted(look.label, request.roomName ?? "Location not given")

	const clear = useAction(async () => {
		const cleared = await api.post<HelpRequest>(`/help-requests/${request.id}/clear`)
		live.apply({ name: "help:cleared", schoolId: cleared.schoolId, request: cleared })
	})

	const clearButton = mayClear && (
		<Button
			compact
			variant="secondary"
			label="Clear"
			accessibilityLabel={`Clear ${dotted(title, request.userName)}`}
			busy={clear.busy}
			disabled={!steady}
			onPress={clear.run}
		/>
	)

	return (
		<View>
			<ListRow
				divider
				icon={look.icon}
				tint={look}
				title={title}
				subtitle={dotted(
					request.late && request.isDrill && "Drill",
					sourceNames[request.source],
					request.userName,
					age,
				)}
				right={clearButton}
			/>
			{request.kind === "emergencyCall" && <DialButton compact to="emergency" variant="danger" style={styles.below} />}
			{!!clear.error && (
				<View style={styles.below}>
					<Message kind="error" title="Not cleared." text={clear.error} />
				</View>
			)}
		</View>
	)
})

const styles = StyleSheet.create({ below: { marginBottom: theme.spacing.sm } })
