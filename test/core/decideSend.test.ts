import { decideSend } from "@musterbell/core/rules/decideSend"
import { expect, test } from "vitest"
import { sampleAlert } from "./sampleAlert"

const drill = sampleAlert("hold", { isDrill: true })
const lockdown = sampleAlert("lockdown")
const secure = sampleAlert("secure")
const blue = sampleAlert("codeBlue")
const yellow = sampleAlert("codeYellow")
const evacuate = sampleAlert("evacuate", { reason: "Gas", destination: "Field" })
const shelter = sampleAlert("shelter", { hazard: "tornado", strategy: "Go to an inner hall" })

// prettier-ignore
test.each([
	["a send starts an alert in an idle school", { type: "hold" }, null, null, { outcome: "started", isDrill: false }],
	["changing a real alert that has ended starts a new one", { type: "hold" }, null, secure, { outcome: "started" }],
	["changing a drill that has ended is refused", { type: "secure" }, null, drill, { refusal: "drillEnded" }],
	["a drill cannot replace a real alert", { type: "lockdown", isDrill: true }, secure, secure, { refusal: "realAlertInForce" }],
	["nor can a change to the drill that it broke", { type: "lockdown" }, secure, drill, { refusal: "realAlertInForce" }],
	["a real send breaks a drill that it has not seen", { type: "codeYellow" }, drill, null, { outcome: "brokeDrill", isDrill: false }],
	["Real emergency breaks a drill of the same type", { type: "hold", realEmergency: true }, drill, drill, { outcome: "brokeDrill" }],
	["a changed drill stays a drill", { type: "evacuate" }, drill, drill, { outcome: "superseded", isDrill: true }],
	["the same type joins", { type: "lockdown" }, lockdown, null, { outcome: "joined" }],
	["the same details join, seen or not", { type: "evacuate", reason: "Gas" }, evacuate, evacuate, { outcome: "joined" }],
	["another type's details are not new details", { type: "lockdown", reason: "Noise" }, lockdown, null, { outcome: "joined" }],
	["a Code never ends a Lockdown", { type: "codeBlue" }, lockdown, lockdown, { outcome: "helpRequested" }],
	["a change may be to something less urgent", { type: "hold" }, lockdown, lockdown, { outcome: "superseded" }],
	["a change may be to a Code", { type: "codeYellow" }, secure, secure, { outcome: "superseded" }],
	["a change replaces the details", { type: "evacuate", destination: "Park" }, evacuate, evacuate, { details: { reason: null } }],
	["a crossed send wins if it is more urgent", { type: "lockdown" }, secure, null, { outcome: "superseded" }],
	["a crossed send is refused if it is less urgent", { type: "hold" }, secure, null, { refusal: "alertInForce" }],
	["a change to a replaced alert is a crossed send", { type: "hold" }, lockdown, secure, { refusal: "alertInForce" }],
	["a crossed send keeps the details that it leaves out", { type: "evacuate", destination: "Park" }, evacuate, null, { outcome: "superseded", details: { reason: "Gas", destination: "Park" } }],
	["but never another hazard's strategy", { type: "shelter", hazard: "hazmat" }, shelter, null, { details: { hazard: "hazmat", strategy: null } }],
	["a crossed Code asks for help", { type: "codeBlue" }, secure, null, { outcome: "helpRequested" }],
	["a second Code Blue asks for its own help", { type: "codeBlue" }, blue, null, { outcome: "helpRequested" }],
	["a crossed Code Yellow leaves a Code Blue", { type: "codeYellow" }, blue, null, { outcome: "helpRequested" }],
	["a crossed Code Blue replaces a Code Yellow", { type: "codeBlue" }, yellow, null, { outcome: "superseded" }],
] as const)("%s", (_rule, send, inForce, seen, decision) => {
	expect(decideSend(send, inForce, seen)).toMatchObject(decision)
})
