import { useId, useState, type ReactElement } from "react"
import { theme } from "../../helpers/theme"
import { Field } from "./Field"
import { IconButton } from "./IconButton"
import { InputBox, type InputProps } from "./InputBox"

type Props = InputProps & {
	label: string
	value: string
	hint?: string
	error?: string | null
	password?: boolean
	/** Shows how much of `maxLength` is used. */
	counter?: boolean
}

export function TextField({ label, hint, error, password, counter, ...input }: Props): ReactElement {
	const [revealed, setRevealed] = useState(false)
	const noteId = useId()
	const note = error || hint

	const reveal = password && (
		<IconButton
			icon={revealed ? "eye-off-outline" : "eye-outline"}
			label={revealed ? "Hide what is typed" : "Show what is typed"}
			color={theme.colors.muted}
			onPress={() => setRevealed(!revealed)}
		/>
	)
	const secrecy: InputProps = password ? { secureTextEntry: !revealed, autoCapitalize: "none", autoCorrect: false } : {}

	return (
		<Field
			label={label}
			hint={hint}
			error={error}
			noteId={noteId}
			counter={counter ? `${input.value.length} / ${input.maxLength}` : ""}
		>
			<InputBox
				aria-label={label}
				aria-describedby={note ? noteId : undefined}
				accessibilityHint={note}
				invalid={!!error}
				right={reveal}
				{...secrecy}
				{...input}
			/>
		</Field>
	)
}
