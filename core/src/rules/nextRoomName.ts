const lastNumber = /\d{1,9}(?=\D*$)/

/**
 * The name to offer for the next room, from those just drawn: 101 gives 102, while 101 and 103, down one side of a
 * corridor, give 105. Names that are taken are stepped over.
 */
export function nextRoomName(justDrawn: string[], taken: string[]): string {
	const numbered = justDrawn.filter((name) => lastNumber.test(name))
	const last = numbered.at(-1) ?? ""
	const [digits = "", digitsBefore] = [last, numbered.at(-2)].map((name) => name?.match(lastNumber)?.[0])
	const gap = Number(digits) - Number(digitsBefore)
	const step = [-2, -1, 2].includes(gap) ? gap : 1
	const used = new Set(taken.map((name) => name.toLowerCase()))

	for (let number = Number(digits) + step; last && number > 0; number += step) {
		const name = last.replace(lastNumber, String(number).padStart(digits.startsWith("0") ? digits.length : 0, "0"))
		if (!used.has(name.toLowerCase())) return name
	}
	return ""
}
