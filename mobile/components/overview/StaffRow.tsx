import { dotted } from "@musterbell/core/lib/words"
import { isReached, type Delivery } from "@musterbell/core/model/delivery"
import { memo, type ReactElement } from "react"
import { deliveryWords } from "../../helpers/officeWords"
import { theme } from "../../helpers/theme"
import { useDirectory } from "../../hooks/useDirectory"
import { useTimeZone } from "../../hooks/useTimeZone"
import type { IconName } from "../ui/Icon"
import { ListRow } from "../ui/ListRow"

function iconOf(delivery: Delivery): IconName {
	if (isReached(delivery)) return "checkmark"
	if (!delivery.hasDevice) return "phone-portrait"
	return delivery.emailedAt ? "mail" : "time"
}

export const StaffRow = memo(function StaffRow({ delivery }: { delivery: Delivery }): ReactElement {
	const room = useDirectory()?.rooms.find(({ id }) => id === delivery.roomId)
	return (
		<ListRow
			divider
			icon={iconOf(delivery)}
			tint={isReached(delivery) ? theme.tints.greenSoft : theme.tints.greySoft}
			title={dotted(delivery.userName, room?.name)}
			subtitle={deliveryWords(delivery, useTimeZone())}
		/>
	)
})
