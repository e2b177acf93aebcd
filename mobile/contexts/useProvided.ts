import { type Context, use } from "react"

export function useProvided<Value>(context: Context<Value | null>, what: string): Value {
	const value = use(context)
	if (value === null) throw new Error(`Nothing above this component provides ${what}.`)
	return value
}
