import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import type { IconName } from "./Icon"
import { ListRow } from "./ListRow"
import { Touchable } from "./Touchable"

type Props = {
	label: string
	description?: string
	icon?: IconName
	value: boolean
	onChange: (value: boolean) => void
	divider?: boolean
}

/** The whole row is the switch, so a thumb cannot miss it. */
export function SwitchRow({ label, description, icon, value, onChange, divider }: Props): ReactElement {
	const track = (
		<View style={[styles.track, value && styles.trackOn]}>
			<View style={styles.thumb} />
		</View>
	)
	return (
		<Touchable
			role="switch"
			aria-label={label}
			aria-checked={value}
			accessibilityHint={description}
			onPress={() => onChange(!value)}
		>
			<ListRow title={label} subtitle={description} icon={icon} divider={divider} right={track} />
		</Touchable>
	)
}

const styles = StyleSheet.create({
	track: { width: 52, padding: 3, borderRadius: theme.radius.pill, backgroundColor: theme.colors.outline },
	trackOn: { alignItems: "flex-end", backgroundColor: theme.colors.brand },
	thumb: { width: 26, height: 26, borderRadius: theme.radius.pill, backgroundColor: theme.colors.white },
})
