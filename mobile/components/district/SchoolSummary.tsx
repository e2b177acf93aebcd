import type { DistrictSchool } from "@musterbell/core/contract/district"
import type { Readiness } from "@musterbell/core/model/readiness"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"
import { useStores } from "../../contexts/StoresContext"
import { useLargeText } from "../../contexts/TextScale"
import { isServed, withNews } from "../../helpers/districtRows"
import { theme } from "../../helpers/theme"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { IconDisc } from "../ui/IconDisc"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"
import { SchoolStatus } from "./SchoolStatus"

type Props = { school: DistrictSchool; readiness?: Readiness }

export function SchoolSummary({ school: listed, readiness }: Props): ReactElement {
	const { navigate } = useNavigation()
	const { id: schoolId, name } = listed
	const news = useStore(useStores().live, ({ schools }) => schools[schoolId])
	const school = withNews(listed, news)
	const served = isServed(school)
	const stacked = useLargeText()

	return (
		<View role="group" aria-label={name}>
			<Card style={[styles.card, !stacked && styles.row]}>
				<Touchable
					disabled={!served}
					accessibilityHint="Opens its map and overview"
					onPress={() => navigate("School", { schoolId })}
					style={[styles.summary, !stacked && styles.fill]}
				>
					<View style={styles.head}>
						<Text variant="heading" style={styles.fill}>
							{name}
						</Text>
						{served && <Icon name="chevron-forward" size={20} color={theme.colors.muted} />}
					</View>
					<SchoolStatus school={school} readiness={readiness} />
				</Touchable>
				{served && (
					<Touchable
						aria-label={`Send alert to ${name}`}
						onPress={() => navigate("SendAlert", { schoolId })}
						style={[styles.send, stacked ? styles.below : styles.beside]}
					>
						<IconDisc icon="megaphone" tint={theme.tints.redSoft} />
						<Text variant="caption" bold color={theme.tints.redSoft.ink}>
							Send
						</Text>
					</Touchable>
				)}
			</Card>
		</View>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: "row" },
	card: { gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
	summary: { gap: theme.spacing.xs, padding: theme.spacing.md, paddingRight: theme.spacing.sm },
	head: { flexDirection: "row", alignItems: "center" },
	fill: { flex: 1 },
	send: {
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: theme.spacing.sm,
		borderColor: theme.colors.sunken,
	},
	beside: { gap: 2, borderLeftWidth: 1 },
	below: { flexDirection: "row", gap: theme.spacing.xs, paddingVertical: theme.spacing.xs, borderTopWidth: 1 },
})
