import { useNavigation } from "@react-navigation/native"
import { useDirectory } from "./useDirectory"

/** Opens the plan editor if the school has just one floor, and otherwise the floors, to add or choose one. */
export function useOpenPlan(): () => void {
	const { navigate } = useNavigation()
	const [floor, another] = useDirectory()?.floors ?? []
	return () => (floor && !another ? navigate("PlanEditor", { floorId: floor.id }) : navigate("Floors"))
}
