import type { Room } from "@musterbell/core/model/room"
import { useDirectory } from "./useDirectory"
import { useNow } from "./useNow"
import { useQueue } from "./useQueue"
import { useUser } from "./useUser"

/** Where the person is. A room that they chose lapses overnight, also on a device that is offline or never closed. */
export function useCurrentRoom(): Room | undefined {
	const { currentRoomId, currentRoomUntil, homeRoomId } = useUser()
	const pendingMove = useQueue().findLast((item) => item.type === "move")
	const chosen = pendingMove ?? { roomId: currentRoomId, until: currentRoomUntil }
	const now = useNow(60_000)
	const roomId = chosen.until && Date.parse(chosen.until) <= now ? homeRoomId : chosen.roomId
	return useDirectory()?.rooms.find((room) => room.id === roomId)
}
