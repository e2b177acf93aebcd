import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useServices } from "../../contexts/ServicesContext"
import { theme } from "../../helpers/theme"
import { BlankSlate } from "../ui/BlankSlate"

export function DropZone({ onPick }: { onPick: () => void }): ReactElement {
	const { device } = useServices()
	return (
		<View style={styles.zone}>
			<BlankSlate
				icon="cloud-upload-outline"
				title={device.kind === "browser" ? "Drop your files here" : "Add your files"}
				message="A CSV or Excel list, or a OneRoster or Clever export. You will see what would change before anything is saved."
				action={{ label: "Choose files", icon: "folder-open-outline", onPress: onPick }}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	zone: {
		borderWidth: 2,
		borderStyle: "dashed",
		borderColor: theme.colors.grey,
		borderRadius: theme.radius.lg,
		backgroundColor: theme.colors.surface,
	},
})
