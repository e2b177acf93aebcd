import { getDocumentAsync } from "expo-document-picker"
import { File, Paths } from "expo-file-system"
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from "expo-image-picker"
import { printAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import type { Files, PickedFile } from "../device"

export function phoneFiles(): Files {
	return {
		async pickDocuments() {
			const { assets } = await getDocumentAsync({ multiple: true })
			return (assets ?? []).map(toPickedFile)
		},

		async pickImage() {
			const { assets } = await launchImageLibraryAsync({
				mediaTypes: ["images"],
				// An iPhone's photos are HEIC, which the server cannot read.
				preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
			})
			const image = assets?.[0]
			return image ? toPickedFile({ ...image, name: image.fileName ?? "image", size: image.fileSize }) : null
		},

		onDrop: () => () => {},

		async save({ name, mimeType, text }) {
			const file = new File(Paths.cache, name)
			file.create({ overwrite: true })
			file.write(text)
			await shareAsync(file.uri, { mimeType, dialogTitle: name })
		},

		print: (html) =>
			printAsync({ html }).catch((error: { code?: string }) => {
				// iOS reports a tap on Cancel as a failure.
				if (error.code !== "ERR_PRINT_INCOMPLETE") throw error
			}),
	}
}

function toPickedFile(asset: { uri: string; name: string; size?: number; mimeType?: string }): PickedFile {
	const { uri, name, size, mimeType = "application/octet-stream" } = asset
	// React Native's FormData streams a part from its `uri`; the DOM's types do not know of that.
	const part = { uri, name, type: mimeType } as unknown as Blob
	return { name, size, appendTo: (form, field) => form.append(field, part) }
}
