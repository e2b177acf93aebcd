import { markup } from "./markup"

/** The system's own fonts, which between them have every script that its users write in. */
export const printStyles = markup`
	@page {
		margin: 16mm 14mm;
		@bottom-left { font: 8pt sans-serif; color: #526079 }
		@bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt sans-serif; color: #526079 }
	}
	body { margin: 0; color: #1F2937; font: 9.5pt/1.35 -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif }
	header { padding-bottom: 8pt; margin-bottom: 10pt; border-bottom: 2pt solid #27357E }
	header p { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; font-size: 11pt }
	h1 { margin: 0 0 2pt; color: #27357E; font-size: 20pt }
	h2 { margin: 14pt 0 2pt; color: #27357E; font-size: 10.5pt; break-after: avoid }
	p, dd { margin: 0 }
	small, dt, th, .line { color: #526079; font-size: 8pt }
	small { flex: none }
	dl { display: grid; grid-template-columns: repeat(4, 1fr); gap: 9pt 12pt; margin: 0 0 10pt }
	dd { font-size: 10.5pt; font-weight: bold }
	svg { display: block; width: 100%; font-size: 10.5px }
	table { table-layout: fixed; border-collapse: collapse }
	th, td { box-sizing: border-box; padding: 3pt 8pt 3pt 0; text-align: left; vertical-align: top }
	th { border-bottom: 1pt solid #8593B0; vertical-align: bottom }
	td { border-bottom: 0.5pt solid #DCE3F0 }
	td, dd, header span { overflow-wrap: anywhere; white-space: pre-line; unicode-bidi: plaintext }
	.empty { display: flex; align-items: baseline; margin-top: 9pt }
	.empty h2 { width: 28%; margin: 0 }
	tr, footer, .short { break-inside: avoid }
	footer { margin-top: 20pt; break-before: avoid }
	footer div { display: flex; gap: 20pt; margin-top: 32pt }
	.line { flex: 2; padding-top: 3pt; border-top: 1pt solid #1F2937 }
	.line:last-child { flex: 1 }`
