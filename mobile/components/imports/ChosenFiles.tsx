import type { ImportedFile } from "@musterbell/core/contract/imports"
import { Fragment, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { fileKindLook, isPartOf, shortFileName } from "../../helpers/importWords"
import { theme } from "../../helpers/theme"
import type { PickedFile } from "../../services/device"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { IconButton } from "../ui/IconButton"
import { ListRow } from "../ui/ListRow"

type Props = {
	uploads: PickedFile[]
	/** What the server found in them. */
	files: ImportedFile[]
	disabled: boolean
	onAdd: () => void
	onRemove: (upload: PickedFile) => void
	onOpen: (file: ImportedFile) => void
}

export function ChosenFiles({ uploads, files, disabled, onAdd, onRemove, onOpen }: Props): ReactElement {
	function renderFile(file: ImportedFile, right?: ReactElement): ReactElement {
		const { title: label, icon } = fileKindLook[file.kind]
		const columns = Object.values(file.columns).join(", ")
		return (
			<ListRow
				key={file.name}
				divider
				icon={icon}
				tint={file.kind === "unknown" || file.kind === "empty" ? theme.tints.amberSoft : undefined}
				title={shortFileName(file.name)}
				subtitle={columns ? `${label}: ${columns}` : label}
				onPress={file.headings.length > 0 && !disabled ? () => onOpen(file) : undefined}
				right={right}
			/>
		)
	}

	function renderUpload(upload: PickedFile): ReactElement {
		const { name } = upload
		const remove = (
			<IconButton icon="close" label={`Remove ${name}`} disabled={disabled} onPress={() => onRemove(upload)} />
		)
		const inside = files.filter((file) => isPartOf(file.name, upload))
		if (inside[0]?.name === name) return renderFile(inside[0], remove)
		const look = inside.some(({ kind }) => kind === "standard") ? fileKindLook.standard : undefined
		return (
			<Fragment key={name}>
				<ListRow divider icon={look?.icon ?? "document"} title={name} subtitle={look?.title} right={remove} />
				<View style={styles.inside}>
					{inside
						.filter(({ kind, headings }) => kind === "empty" || headings.length > 0)
						.map((file) => renderFile(file))}
				</View>
			</Fragment>
		)
	}

	return (
		<Card rows title="Files" count={uploads.length}>
			{uploads.map(renderUpload)}
			<Button label="Add more files" icon="add" variant="quiet" disabled={disabled} onPress={onAdd} />
		</Card>
	)
}

const styles = StyleSheet.create({
	inside: { paddingLeft: theme.spacing.lg },
})
