import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useServices } from "../../contexts/ServicesContext"
import { useStores } from "../../contexts/StoresContext"
import { useLargeText } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { useAction } from "../../hooks/useAction"
import { Button } from "../ui/Button"
import { Message } from "../ui/Message"

type Props = { path: string; params?: object; fileName: string }

export function ExportButtons({ path, params, fileName }: Props): ReactElement {
	const { device } = useServices()
	const { api } = useStores()
	const largeText = useLargeText()
	const fetchAs = (format: string): Promise<string> => api.get(`${path}/${format}`, { params, responseType: "text" })

	const print = useAction(async () => device.files.print(await fetchAs("print")))
	const save = useAction(async () => {
		// Decoding drops the BOM, and Excel needs it to read UTF-8.
		const text = (await fetchAs("csv")).replace(/^\uFEFF?/, "\uFEFF")
		await device.files.save({ name: `${fileName}.csv`, mimeType: "text/csv", text })
	})
	const error = print.error ?? save.error

	function handlePress(action: typeof print): void {
		print.reset()
		save.reset()
		void action.run()
	}

	return (
		<>
			{!!error && <Message kind="error" text={error} />}
			<View style={styles.buttons}>
				<Button
					variant="secondary"
					icon="download-outline"
					label="CSV"
					accessibilityLabel="Save as CSV"
					busy={save.busy}
					onPress={() => handlePress(save)}
					style={styles.button}
				/>
				<Button
					icon="print-outline"
					label={largeText ? "Print" : "Print or PDF"}
					busy={print.busy}
					onPress={() => handlePress(print)}
					style={styles.button}
				/>
			</View>
		</>
	)
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.xs },
	button: { flexGrow: 1 },
})
