import { getDocumentAsync } from "expo-document-picker"
import type { Files, PickedFile } from "../device"

export function browserFiles(): Files {
	return {
		pickDocuments: () => pick({ multiple: true }),

		pickImage: async () => (await pick({ type: "image/*" }))[0] ?? null,

		onDrop(handler) {
			const listening = new AbortController()
			const { signal } = listening
			const handleDrop = (event: DragEvent): void => {
				// Left alone, the browser would leave the app to open the file.
				event.preventDefault()
				const files = Array.from(event.dataTransfer?.files ?? [], toPickedFile)
				if (files.length > 0) handler(files)
			}
			window.addEventListener("dragover", (event) => event.preventDefault(), { signal })
			window.addEventListener("drop", handleDrop, { signal })
			return () => listening.abort()
		},

		async save({ name, mimeType, text }) {
			const link = document.createElement("a")
			link.href = URL.createObjectURL(new Blob([text], { type: mimeType }))
			link.download = name
			link.click()
			URL.revokeObjectURL(link.href)
		},

		async print(html) {
			const frame = document.createElement("iframe")
			// The page may open the print dialog, and may run no script.
			frame.setAttribute("sandbox", "allow-same-origin allow-modals")
			frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden"
			frame.title = "Page to print"
			frame.srcdoc = html
			await new Promise((loaded) => {
				frame.onload = loaded
				document.body.append(frame)
			})
			frame.contentWindow?.addEventListener("afterprint", () => frame.remove())
			frame.contentWindow?.print()
		},
	}
}

async function pick(options: { multiple?: boolean; type?: string }): Promise<PickedFile[]> {
	const { output } = await getDocumentAsync({ ...options, base64: false })
	return Array.from(output ?? [], toPickedFile)
}

function toPickedFile(file: File): PickedFile {
	return { name: file.name, size: file.size, appendTo: (form, field) => form.append(field, file) }
}
