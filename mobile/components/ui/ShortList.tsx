import { useState, type ReactElement } from "react"
import { Button } from "./Button"

type Props<Item> = {
	items: readonly Item[]
	/** Gives each row its key. */
	renderItem: (item: Item, index: number) => ReactElement
	/** How many show before anyone asks for more. */
	first?: number
}

const step = 50

/** The first rows of a list inside a card, so that a long one does not bury the cards below it. */
export function ShortList<Item>({ items, renderItem, first = 5 }: Props<Item>): ReactElement {
	const [asked, setAsked] = useState(0)
	const hidden = items.length - first - asked

	return (
		<>
			{items.slice(0, first + asked).map(renderItem)}
			{hidden > 0 && (
				<Button
					compact
					variant="quiet"
					trailingIcon="chevron-down"
					label={hidden > step ? `Show ${step} more of ${hidden}` : `Show ${hidden} more`}
					onPress={() => setAsked(asked + step)}
				/>
			)}
		</>
	)
}
