import { isReached, type Delivery } from "@musterbell/core/model/delivery"
import type { ReactElement } from "react"
import { Card } from "../ui/Card"
import { EmptyRow } from "../ui/EmptyRow"
import { ShortList } from "../ui/ShortList"
import { StaffRow } from "./StaffRow"

export function NotReached({ staff }: { staff: Delivery[] }): ReactElement {
	const waiting = staff.filter((delivery) => !isReached(delivery))

	return (
		<Card rows title="Not reached" count={staff.length > 0 ? waiting.length : undefined}>
			<ShortList items={waiting} renderItem={(delivery) => <StaffRow key={delivery.userId} delivery={delivery} />} />
			{waiting.length === 0 && (
				<EmptyRow text={staff.length > 0 ? "Everyone has been reached." : "Waiting for devices to answer…"} />
			)}
		</Card>
	)
}
