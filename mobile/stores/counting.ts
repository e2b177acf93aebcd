import type { BaseStores } from "./base"

export function startCounting(_base: BaseStores): object {
	return {}
}
