import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme, type Tint } from "../../helpers/theme"
import { Chip } from "./Chip"
import { Field } from "./Field"
import type { IconName } from "./Icon"
import { RadioGroup } from "./RadioGroup"

type Props<Value> = {
	label: string
	options: readonly { value: Value; label: string; icon?: IconName; tint?: Tint }[]
	value: Value | null | undefined
	onChange: (value: Value) => void
	stacked?: boolean
	hint?: string
	error?: string | null
}

export function ChoiceGroup<Value>(props: Props<Value>): ReactElement {
	const { label, options, value, onChange, stacked, hint, error } = props
	return (
		<Field label={label} hint={hint} error={error}>
			<RadioGroup aria-label={label} style={[styles.choices, !stacked && styles.wrapped]}>
				{options.map((option) => (
					<Chip
						key={String(option.value)}
						role="radio"
						label={option.label}
						icon={option.icon}
						tint={option.tint}
						selected={option.value === value}
						onPress={() => onChange(option.value)}
					/>
				))}
			</RadioGroup>
		</Field>
	)
}

const styles = StyleSheet.create({
	choices: { gap: theme.spacing.xs },
	wrapped: { flexDirection: "row", flexWrap: "wrap" },
})
