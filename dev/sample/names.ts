// The three lists have lengths with no common factor, so every pair comes up before any repeats.
const children = `Amara Bodhi Chloé Dmitri Elif Finn Gia Hassan Isla Joaquín Keiko Liam Mina Nico Odessa Priya Rafael
	Sofía Tariq Uma Vikram Willa Xavier Yara Zane Aiden Beatriz Caleb Daria Emeka Freya Gabe Hana Ivan Jade Kai Leila
	Marcus Nia Oscar Paloma`.split(/\s+/)
const adults = `Alicia Bernard Carmen Douglas Elena Farid Grace Howard Imani Joel Karen Luis Monica Nathan Olga Peter
	Renee Stuart Teresa Victor Wendy Yolanda Zachary`.split(/\s+/)
const families = `Abbott Baptiste Chen Delgado Eriksen Farouk Greene Haddad Ito Jimenez Kaplan Lopez Murphy Nakamura
	Obi Petrov Qureshi Rossi Singh Torres Underwood Vance Walsh Xiong Young Zimmer Alvarez Brooks Cho Diallo Espinoza
	Fischer Gupta Hughes Iverson Jensen Kaur Larsen Medina Nowak Owusu Pereira Ramos`.split(/\s+/)

export const inTurn = (list: string[], index: number): string => list[index % list.length] ?? ""

export const childName = (index: number): string => `${inTurn(children, index * 7)} ${inTurn(families, index * 11)}`
export const adultName = (index: number): string => `${inTurn(adults, index * 5)} ${inTurn(families, index * 3)}`
