import type { Floor } from "@musterbell/core/model/floor"
import type { ImageSource } from "expo-image"
import { useEffect, useMemo, useState } from "react"
import { useStores } from "../contexts/StoresContext"

type PlanImage = { image: ImageSource | null; failed: boolean; onError: () => void; retry: () => void }

/** A floor's picture. One that failed is tried again when the connection comes back. */
export function usePlanImage({ planImageUrl }: Floor): PlanImage {
	const { api, connection } = useStores()
	const [failedUrl, setFailedUrl] = useState<string | null>(null)
	// In a browser expo-image fetches again whenever its source is a new object.
	const source = useMemo(() => (planImageUrl ? api.imageSource(planImageUrl) : null), [api, planImageUrl])
	const failed = planImageUrl !== null && failedUrl === planImageUrl

	useEffect(() => connection.onCatchUp(() => setFailedUrl(null)), [connection])

	return {
		image: failed ? null : source,
		failed,
		onError: () => setFailedUrl(planImageUrl),
		retry: () => setFailedUrl(null),
	}
}
