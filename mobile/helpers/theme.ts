/** A fill, and the ink that keeps a contrast of 4.5 on it. */
export type Tint = { fill: string; ink: string }

/** For a disc or a pill that sits on the tint itself. */
export function inverse({ fill, ink }: Tint): Tint {
	return { fill: ink, ink: fill }
}

const colors = {
	canvas: "#ECF2FF",
	surface: "#FFFFFF",
	sunken: "#F1F4FA",
	text: "#1F2937",
	muted: "#526079",
	border: "#DCE3F0",
	outline: "#8593B0",
	brand: "#27357E",
	brandSoft: "#E2E8FA",
	scrim: "rgba(17, 24, 39, 0.5)",
	white: "#FFFFFF",
	red: "#C62828",
	orange: "#F59E1B",
	purple: "#7238B8",
	green: "#1B7A3D",
	blue: "#1559B7",
	grey: "#C3CAD6",
}

const tints = {
	brand: { fill: colors.brand, ink: colors.white },
	dark: { fill: colors.text, ink: colors.white },
	red: { fill: colors.red, ink: colors.white },
	orange: { fill: colors.orange, ink: colors.text },
	purple: { fill: colors.purple, ink: colors.white },
	green: { fill: colors.green, ink: colors.white },
	blue: { fill: colors.blue, ink: colors.white },
	grey: { fill: colors.grey, ink: colors.text },
	brandSoft: { fill: colors.brandSoft, ink: colors.brand },
	redSoft: { fill: "#FDE8E8", ink: "#A81F1F" },
	amberSoft: { fill: "#FFF1CC", ink: colors.text },
	greenSoft: { fill: "#E3F4E8", ink: colors.green },
	blueSoft: { fill: "#E2EBFA", ink: colors.blue },
	greySoft: { fill: "#EDF0F7", ink: colors.muted },
} satisfies Record<string, Tint>

export const theme = {
	colors,
	tints,
	spacing: { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32 },
	radius: { sm: 12, md: 18, lg: 24, xl: 32, pill: 999 },
	font: { regular: "Nunito_400Regular", bold: "Nunito_700Bold" },
	fontSize: { xs: 12, sm: 14, md: 16, lg: 18, xl: 22, xxl: 28 },
	shadow: {
		card: { boxShadow: "0 2px 8px rgba(39, 53, 126, 0.08)" },
		raised: { boxShadow: "0 8px 28px rgba(17, 24, 39, 0.22)" },
	},
	pressed: { opacity: 0.7 },
	/** Keeps the keyboard's ring clear of a dark fill. */
	focusRing: { outlineOffset: 2 },
	disabled: { opacity: 0.45 },
	/** The space at each side of a header, a strip and a sheet. */
	gutter: 20,
	/** The least side of anything that can be tapped. */
	target: 48,
	readableWidth: 720,
	wideFrom: 1000,
} as const
