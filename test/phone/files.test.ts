import { expect, jest, test } from "@jest/globals"
import { phoneFiles } from "@musterbell/mobile/services/phone/phoneFiles"
import { printAsync } from "expo-print"

jest.mock("expo-print", () => ({ printAsync: jest.fn() }))

test("backing out of an iPhone's print dialog is no failure, and a job that fails is one", async () => {
	jest.mocked(printAsync).mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" })
	await expect(phoneFiles().print("<p>Report</p>")).resolves.toBeUndefined()

	jest.mocked(printAsync).mockRejectedValueOnce(new Error("Printing job encountered an error"))
	await expect(phoneFiles().print("<p>Report</p>")).rejects.toThrow("Printing job")
})
