import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { useStore } from "zustand"
import { useStores } from "../../contexts/StoresContext"
import { useTextScale } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { NoticeBanner } from "./NoticeBanner"

const BANNER_WIDTH = 440

/** The most urgent banners, as many as fit side by side. The last of them counts the rest. */
export function NoticeBanners({ brief }: { brief: boolean }): ReactElement {
	const banners = useStore(useStores().notices, (state) => state.banners)
	const fitting = Math.max(1, Math.floor(useWindowDimensions().width / useTextScale() / BANNER_WIDTH))
	const inView = banners.slice(0, fitting)

	return (
		<View style={styles.row}>
			{inView.map((banner) => (
				<NoticeBanner
					key={banner.key}
					banner={banner}
					brief={brief}
					more={banner === inView.at(-1) ? banners.length - inView.length : 0}
				/>
			))}
		</View>
	)
}

const styles = StyleSheet.create({ row: { flexGrow: 1, flexShrink: 1, flexDirection: "row", gap: theme.spacing.xs } })
