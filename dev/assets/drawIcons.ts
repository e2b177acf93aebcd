// Draws the app's icons. Run `npm run assets` after a change, and commit the files.
import { join } from "node:path"
import sharp from "sharp"

const FOLDER = join(__dirname, "../../mobile/assets/images")

/** A school bell with a tick cut out of it: warned, and counted. `scale` is its share of a 100-unit square. */
function bell(scale: number): string {
	return `
		<mask id="tick">
			<rect width="100" height="100" fill="white" />
			<path d="M38.5 49.5 47 58 62 39" fill="none" stroke="black" stroke-width="7.5"
				stroke-linecap="round" stroke-linejoin="round" />
		</mask>
		<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
			<g fill="white" mask="url(#tick)">
				<rect x="43.5" y="3" width="13" height="16" rx="6.5" />
				<path d="M50 13C33 13 23.5 25 23 42 22.6 56 19 63 11 71 7.5 74.5 9.5 80 14.5 80H85.5
					C90.5 80 92.5 74.5 89 71 81 63 77.4 56 77 42 76.5 25 67 13 50 13Z" />
				<path d="M38 85H62A12 12 0 0 1 38 85Z" />
			</g>
		</g>`
}

function tile(cornerRadius: number): string {
	return `
		<linearGradient id="navy" x2="0" y2="1">
			<stop stop-color="#33459F" />
			<stop offset="1" stop-color="#212D6D" />
		</linearGradient>
		<rect width="100" height="100" rx="${cornerRadius}" fill="url(#navy)" />`
}

const pictures = [
	// iOS rounds the corners itself.
	{ name: "icon", size: 1024, drawing: tile(0) + bell(0.66) },
	// Android's masks keep only a circle of 61% of the width.
	{ name: "adaptive-icon", size: 1024, drawing: bell(0.46) },
	{ name: "logo", size: 448, drawing: tile(28) + bell(0.62) },
	// Android reads only the shape of a notification's icon.
	{ name: "notification-icon", size: 96, drawing: bell(0.92) },
	{ name: "favicon", size: 96, drawing: tile(22) + bell(0.78) },
]

for (const { name, size, drawing } of pictures) {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${drawing}</svg>`
	void sharp(Buffer.from(svg))
		.png({ compressionLevel: 9 })
		.toFile(join(FOLDER, `${name}.png`))
}
