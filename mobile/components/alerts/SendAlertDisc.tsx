import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Icon } from "../ui/Icon"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"

const { fill, ink } = theme.tints.red

export function SendAlertDisc({ size, onPress }: { size: number; onPress: () => void }): ReactElement {
	return (
		<View style={styles.stage}>
			<View style={styles.halo}>
				<Touchable aria-label="Send alert" onPress={onPress} style={[styles.disc, { width: size, minHeight: size }]}>
					<Icon name="megaphone" size={size / 4} color={ink} />
					<Text variant="display" center color={ink}>
						Send alert
					</Text>
				</Touchable>
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	stage: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
	halo: { padding: theme.spacing.md, borderRadius: theme.radius.pill, backgroundColor: `${fill}22` },
	disc: {
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing.xxs,
		borderRadius: theme.radius.pill,
		backgroundColor: fill,
		...theme.focusRing,
	},
})
