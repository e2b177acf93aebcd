import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { useStore } from "zustand"
import { Logo } from "../components/Logo"
import { Text } from "../components/ui/Text"
import { useStores } from "../contexts/StoresContext"
import { useTextScale } from "../contexts/TextScale"
import { widestWord } from "../helpers/textFit"
import { theme } from "../helpers/theme"
import { useWide } from "../hooks/useWide"
import type { TabName } from "../types/navigation"
import { TabButton } from "./TabButton"

const RAIL_WORDS = 64

/** Along the bottom of a phone, and down the side of a desk's screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
	const wide = useWide()
	const { width } = useWindowDimensions()
	const textScale = useTextScale()
	const inAlert = useStore(useStores().live, ({ schools }) => Object.values(schools).some(({ alert }) => alert))
	// Along the bottom the labels grow together, until the longest fills its share of the bar.
	const share = width / state.routes.length - theme.spacing.xxs
	const maxScale = share / widestWord(state.routeNames.join(" "), theme.fontSize.xs)

	const buttons = state.routes.map(({ key, name }, index) => (
		<TabButton
			key={key}
			name={name as TabName}
			active={index === state.index}
			urgent={name === "Alert" && inAlert}
			maxScale={wide ? undefined : maxScale}
			onPress={() => navigation.navigate(name)}
			style={!wide && styles.share}
		/>
	))

	if (!wide) {
		return (
			<View
				role="tablist"
				style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
			>
				{buttons}
			</View>
		)
	}
	return (
		<View
			role="navigation"
			style={[styles.rail, { width: theme.spacing.xl + RAIL_WORDS * textScale, paddingTop: insets.top }]}
		>
			<ScrollView>
				<View style={styles.brand}>
					<Logo size={44} />
					<Text variant="caption" bold>
						Musterbell
					</Text>
				</View>
				<View role="tablist" style={styles.column}>
					{buttons}
				</View>
			</ScrollView>
		</View>
	)
}

const edge = { borderColor: theme.colors.border, backgroundColor: theme.colors.surface }

const styles = StyleSheet.create({
	bar: { ...edge, flexDirection: "row", borderTopWidth: 1 },
	share: { flex: 1 },
	rail: { ...edge, borderRightWidth: 1 },
	brand: { alignItems: "center", gap: theme.spacing.xxs, paddingVertical: theme.spacing.md },
	column: { gap: theme.spacing.xxs },
})
