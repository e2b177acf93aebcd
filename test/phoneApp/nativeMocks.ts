import { jest } from "@jest/globals"
import "react-native-gesture-handler/jestSetup"

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"))
jest.mock(
	"react-native-safe-area-context",
	() => jest.requireActual<any>("react-native-safe-area-context/jest/mock").default,
)
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker")
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"))
// The preset's network reaches nothing, so calls go through Node's.
jest.mock("axios", () => jest.requireActual("axios/dist/node/axios.cjs"))
