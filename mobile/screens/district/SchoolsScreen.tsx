import type { DistrictReadiness } from "@musterbell/core/contract/district"
import { dotted } from "@musterbell/core/lib/words"
import { useFocusEffect } from "@react-navigation/native"
import { type ReactElement, useCallback, useState } from "react"
import { FlatList } from "react-native"
import useSWR from "swr"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import { KeptAnswers } from "../../components/district/KeptAnswers"
import { SchoolSummary } from "../../components/district/SchoolSummary"
import { LivePill } from "../../components/live/LivePill"
import { OfflineStrip } from "../../components/live/OfflineStrip"
import { BlankSlate } from "../../components/ui/BlankSlate"
import { ErrorState } from "../../components/ui/ErrorState"
import { LoadingState } from "../../components/ui/LoadingState"
import { Screen, screenStyles } from "../../components/ui/Screen"
import { SearchField } from "../../components/ui/SearchField"
import { useStores } from "../../contexts/StoresContext"
import { graverFirst } from "../../helpers/alertsInForce"
import { alertAt } from "../../helpers/districtRows"
import { search } from "../../helpers/search"
import { useAction } from "../../hooks/useAction"
import { useUser } from "../../hooks/useUser"

const SEARCH_FROM = 8

export function SchoolsScreen(): ReactElement {
	const { district, live } = useStores()
	const { districtName } = useUser()
	const { schools, failed } = useStore(district)
	// Each card follows its own counts, so a reply draws one card again and not the list.
	const alerts = useStore(
		live,
		useShallow((state) => schools?.map((school) => alertAt(school, state.schools[school.id]))),
	)
	const [query, setQuery] = useState("")
	const { data: readiness, mutate: refreshReadiness } = useSWR<DistrictReadiness>("/district/readiness", {
		revalidateOnMount: false,
	})
	const load = useCallback(() => {
		void refreshReadiness()
		return district.refresh()
	}, [district, refreshReadiness])
	const refresh = useAction(load)
	useFocusEffect(useCallback(() => void load(), [load]))

	const rows = (schools ?? [])
		.map((school, index) => ({ key: school.id, school, alert: alerts?.[index] ?? null }))
		.sort((a, b) => graverFirst(a.alert, b.alert))
	const inAlert = rows.filter(({ alert }) => alert).length

	function renderEmpty(): ReactElement {
		if (schools)
			return <BlankSlate icon="search" title="No school matches" message="Check the spelling, or type fewer letters." />
		return failed && !refresh.busy ? (
			<ErrorState title="The schools did not load" onRetry={refresh.run} />
		) : (
			<LoadingState />
		)
	}

	return (
		<Screen
			title="Schools"
			subtitle={dotted(inAlert > 0 && `${inAlert} of ${rows.length} in alert`, districtName)}
			right={<LivePill />}
			strips={
				<>
					<OfflineStrip />
					<KeptAnswers />
				</>
			}
			scroll={false}
		>
			<FlatList
				data={search(rows, query, ({ school }) => school.name)}
				renderItem={({ item }) => <SchoolSummary school={item.school} readiness={readiness?.[item.key]} />}
				ListHeaderComponent={
					rows.length >= SEARCH_FROM ? (
						<SearchField label="Search schools" value={query} onChangeText={setQuery} />
					) : null
				}
				ListEmptyComponent={renderEmpty()}
				refreshing={refresh.busy}
				onRefresh={refresh.run}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={screenStyles.content}
			/>
		</Screen>
	)
}
