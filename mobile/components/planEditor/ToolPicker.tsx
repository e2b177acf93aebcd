import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import type { Tool } from "../../hooks/useSketch"
import { Icon, type IconName } from "../ui/Icon"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"

const tools: { tool: Tool; label: string; icon: IconName }[] = [
	{ tool: "rectangle", label: "Rectangle", icon: "square-outline" },
	{ tool: "shape", label: "Shape", icon: "analytics-outline" },
	{ tool: "move", label: "Move", icon: "move" },
]

export function ToolPicker({ value, onChange }: { value: Tool; onChange: (tool: Tool) => void }): ReactElement {
	return (
		<View role="radiogroup" aria-label="Tool" style={styles.tools}>
			{tools.map(({ tool, label, icon }) => {
				const chosen = tool === value
				const ink = chosen ? theme.colors.white : theme.colors.brand
				return (
					<Touchable
						key={tool}
						role="radio"
						aria-label={label}
						aria-checked={chosen}
						onPress={() => onChange(tool)}
						style={[styles.tool, chosen && styles.chosen]}
					>
						<Icon name={icon} size={20} color={ink} />
						<Text variant="caption" bold color={ink}>
							{label}
						</Text>
					</Touchable>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create({
	tools: {
		flex: 1,
		maxWidth: 320,
		flexDirection: "row",
		flexWrap: "wrap",
		borderRadius: theme.radius.md,
		backgroundColor: theme.colors.sunken,
	},
	tool: {
		flexGrow: 1,
		minHeight: theme.target,
		minWidth: 64,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: theme.spacing.xs,
		borderRadius: theme.radius.md,
	},
	chosen: { backgroundColor: theme.colors.brand },
})
