import { staffBody } from "@musterbell/core/contract/setup"
import type { StaffMember } from "@musterbell/core/model/staffMember"
import { type Role, roleNames, schoolRoles } from "@musterbell/core/model/user"
import type { ReactElement } from "react"
import { roomChoices } from "../../helpers/choices"
import { staffEffects } from "../../helpers/deleteEffects"
import { useRecordForm } from "../../hooks/useRecordForm"
import { useUser } from "../../hooks/useUser"
import type { RecordSheetProps } from "../../types/setup"
import { ChoiceGroup } from "../ui/ChoiceGroup"
import { TextField } from "../ui/TextField"
import { EndDateField } from "./EndDateField"
import { PickField } from "./PickField"
import { RecordSheet } from "./RecordSheet"

const blank: Pick<StaffMember, "name" | "email" | "role" | "homeRoomId" | "endDate"> = {
	name: "",
	email: "",
	role: "staff",
	homeRoomId: null,
	endDate: null,
}

const roleOptions = schoolRoles.map((role) => ({ value: role, label: roleNames[role] }))

const roleHints: Partial<Record<Role, string>> = {
	staff: "Sends alerts, replies and takes attendance.",
	nurse: "Is also told of every medical request.",
	schoolAdmin: "Also watches the map, ends alerts, runs drills and changes Setup.",
}

export function StaffSheet(props: RecordSheetProps<StaffMember>): ReactElement {
	const { record: member, records } = props
	const user = useUser()
	const form = useRecordForm("users", staffBody, member ?? blank, props)
	const willSignOut = !!member?.lastSeenAt && member.id !== user.id && form.draft.email !== member.email

	return (
		<RecordSheet
			form={form}
			saved={member && { name: member.name, deleteEffects: () => staffEffects(member, records, user.id) }}
		>
			<TextField
				label="Name"
				autoCapitalize="words"
				autoCorrect={false}
				autoComplete="off"
				autoFocus={!member}
				{...form.text("name")}
			/>
			<TextField
				label="E-mail"
				hint={
					willSignOut
						? "A new address signs them out and clears their password. Invite them again afterwards."
						: undefined
				}
				inputMode="email"
				autoCapitalize="none"
				autoCorrect={false}
				autoComplete="off"
				{...form.text("email")}
			/>
			<ChoiceGroup label="Role" options={roleOptions} hint={roleHints[form.draft.role]} {...form.field("role")} />
			<PickField label="Home room" none="No room" choices={roomChoices(records)} {...form.field("homeRoomId")} />
			<EndDateField timeZone={records.school.timeZone} {...form.field("endDate")} />
		</RecordSheet>
	)
}
