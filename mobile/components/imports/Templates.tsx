import { importKinds, type ImportKind } from "@musterbell/core/contract/imports"
import type { ReactElement } from "react"
import { useServices } from "../../contexts/ServicesContext"
import { importTemplates } from "../../helpers/importTemplates"
import { fileKindLook } from "../../helpers/importWords"
import { useAction } from "../../hooks/useAction"
import { Card } from "../ui/Card"
import { IconButton } from "../ui/IconButton"
import { ListRow } from "../ui/ListRow"
import { Message } from "../ui/Message"

export function Templates(): ReactElement {
	const { device } = useServices()
	// With a byte-order mark, Excel saves the filled-in file as UTF-8 again.
	const save = useAction((kind: ImportKind) =>
		device.files.save({ name: `${kind}.csv`, mimeType: "text/csv", text: `\uFEFF${importTemplates[kind].join()}\r\n` }),
	)

	return (
		<>
			<Card rows title="No export? Fill in a template">
				{importKinds.map((kind) => (
					<ListRow
						key={kind}
						divider
						icon={fileKindLook[kind].icon}
						title={fileKindLook[kind].title}
						subtitle={importTemplates[kind].join(", ")}
						right={
							<IconButton
								outlined
								icon="download-outline"
								label={`Save the ${kind} template`}
								onPress={() => save.run(kind)}
							/>
						}
					/>
				))}
			</Card>
			{!!save.error && <Message kind="error" text={save.error} />}
		</>
	)
}
