import { passwordBody, shortestPassword } from "@musterbell/core/contract/me"
import { type ReactElement, useRef } from "react"
import type { TextInput } from "react-native"
import { useStores } from "../../contexts/StoresContext"
import { useForm } from "../../hooks/useForm"
import { useUser } from "../../hooks/useUser"
import { Button } from "../ui/Button"
import { Sheet } from "../ui/Sheet"
import { TextField } from "../ui/TextField"

type Props = { title: string; onSaved: () => void; onClose: () => void }

export function PasswordSheet({ title, onSaved, onClose }: Props): ReactElement {
	const { api, session } = useStores()
	const user = useUser()
	const passwordInput = useRef<TextInput>(null)
	const form = useForm({ currentPassword: "", password: "" }, async ({ currentPassword, password }) => {
		await api.put("/me/password", passwordBody.parse({ password, currentPassword: currentPassword || undefined }))
		void session.setUser({ ...user, hasPassword: true })
		onSaved()
	})

	return (
		<Sheet
			title={title}
			subtitle={user.hasPassword ? "Your other devices will be signed out." : undefined}
			dirty={form.dirty}
			error={form.error}
			footer={<Button label="Save password" busy={form.busy} onPress={form.submit} />}
			onClose={onClose}
		>
			{user.hasPassword && (
				<TextField
					password
					label="Current password"
					hint="Forgotten it? Sign in with an e-mailed link, then leave this empty."
					autoComplete="current-password"
					enterKeyHint="next"
					{...form.text("currentPassword")}
					onSubmitEditing={() => passwordInput.current?.focus()}
				/>
			)}
			<TextField
				password
				ref={passwordInput}
				label="New password"
				hint={`At least ${shortestPassword} characters. A few words are easy to remember.`}
				autoComplete="new-password"
				enterKeyHint="done"
				{...form.text("password")}
			/>
		</Sheet>
	)
}
