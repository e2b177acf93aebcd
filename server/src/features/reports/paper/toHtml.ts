import { dotted } from "@musterbell/core/lib/words"
import type { StaffFigures } from "@musterbell/core/model/report"
import { reachCurve } from "@musterbell/core/reports/reachCurve"
import { type Markup, markup } from "./markup"
import type { Paper, Table } from "./paper"
import { printStyles } from "./printStyles"

/** A table with no more rows than this is never split between pages. */
const shortTable = 8

function chart(staff: StaffFigures): Markup {
	const { grid, line, area, dots, labels } = reachCurve(staff, 700, 170)
	return markup`
		<svg viewBox="0 0 700 170" role="img" aria-label="Share of staff reached, over time">
			<path d="${area}" fill="#E2E8FA"/>
			<path d="${grid}" stroke="#C3CAD6" stroke-width="0.5"/>
			<path d="${line}" fill="none" stroke="#27357E" stroke-width="2" stroke-linejoin="round"/>
			${dots.map(({ x, y }) => markup`<circle cx="${x}" cy="${y}" r="3.5" fill="#27357E"/>`)}
			${labels.map(({ text, x, y, anchor }) => markup`<text x="${x}" y="${y}" text-anchor="${anchor}" fill="#526079">${text}</text>`)}
		</svg>`
}

function section({ title, columns, rows, whenNone }: Table): Markup {
	const heading = title && markup`<h2>${title}</h2>`
	if (rows.length === 0) return markup`<section class="empty">${heading}<p>${whenNone}</p></section>`

	const whole = columns.reduce((sum, [, width]) => sum + width, 0)
	const headers = columns.map(([name, width]) => markup`<th style="width: ${(width * 100) / whole}%">${name}</th>`)
	return markup`
		<section class="${rows.length <= shortTable && "short"}">
			${heading}
			<table style="width: ${whole}%">
				<thead><tr>${headers}</tr></thead>
				<tbody>${rows.map((row) => markup`<tr>${row.map((cell) => markup`<td>${cell}</td>`)}</tr>`)}</tbody>
			</table>
		</section>`
}

/** Each sheet says what it is part of. Inside a style, text is kept as text by CSS's own escapes. */
function pageRule({ orientation, title, subtitle }: Paper): Markup {
	const foot = [...dotted(title, subtitle)].map((character) => `\\${character.codePointAt(0)?.toString(16)}`)
	return markup`@page { size: ${orientation}; @bottom-left { content: "${foot}" } }`
}

function signature(attestation: string): Markup {
	const lines = ["Signature", "Name and title", "Date"].map((label) => markup`<span class="line">${label}</span>`)
	return markup`<footer><p>${attestation}</p><div>${lines}</div></footer>`
}

/** A page that needs nothing else: no script, font or picture. */
export function toHtml(paper: Paper): string {
	const facts = paper.facts.map(([label, value]) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)
	return markup`<!doctype html>
		<html lang="en">
			<head>
				<meta charset="utf-8">
				<title>${paper.fileName}</title>
				<style>${pageRule(paper)} ${printStyles}</style>
			</head>
			<body>
				<header>
					<h1>${paper.title}</h1>
					<p><span>${paper.subtitle}</span><small>Time zone: ${paper.timeZone}</small></p>
				</header>
				${facts.length > 0 && markup`<dl>${facts}</dl>`}
				${paper.curve && chart(paper.curve)}
				${paper.tables.map(section)}
				${paper.attestation && signature(paper.attestation)}
			</body>
		</html>`.source
}
