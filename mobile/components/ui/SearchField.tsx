import type { ReactElement } from "react"
import { theme } from "../../helpers/theme"
import { IconButton } from "./IconButton"
import { InputBox } from "./InputBox"

type Props = { label: string; value: string; onChangeText: (text: string) => void }

export function SearchField({ label, value, onChangeText }: Props): ReactElement {
	const erase = value !== "" && (
		<IconButton icon="close-circle" label="Erase" color={theme.colors.muted} onPress={() => onChangeText("")} />
	)
	return (
		<InputBox
			role="searchbox"
			aria-label={label}
			placeholder={label}
			icon="search"
			value={value}
			onChangeText={onChangeText}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			right={erase}
		/>
	)
}
