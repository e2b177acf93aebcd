import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme, type Tint } from "../../helpers/theme"
import { Icon, type IconName } from "./Icon"

type Props = { icon: IconName; tint?: Tint; size?: number }

export function IconDisc({ icon, tint = theme.tints.brandSoft, size = 40 }: Props): ReactElement {
	return (
		<View style={[styles.disc, { width: size, height: size, backgroundColor: tint.fill }]}>
			<Icon name={icon} size={Math.round(size * 0.54)} color={tint.ink} />
		</View>
	)
}

const styles = StyleSheet.create({
	disc: { alignItems: "center", justifyContent: "center", borderRadius: theme.radius.pill },
})
