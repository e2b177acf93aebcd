import { useStore } from "zustand"
import { useStores } from "../contexts/StoresContext"
import { type Draft, draftFor } from "../stores/drafts"

type Revise = (changes: (draft: Draft) => Partial<Draft>) => void

export function useDraft(incidentId: string): [Draft, Revise] {
	const { drafts } = useStores()
	const revise: Revise = (changes) =>
		drafts.change((kept) => {
			const draft = draftFor(incidentId, kept)
			return { ...draft, ...changes(draft), incidentId }
		})
	return [useStore(drafts, ({ value }) => draftFor(incidentId, value)), revise]
}
