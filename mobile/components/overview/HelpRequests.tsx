import type { HelpRequest } from "@musterbell/core/model/helpRequest"
import type { ReactElement } from "react"
import { Card } from "../ui/Card"
import { EmptyRow } from "../ui/EmptyRow"
import { ShortList } from "../ui/ShortList"
import { HelpRequestRow } from "./HelpRequestRow"

type Props = { requests: HelpRequest[] }

export function HelpRequests({ requests }: Props): ReactElement {
	return (
		<Card rows title="Help requests" count={`${requests.length} open`}>
			<HelpRequestRows requests={requests} />
			{requests.length === 0 && <EmptyRow text="Nobody is waiting for help." />}
		</Card>
	)
}

export function HelpRequestRows({ requests }: Props): ReactElement {
	return (
		<ShortList
			items={requests}
			first={50}
			renderItem={(request, index) => <HelpRequestRow key={request.id} request={request} position={index} />}
		/>
	)
}
