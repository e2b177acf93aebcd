import type { CSSProperties, ReactElement } from "react"
import { Field } from "../../components/ui/Field"
import { theme } from "../../helpers/theme"
import type { DateFieldProps } from "../dateField"

export function BrowserDateField({ label, mode, value, onChange, hint, error }: DateFieldProps): ReactElement {
	return (
		<Field label={label} hint={hint} error={error}>
			<input
				type={mode}
				aria-label={label}
				aria-invalid={!!error}
				value={value}
				// With no limit, the year takes six digits.
				max={mode === "date" ? "9999-12-31" : undefined}
				onChange={(event) => onChange(event.target.value)}
				style={{ ...inputStyle, borderColor: error ? theme.colors.red : theme.colors.outline }}
			/>
		</Field>
	)
}

const inputStyle: CSSProperties = {
	appearance: "none",
	boxSizing: "border-box",
	width: "100%",
	minHeight: 52,
	paddingInline: theme.spacing.md,
	borderRadius: theme.radius.md,
	borderWidth: 1,
	borderStyle: "solid",
	outlineColor: theme.colors.brand,
	backgroundColor: theme.colors.surface,
	fontFamily: theme.font.regular,
	fontSize: theme.fontSize.md,
	color: theme.colors.text,
}
