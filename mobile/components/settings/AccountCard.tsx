import { type ReactElement, useState } from "react"
import { useServices } from "../../contexts/ServicesContext"
import { theme } from "../../helpers/theme"
import { useQueue } from "../../hooks/useQueue"
import { useUser } from "../../hooks/useUser"
import { hasKeptScreen } from "../../navigation/navigationRef"
import { Card } from "../ui/Card"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { ListRow } from "../ui/ListRow"
import { Message } from "../ui/Message"
import { PasswordSheet } from "./PasswordSheet"

export function AccountCard(): ReactElement {
	const { session } = useServices()
	const { hasPassword } = useUser()
	const hasUnsent = useQueue().length > 0
	const [showing, setShowing] = useState<"password" | "saved" | "signOut" | null>(null)
	const passwordTitle = hasPassword ? "Change password" : "Set a password"

	function handleClose(): void {
		setShowing(null)
	}

	return (
		<>
			{showing === "saved" && <Message kind="success" title="Your password is saved." />}
			<Card title="Account" rows>
				<ListRow
					divider
					icon="key"
					title={passwordTitle}
					subtitle={hasPassword ? null : "Sign in without waiting for an e-mail"}
					onPress={() => setShowing("password")}
				/>
				<ListRow
					divider
					icon="log-out"
					tint={theme.tints.redSoft}
					title="Sign out"
					onPress={() => setShowing("signOut")}
				/>
			</Card>
			{showing === "password" && (
				<PasswordSheet title={passwordTitle} onSaved={() => setShowing("saved")} onClose={handleClose} />
			)}
			<ConfirmSheet
				visible={showing === "signOut"}
				title="Sign out?"
				message="This device will get no alerts until you sign in again."
				confirmLabel="Sign out"
				destructive
				onConfirm={session.signOut}
				onClose={handleClose}
			>
				{hasUnsent && (
					<Message
						kind="warning"
						title="Some of your replies or marks are not sent yet."
						text="They will wait on this device until you sign in on it again."
					/>
				)}
				{hasKeptScreen() && (
					<Message kind="warning" title="What you were working on is not saved." text="Signing out discards it." />
				)}
			</ConfirmSheet>
		</>
	)
}
