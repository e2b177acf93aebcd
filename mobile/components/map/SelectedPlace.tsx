import { useRef, type ReactElement } from "react"
import { View, type LayoutChangeEvent } from "react-native"
import { placeWords } from "../../helpers/officeWords"
import type { LiveMap } from "../../hooks/useLiveMap"
import { Card } from "../ui/Card"
import { IconButton } from "../ui/IconButton"
import { PlaceDetails } from "./PlaceDetails"

type Props = {
	map: LiveMap
	/** Called once, with the card's top, so that it can be scrolled into sight. Key the card by its room. */
	onShow: (top: number) => void
}

export function SelectedPlace({ map: { selected, select }, onShow }: Props): ReactElement | null {
	const shown = useRef(false)
	if (!selected) return null

	function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
		if (!shown.current) onShow(nativeEvent.layout.y)
		shown.current = true
	}

	const close = <IconButton icon="close" label={`Close ${selected.name}`} onPress={() => select(null)} />
	return (
		<View onLayout={handleLayout}>
			<Card rows title={selected.name} count={placeWords(selected)} action={close}>
				<PlaceDetails place={selected} />
			</Card>
		</View>
	)
}
