import { Image, type ImageSource } from "expo-image"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import type { Size, Viewport } from "../../helpers/viewport"

export type Picture = {
	size: Size
	image: ImageSource | null
	onImageError?: () => void
	/** Pales the picture, so that its own grey is not taken for a room's. */
	faded?: boolean
}

type Props = Picture & { viewport: Viewport; testID?: string }

export function PlanPicture({
	size,
	image,
	onImageError,
	faded,
	viewport: { x, y, scale },
	testID,
}: Props): ReactElement {
	const place = { left: x, top: y, width: size.width * scale, height: size.height * scale }

	return (
		<View testID={testID} style={[styles.picture, place, faded && styles.faded]}>
			{image && (
				<Image
					key={image.uri}
					source={image}
					accessibilityLabel="Floor plan"
					contentFit="fill"
					// A plan needs a session, so no copy of it is left on a phone's disk.
					cachePolicy="memory"
					allowDownscaling={false}
					onError={onImageError}
					style={StyleSheet.absoluteFill}
				/>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	picture: { position: "absolute" },
	faded: { opacity: 0.55 },
})
