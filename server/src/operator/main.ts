import { Argument, program } from "commander"
import { failureWords } from "../failureWords"
import { addDistrictAdmin, addSchoolAdmin, removeDistrictAdmin } from "./administrators"
import { inviteAgain } from "./invitations"
import { listEverything } from "./list"
import { emailOption, nameOption } from "./options"
import { purge } from "./purge"
import { addSchool, setSubscription } from "./schools"
import { withParts } from "./withParts"

program
	.name("npm run operator --")
	.description("Looks after the districts and schools on this server. It needs the server's settings.")
	.showHelpAfterError("Add --help to see how it is used.")

program
	.command("add-school")
	.description("add an empty school, and invite its first administrator")
	.addOption(nameOption("--district", "the school's district, which is added if it is new"))
	.addOption(nameOption("--school", "the school's name"))
	.addOption(nameOption("--admin-name", "the administrator's name"))
	.addOption(emailOption("--admin-email", "where the invitation goes"))
	.action((options) => withParts((parts) => addSchool(parts, options)))

program
	.command("add-school-admin")
	.description("add and invite an administrator, for a school that has lost its own")
	.addOption(nameOption("--district", "the school's district"))
	.addOption(nameOption("--school", "the school"))
	.addOption(nameOption("--name", "the person's name"))
	.addOption(emailOption("--email", "where the invitation goes"))
	.action((options) => withParts((parts) => addSchoolAdmin(parts, options)))

program
	.command("add-district-admin")
	.description("add and invite someone who follows every school of a district")
	.addOption(nameOption("--district", "the district"))
	.addOption(nameOption("--name", "the person's name"))
	.addOption(emailOption("--email", "where the invitation goes"))
	.action((options) => withParts((parts) => addDistrictAdmin(parts, options)))

program
	.command("remove-district-admin")
	.description("close a district administrator's account")
	.addOption(emailOption("--email", "the account's address"))
	.action((options) => withParts((parts) => removeDistrictAdmin(parts, options)))

program
	.command("invite")
	.description("send someone a new invitation")
	.addOption(emailOption("--email", "the account's address"))
	.action((options) => withParts((parts) => inviteAgain(parts, options)))

program
	.command("list")
	.description("list the districts, schools and administrators")
	.action(() => withParts(listEverything))

program
	.command("subscription")
	.description("turn a school's subscription on or off")
	.addArgument(new Argument("<state>", "whether its staff can sign in").choices(["on", "off"]))
	.addOption(nameOption("--district", "the school's district"))
	.addOption(nameOption("--school", "the school"))
	.action((state, options) => withParts((parts) => setSubscription(parts, options, state)))

program
	.command("purge")
	.description("erase students' details from older incidents, and archived students with them")
	.requiredOption("--before <date>", "incidents that ended before this day, as YYYY-MM-DD")
	.option("--yes", "do not ask first")
	.action((options) => withParts((parts) => purge(parts, options)))

await program.parseAsync().catch((error: Error) => {
	console.error(`error: ${failureWords(error)}`)
	process.exitCode = 1
})
