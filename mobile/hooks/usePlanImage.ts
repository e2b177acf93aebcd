import type { Floor } from "@musterbell/core/model/floor"
import type { ImageSource } from "expo-image"
import { useEffect, useState } from "react"
import { useStores } from "../contexts/StoresContext"
import { useImageSource } from "./useImageSource"

type PlanImage = { image: ImageSource | null; failed: boolean; onError: () => void; retry: () => void }

/** A floor's picture. One that failed is tried again when the connection comes back. */
export function usePlanImage({ planImageUrl }: Floor): PlanImage {
	const { connection } = useStores()
	const [failedUrl, setFailedUrl] = useState<string | null>(null)
	const failed = planImageUrl !== null && failedUrl === planImageUrl
	const image = useImageSource(failed ? null : planImageUrl, setFailedUrl)

	useEffect(() => connection.onCatchUp(() => setFailedUrl(null)), [connection])

	return {
		image,
		failed,
		onError: () => setFailedUrl(planImageUrl),
		retry: () => setFailedUrl(null),
	}
}
