import { type KeyboardEvent, type ReactElement, useEffect, useRef } from "react"
import { Platform, View, type ViewProps } from "react-native"

const steps: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 }

function radiosIn(group: unknown): HTMLElement[] {
	if (Platform.OS !== "web" || !(group instanceof HTMLElement)) return []
	return [...group.querySelectorAll<HTMLElement>("[role=radio]")]
}

function leaveOneTabStop(radios: HTMLElement[]): void {
	const focused = radios.find((radio) => radio === document.activeElement)
	const stop = focused ?? radios.find((radio) => radio.matches("[aria-checked=true]")) ?? radios[0]
	for (const radio of radios) radio.tabIndex = radio === stop ? 0 : -1
}

/**
 * In a browser, the radios inside are one Tab stop, and the arrow keys move among them.
 * Only Space or Enter chooses, since moving off Missing would say that the student is found.
 */
export function RadioGroup(props: ViewProps): ReactElement {
	const group = useRef<View>(null)
	useEffect(() => leaveOneTabStop(radiosIn(group.current)))

	function handleKeyDown(event: KeyboardEvent): void {
		const radios = radiosIn(event.currentTarget)
		const index = radios.findIndex((radio) => radio === event.target)
		const step = steps[event.key]
		if (event.key === "Tab") leaveOneTabStop(radios)
		if (!step || index < 0 || event.altKey || event.metaKey) return
		event.preventDefault()
		radios.at((index + step) % radios.length)?.focus()
	}
	const keyboard: object = { onKeyDown: handleKeyDown, onBlur: () => leaveOneTabStop(radiosIn(group.current)) }

	return <View ref={group} role="radiogroup" {...keyboard} {...props} />
}
