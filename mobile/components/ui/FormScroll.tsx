import { type ReactElement, type Ref, useImperativeHandle, useRef } from "react"
import { type LayoutChangeEvent, ScrollView, type ScrollViewProps, type View } from "react-native"
import { theme } from "../../helpers/theme"
import { useFocusedField } from "./KeyboardSafe"

type Props = ScrollViewProps & { ref?: Ref<ScrollView | null> }
/** Every platform has this method, but the types leave it out. */
type Scroller = ScrollView & { getInnerViewRef: () => View | null }

/** Keeps the focused field in sight when the keyboard takes its room. A ScrollView does so only on Android. */
export function FormScroll({ ref, onLayout, onScroll, ...rest }: Props): ReactElement {
	const fieldRef = useFocusedField()
	const scroller = useRef<Scroller>(null)
	const last = useRef({ offset: 0, height: Infinity })
	useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current, [])

	function revealField(): void {
		const content = scroller.current?.getInnerViewRef()
		if (!content) return
		fieldRef.current?.measureLayout(content, (_left, top, _width, height) => {
			const y = Math.min(top, top + height + theme.spacing.xs - last.current.height)
			if (y > last.current.offset) scroller.current?.scrollTo({ y, animated: false })
		})
	}

	function handleLayout(event: LayoutChangeEvent): void {
		const { height } = event.nativeEvent.layout
		if (height < last.current.height) revealField()
		last.current.height = height
		onLayout?.(event)
	}

	return (
		<ScrollView
			ref={scroller}
			keyboardShouldPersistTaps="handled"
			scrollEventThrottle={16}
			onLayout={handleLayout}
			onScroll={(event) => {
				last.current.offset = event.nativeEvent.contentOffset.y
				onScroll?.(event)
			}}
			{...rest}
		/>
	)
}
