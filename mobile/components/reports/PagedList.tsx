import { pageSize } from "@musterbell/core/contract/paging"
import { groupBy } from "@musterbell/core/lib/groupBy"
import { useIsFocused } from "@react-navigation/native"
import { Fragment, type ReactElement } from "react"
import { FlatList } from "react-native"
import useSWRInfinite from "swr/infinite"
import { useAction } from "../../hooks/useAction"
import { useConnection } from "../../hooks/useConnection"
import { useLiveEvent } from "../../hooks/useLiveEvent"
import { useRefreshOnReturn } from "../../hooks/useRefreshOnReturn"
import type { ApiError } from "../../services/apiError"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Message } from "../ui/Message"
import { screenStyles } from "../ui/Screen"
import { Waiting } from "./Waiting"

type Props<Item> = {
	path: string
	timeOf: (item: Item) => string
	/** Items with the same heading share a card. */
	headingOf: (item: Item) => string
	renderItem: (item: Item) => ReactElement
	empty: ReactElement
}

/** A list from the server that runs newest first, a page at a time. */
export function PagedList<Item extends { id: string }>(props: Props<Item>): ReactElement {
	const { path, timeOf, headingOf, renderItem, empty } = props
	const { data, error, isValidating, size, setSize, mutate } = useSWRInfinite<Item[], ApiError>(pathAfter, {
		revalidateOnMount: true,
	})
	const refresh = useAction(() => mutate())
	// Offline, the screen's own strip says so, and the list is fetched again on return.
	const offline = useConnection().status === "offline"
	const isShown = useIsFocused()
	useRefreshOnReturn(mutate)
	useLiveEvent(({ name }) => isShown && name === "alert:ended" && mutate())

	function pathAfter(_index: number, previous: Item[] | null): string | null {
		if (!previous) return path
		const last = previous[pageSize - 1]
		return last ? `${path}?before=${timeOf(last)}&beforeId=${last.id}` : null
	}

	if (!data) return <Waiting error={error} isValidating={isValidating} mutate={mutate} />

	const failure = error && (
		<Message
			kind="warning"
			text={error.message}
			action={{ label: "Try again", onPress: refresh.run, busy: isValidating }}
		/>
	)
	const wantsOlder = size > data.length
	const older = data.at(-1)?.length === pageSize && (
		<Button
			variant="secondary"
			label="Show older"
			busy={wantsOlder && isValidating}
			onPress={() => setSize(data.length + 1)}
		/>
	)

	return (
		<FlatList
			tabIndex={0}
			data={[...groupBy(data.flat(), headingOf)]}
			keyExtractor={([heading]) => heading}
			renderItem={({ item: [heading, items] }) => (
				<Card rows title={heading}>
					{items.map((item) => (
						<Fragment key={item.id}>{renderItem(item)}</Fragment>
					))}
				</Card>
			)}
			ListHeaderComponent={(!wantsOlder && !offline && failure) || null}
			ListEmptyComponent={empty}
			ListFooterComponent={(wantsOlder && failure) || older || null}
			refreshing={refresh.busy}
			onRefresh={refresh.run}
			contentContainerStyle={screenStyles.content}
		/>
	)
}
