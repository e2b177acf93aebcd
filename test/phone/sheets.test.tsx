import { expect, jest, test } from "@jest/globals"
import { Sheet } from "@musterbell/mobile/components/ui/Sheet"
import { render, screen } from "@testing-library/react-native"
import { Modal } from "react-native"
import { OnAScreen } from "./OnAScreen"

jest.mock("@expo/vector-icons/Ionicons", () => () => null)
jest.setTimeout(60_000)

test("on an iPhone a sheet over a sheet is no second Modal, since two that close together freeze the screen", () => {
	render(
		<OnAScreen>
			<Sheet title="Edit class" onClose={() => {}}>
				<Sheet title="Teacher" onClose={() => {}} />
			</Sheet>
		</OnAScreen>,
	)

	expect(screen.getByText("Teacher")).toBeTruthy()
	expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1)
})
