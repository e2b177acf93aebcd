import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme, type Tone } from "../../helpers/theme"
import { Icon, type IconName } from "./Icon"

type Props = { icon: IconName; tone?: Tone; size?: number }

export function IconDisc({ icon, tone = theme.tones.brandSoft, size = 40 }: Props): ReactElement {
	return (
		<View style={[styles.disc, { width: size, height: size, backgroundColor: tone.fill }]}>
			<Icon name={icon} size={Math.round(size * 0.54)} color={tone.ink} />
		</View>
	)
}

const styles = StyleSheet.create({
	disc: { alignItems: "center", justifyContent: "center", borderRadius: theme.radius.pill },
})
