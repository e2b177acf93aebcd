import type { Progress } from "@musterbell/core/live/progress"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { ProgressBar } from "../ui/ProgressBar"
import { Text } from "../ui/Text"

export function AlertProgress({ progress: { replyPercent, missingCount } }: { progress: Progress }): ReactElement {
	return (
		<>
			<ProgressBar value={replyPercent} total={100} />
			<View style={styles.figures}>
				<Text variant="small" muted>
					{replyPercent}% replied
				</Text>
				<Text variant="small" bold color={missingCount > 0 ? theme.colors.purple : theme.colors.muted}>
					{missingCount} missing
				</Text>
			</View>
		</>
	)
}

const styles = StyleSheet.create({
	figures: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: theme.spacing.xs },
})
