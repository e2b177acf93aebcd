import type { ImageSource } from "expo-image"
import { useEffect, useMemo, useState } from "react"
import { Platform } from "react-native"
import { useStores } from "../contexts/StoresContext"

/** A phone's images share a cache. In a browser each would download its own copy, so one is made for them all. */
const needsCopy = Platform.OS === "web"

/** A picture that needs a session, downloaded once however many images show it. */
export function useImageSource(path: string | null, onFailed: (path: string) => void): ImageSource | null {
	const { api } = useStores()
	const [copy, setCopy] = useState<{ path: string; source: ImageSource } | null>(null)
	const remote = useMemo(() => (path ? api.imageSource(path) : null), [api, path])

	useEffect(() => {
		if (!path || !needsCopy) return
		const download = new AbortController()
		const { signal } = download
		api.get<Blob>(path, { responseType: "blob", timeout: 0, signal }).then(
			(picture) => {
				const uri = URL.createObjectURL(picture)
				signal.addEventListener("abort", () => URL.revokeObjectURL(uri))
				setCopy({ path, source: { uri } })
			},
			() => signal.aborted || onFailed(path),
		)
		return () => {
			download.abort()
			setCopy(null)
		}
	}, [api, path, onFailed])

	if (!needsCopy) return remote
	return copy?.path === path ? copy.source : null
}
