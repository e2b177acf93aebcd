import type { ReactElement } from "react"
import { Linking } from "react-native"
import { useStore } from "zustand"
import { useServices } from "../../contexts/ServicesContext"
import { useStores } from "../../contexts/StoresContext"
import { Message } from "../ui/Message"

/** Stays for as long as notifications are off, with the way to turn them on. */
export function PermissionBanner(): ReactElement | null {
	const { push } = useStores()
	const { permission } = useStore(push)
	const onPhone = useServices().device.kind === "phone"

	if (permission === "undecided") {
		return (
			<Message
				kind={onPhone ? "warning" : "info"}
				icon="notifications"
				title="Notifications are not on yet."
				text="They reach you when you are not looking at Musterbell."
				action={{ label: "Turn on", onPress: push.askPermission }}
			/>
		)
	}
	if (permission !== "denied") return null

	const fix = onPhone
		? {
				text: "Allow them for Musterbell in your phone’s settings.",
				action: { label: "Open settings", onPress: () => Linking.openSettings() },
			}
		: {
				text: "Click the icon to the left of this page’s address, and allow Notifications.",
				action: { label: "Check again", onPress: push.askPermission },
			}
	return <Message kind="error" icon="notifications-off" title="Notifications are off." {...fix} />
}
