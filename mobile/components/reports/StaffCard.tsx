import type { StaffFigures } from "@musterbell/core/model/report"
import { milestones, reachCurve } from "@musterbell/core/reports/reachCurve"
import { milestoneWords } from "@musterbell/core/reports/reportWords"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import Svg, { Circle, Path, Text } from "react-native-svg"
import { theme } from "../../helpers/theme"
import { Card } from "../ui/Card"
import { Figures } from "./Figures"

const height = 180
const { colors, font, fontSize } = theme

export function StaffCard({ staff }: { staff: StaffFigures }): ReactElement {
	const [width, setWidth] = useState(0)
	const { grid, line, area, dots, labels } = reachCurve(staff, width, height)

	return (
		<Card title="Staff reached" count={`${staff.reached} of ${staff.total}`}>
			<Figures figures={milestones.map(({ key, name }) => ({ label: name, value: milestoneWords(staff[key]) }))} />
			<View
				accessible
				role="img"
				aria-label="Share of staff reached, over time"
				style={{ height }}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
			>
				{width > 0 && (
					<Svg aria-hidden width={width} height={height}>
						<Path d={area} fill={colors.brandSoft} />
						<Path d={grid} stroke={colors.grey} strokeDasharray="2 4" />
						<Path d={line} fill="none" stroke={colors.brand} strokeWidth={2.5} strokeLinejoin="round" />
						{dots.map(({ x, y }) => (
							<Circle key={y} cx={x} cy={y} r={4.5} fill={colors.surface} stroke={colors.brand} strokeWidth={2.5} />
						))}
						{labels.map(({ text, x, y, anchor }) => (
							<Text
								key={text}
								x={x}
								y={y}
								textAnchor={anchor}
								fill={colors.muted}
								fontFamily={font.regular}
								fontSize={fontSize.xs}
							>
								{text}
							</Text>
						))}
					</Svg>
				)}
			</View>
		</Card>
	)
}
