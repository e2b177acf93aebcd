import type { Room } from "@musterbell/core/model/room"
import { useDirectory } from "./useDirectory"
import { useNow } from "./useNow"
import { useUser } from "./useUser"

/** Where the person is. A room that they chose lapses overnight, also on a device that is offline or never closed. */
export function useCurrentRoom(): Room | undefined {
	const { currentRoomId, currentRoomUntil, homeRoomId } = useUser()
	const now = useNow(60_000)
	const roomId = currentRoomUntil && Date.parse(currentRoomUntil) <= now ? homeRoomId : currentRoomId
	return useDirectory()?.rooms.find((room) => room.id === roomId)
}
