import { existsSync, readdirSync, readFileSync } from "node:fs"
import { expect, test } from "vitest"

const root = new URL("../../", import.meta.url)
const filesIn = (folder: string) =>
	readdirSync(new URL(folder, root), { recursive: true }).map((name) => `${folder}/${name}`)
const pages = ["README.md", "CHANGELOG.md", "LOOK.md", ...filesIn("docs").filter((name) => name.endsWith(".md"))]

const matchesIn = (page: URL, pattern: RegExp) =>
	[...readFileSync(page, "utf8").matchAll(pattern)].map(([, match]) => match)

const anchorOf = (heading: string) => `#${heading.replace(/[^\w -]/g, "").replaceAll(" ", "-")}`.toLowerCase()

function leadsSomewhere(link: URL) {
	return (
		existsSync(link) &&
		(!link.hash ||
			matchesIn(link, /^#+ (.+)/gm)
				.map(anchorOf)
				.includes(link.hash))
	)
}

test.each(pages)("every link in %s leads to a page and a heading", (path) => {
	const page = new URL(path, root)
	const links = matchesIn(page, /\]\((?!https:)(.+?)\)/g)
	expect(links.filter((link) => !leadsSomewhere(new URL(link, page)))).toEqual([])
})

test("every source file that the architecture names exists", () => {
	const source = ["core/src", "server/src", "mobile/stores"].flatMap(filesIn)
	const named = matchesIn(new URL("docs/architecture.md", root), /`([\w/]+\.ts)`/g)
	expect(named.length).toBeGreaterThan(10)
	expect(named.filter((name) => !source.some((path) => `/${path}`.endsWith(`/${name}`)))).toEqual([])
})
