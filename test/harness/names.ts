const given =
	"Maya Ben Zoë Kofi Ana Eli Ira Noor Theo Lina Omar Ruth Jin Cleo Hugo Esme Ravi Tess Yusuf Ingrid Mateo Wren Sana".split(
		" ",
	)
const family =
	"Ortiz Adler Brandt Darko Gómez Novak Patel Rahim Quinn Sato Idris Varga Ekholm Tanaka Mensah Duarte Kowal Ibarra Frost Nguyen Abara Castell Lund Whitlock Yilmaz".split(
		" ",
	)

/** The first is Maya Ortiz. Names repeat after 575, as they do in a large school. */
export function studentName(index: number) {
	return `${given[index % given.length]} ${family[index % family.length]}`
}

export function teacherName(index: number) {
	return ["Lee Tran", "Dana Reyes", "Sam Okafor", "Chris Webb", "Pat Moreau"][index] ?? `Teacher ${index + 1}`
}
