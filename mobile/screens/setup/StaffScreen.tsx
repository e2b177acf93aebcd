import { dotted } from "@musterbell/core/lib/words"
import type { StaffMember } from "@musterbell/core/model/staffMember"
import { roleNames } from "@musterbell/core/model/user"
import { hasGap, hasNurse } from "@musterbell/core/rules/readiness"
import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { InviteSheet } from "../../components/setup/InviteSheet"
import { RecordList } from "../../components/setup/RecordList"
import { StaffSheet } from "../../components/setup/StaffSheet"
import { WithRecords } from "../../components/setup/WithRecords"
import { IconButton } from "../../components/ui/IconButton"
import { Pill } from "../../components/ui/Pill"
import { labelsOf, roomChoices } from "../../helpers/choices"
import { inviteTitle, inviteVerb, staffBadges } from "../../helpers/staffWords"
import { theme } from "../../helpers/theme"
import { useTimeZone } from "../../hooks/useTimeZone"
import type { ScreenProps } from "../../types/navigation"
import type { SchoolRecords } from "../../types/setup"

export function StaffScreen({ route }: ScreenProps<"Staff">): ReactElement {
	const timeZone = useTimeZone()
	const [inviting, setInviting] = useState<StaffMember[] | null>(null)

	function renderInviteButton(member: StaffMember): ReactElement | null {
		if (!member.hearingGap) return null
		return (
			<IconButton
				outlined
				icon="mail-outline"
				label={`${inviteVerb([member])} ${member.name}`}
				color={theme.colors.brand}
				onPress={() => setInviting([member])}
			/>
		)
	}

	function renderBadges(member: StaffMember): ReactElement | null {
		const badges = staffBadges(member, timeZone)
		if (badges.length === 0) return null
		return (
			<View style={styles.badges}>
				{badges.map((badge) => (
					<Pill key={badge.label} label={badge.label} icon={badge.icon} tint={badge} />
				))}
			</View>
		)
	}

	function renderList(records: SchoolRecords): ReactElement {
		const gap = route.params?.gap
		const staffGap = gap === "noNurse" ? undefined : gap
		const roomName = labelsOf(roomChoices(records))
		const shown = records.staff.filter((member) => !staffGap || hasGap(member, staffGap))
		const toInvite = gap === "noRoom" ? [] : shown.filter((member) => hasGap(member, staffGap ?? "neverSignedIn"))
		const inviteAll = { label: inviteTitle(toInvite), icon: "mail", onPress: () => setInviting(toInvite) } as const

		return (
			<RecordList
				noun="users"
				records={records}
				gap={hasNurse(records.staff) ? staffGap : gap}
				items={shown}
				nameOf={({ name }) => name}
				detailOf={({ role, homeRoomId, email }) =>
					`${dotted(roleNames[role], roomName(homeRoomId) ?? "No room")}\n${email}`
				}
				extrasOf={(member) => ({ right: renderInviteButton(member), children: renderBadges(member) })}
				Sheet={StaffSheet}
				onAdded={(member) => !member.hasEnded && setInviting([member])}
				action={toInvite.length > 0 ? inviteAll : undefined}
			/>
		)
	}

	return (
		<>
			<WithRecords title="Staff">{renderList}</WithRecords>
			{inviting && <InviteSheet people={inviting} onClose={() => setInviting(null)} />}
		</>
	)
}

const styles = StyleSheet.create({
	badges: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.xxs, paddingTop: theme.spacing.xxs },
})
