export class Markup {
	constructor(readonly source: string) {}
}

type Part = Markup | string | number | false | undefined | Part[]

function render(part: Part): string {
	if (part instanceof Markup) return part.source
	if (Array.isArray(part)) return part.map(render).join("")
	if (part === false || part === undefined) return ""
	return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

/** A template in which every value is text, unless it came from another such template. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Markup {
	return new Markup(String.raw({ raw: literals }, ...parts.map(render)))
}
