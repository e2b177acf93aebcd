import { expect } from "@jest/globals"
import { act, configure, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native"

type Words = string | RegExp

configure({ asyncUtilTimeout: 30_000 })

/** Presses the foremost control of this name, once it is enabled. */
export async function press(role: string, name: Words) {
	const foremost = () => screen.getAllByRole(role, { name }).at(-1)
	await waitFor(() => expect(foremost()).toBeEnabled())
	fireEvent.press(foremost())
}

export const tap = (name: Words) => press("button", name)

/** Nothing measures views here, and a plan or a chart draws only once it knows its size. */
function layOut() {
	const measured = screen.root.findAll(({ type, props }) => type === "View" && !!props.onLayout)
	const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } }, persist() {} }
	act(() => measured.forEach(({ props }) => props.onLayout(event)))
}

/** An HTML tag, or text that is outside any Text. */
function wouldCrashAPhone({ type, children }) {
	if (type === "View") return children.some((child) => typeof child === "string")
	return typeof type === "string" && /^[a-z]/.test(type)
}

export async function see(text: Words) {
	await waitFor(() => {
		layOut()
		screen.getByText(text)
	})
	expect(screen.root.findAll(wouldCrashAPhone).map(({ type }) => type)).toEqual([])
}

export async function visit(row: Words, text: Words) {
	await tap(row)
	await see(text)
	await tap("Back")
}

export async function hold(name: Words) {
	await userEvent.longPress(await screen.findByRole("button", { name }), { duration: 1600 })
}

export async function signOut() {
	await tap("Sign out")
	await see("Sign out?")
	await tap("Sign out")
	await see("Your school creates your account.")
}
