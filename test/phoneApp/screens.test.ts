import { fork } from "node:child_process"
import { once } from "node:events"
import { afterAll, afterEach, beforeAll, expect, jest, test } from "@jest/globals"
import { waitFor } from "@testing-library/react-native"
import { openPhone } from "./openPhone"
import { hold, press, see, signOut, tap, visit } from "./steps"

// Every screen, on React Native's own components and the real server. It catches what only a browser accepts.

const server = fork(`${__dirname}/serveSchools.ts`, { execArgv: ["--import", "tsx"] })
const complaints = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")]
let url, schools

beforeAll(async () => {
	;[{ url, schools }] = await once(server, "message")
	// A real server's answers come when they come, outside any `act`.
	globalThis.IS_REACT_ACT_ENVIRONMENT = false
})
afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([]))
afterAll(() => Promise.all([once(server, "exit"), server.disconnect()]))

test("a teacher sends a Lockdown, replies and takes attendance", async () => {
	const { spoken } = await openPhone(url, schools[0].teacher)
	await tap("Send alert")
	await hold("Lockdown")
	await waitFor(() => expect(spoken[0]).toMatch(/^Lockdown\. From Room 101/))

	await press("checkbox", "Need assistance")
	await tap(/^Medical/)
	await see(/^Medical request sent$/)
	await press("checkbox", "Students missing")
	await press("checkbox", /^Maya Ortiz/)
	await tap("Report 1 student missing")
	await see("Maya Ortiz is missing")
	await press("checkbox", "Students accounted for")
	await tap("Send attendance")
	await see("Sent to the office")
	await tap("Done")

	await press("tab", "Drills")
	await see("No drills planned")
	await press("tab", "Activity")
	await see("Sent Lockdown")
	await press("tab", "Settings")
	await signOut()
})

test("the office follows an alert, ends it and reads its report", async () => {
	await openPhone(url, schools[1].admin)
	await tap("Send alert")
	await hold("Lockdown")
	await press("checkbox", "Injured")

	await press("tab", "Map")
	await see("101")
	await press("tab", "Overview")
	await see("Medical · Front office")
	await tap("End alert")
	await tap(/^End Lockdown/)
	await see("Lockdown has ended")

	await tap(/^History/)
	await visit(/^Lockdown/, "Timeline")
	await tap("Back")
	await visit(/^Drill log/, /^No drills/)
	await press("tab", "Drills")
	await tap("Schedule a drill")
	await press("radio", "Evacuate")
	await tap("Save drill")
	await see("Reminder 15 min before")
	await press("tab", "More")
	await tap(/^Settings/)
	await signOut()
})

test("the office opens each part of Setup", async () => {
	await openPhone(url, schools[2].admin)
	await press("tab", "More")
	await tap(/^Setup/)

	await visit(/^School details/, "Save")
	await visit(/^Rooms/, "Room 102")
	await visit(/^Staff/, "Jo Lindqvist")
	await visit(/^Students:/, "Ana Gómez")
	await visit(/^Classes/, "Science 1")
	await visit(/^Import/, /^Choose files/)
	await tap(/^Floors/)
	await visit(/^Plan/, "101")
	await tap("Back")
	await tap("Back")
	await tap(/^Settings/)
	await signOut()
})

test("the district warns a school, and opens its map", async () => {
	await openPhone(url, schools[3].districtAdmin)
	await press("tab", "Schools")
	await tap(/^Send alert to/)
	await hold("Lockdown at Alder Creek Middle")
	await see("0% replied")

	await visit(/^Alder Creek/, "101")
	await press("tab", "Settings")
	await signOut()
})
