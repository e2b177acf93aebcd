import { roleNames } from "@musterbell/core/model/user"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useNarrow } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { useSchool } from "../../hooks/useSchool"
import { useUser } from "../../hooks/useUser"
import { Card } from "../ui/Card"
import { IconDisc } from "../ui/IconDisc"
import { Text } from "../ui/Text"

export function ProfileCard(): ReactElement {
	const user = useUser()
	const narrow = useNarrow()
	const workplace = useSchool()?.name ?? user.districtName

	return (
		<Card style={styles.card}>
			{!narrow && <IconDisc icon="person" tint={theme.tints.brand} size={56} />}
			<View style={styles.words}>
				<Text variant="heading">{user.name}</Text>
				<Text variant="small">{`${roleNames[user.role]} · ${workplace}`}</Text>
				<Text variant="small" muted>
					{user.email}
				</Text>
			</View>
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center" },
	words: { flex: 1 },
})
