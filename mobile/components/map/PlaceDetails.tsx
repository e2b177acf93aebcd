import { needingAttention } from "@musterbell/core/live/urgentFirst"
import type { Person, Place } from "@musterbell/core/live/places"
import { stateOfReply } from "@musterbell/core/rules/roomState"
import { useState, type ReactElement } from "react"
import { roomLook } from "../../helpers/alertLook"
import { personWords } from "../../helpers/officeWords"
import { theme } from "../../helpers/theme"
import { useTimeZone } from "../../hooks/useTimeZone"
import { HelpRequestRows } from "../overview/HelpRequests"
import { AttentionRows } from "../overview/StudentsNeedingAttention"
import { StudentsSheet } from "../overview/StudentsSheet"
import { ListRow } from "../ui/ListRow"
import { ShortList } from "../ui/ShortList"

/** The rows of one room: its requests, its people with their replies, and the students marked from it. */
export function PlaceDetails({ place }: { place: Place }): ReactElement {
	const [listing, setListing] = useState(false)
	const timeZone = useTimeZone()
	const { people, requests, students } = place
	const present = students.filter((entry) => entry.status === "present").length

	function renderPerson(person: Person): ReactElement {
		const look = roomLook[person.reply ? stateOfReply(person.reply) : "noReply"]
		return (
			<ListRow
				key={person.id}
				divider
				icon="person"
				tint={look}
				title={person.name}
				subtitle={personWords(person, timeZone)}
			/>
		)
	}

	return (
		<>
			<HelpRequestRows requests={requests} />
			<AttentionRows entries={needingAttention(students)} />
			<ShortList items={people} renderItem={renderPerson} />
			{people.length === 0 && (
				<ListRow divider icon="person-outline" tint={theme.tints.greySoft} title="No staff are listed in this room" />
			)}
			{students.length > 0 && (
				<ListRow
					divider
					icon="people"
					title="Students"
					subtitle={`${present} of ${students.length} present`}
					onPress={() => setListing(true)}
				/>
			)}
			{listing && (
				<StudentsSheet
					title={`Students: ${place.name}`}
					students={students.map((entry) => ({ id: entry.studentId, name: entry.studentName, entry }))}
					onClose={() => setListing(false)}
				/>
			)}
		</>
	)
}
