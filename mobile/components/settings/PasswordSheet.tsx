import { passwordBody, shortestPassword } from "@musterbell/core/contract/me"
import { type ReactElement, useRef, useState } from "react"
import type { TextInput } from "react-native"
import { useStores } from "../../contexts/StoresContext"
import { useAction } from "../../hooks/useAction"
import { useUser } from "../../hooks/useUser"
import { Button } from "../ui/Button"
import { Message } from "../ui/Message"
import { Sheet } from "../ui/Sheet"
import { TextField } from "../ui/TextField"

type Props = { title: string; onSaved: () => void; onClose: () => void }

export function PasswordSheet({ title, onSaved, onClose }: Props): ReactElement {
	const { api, session } = useStores()
	const user = useUser()
	const [current, setCurrent] = useState("")
	const [password, setPassword] = useState("")
	const passwordInput = useRef<TextInput>(null)
	const save = useAction(async () => {
		await api.put("/me/password", passwordBody.parse({ password, currentPassword: current || undefined }))
		session.setUser({ ...user, hasPassword: true })
		onSaved()
	})

	function handleSave(): void {
		void save.run()
	}

	const footer = <Button label="Save password" busy={save.busy} onPress={handleSave} />
	return (
		<Sheet
			title={title}
			subtitle={user.hasPassword ? "Your other devices will be signed out." : undefined}
			dirty={current !== "" || password !== ""}
			onClose={onClose}
			footer={footer}
		>
			{user.hasPassword && (
				<TextField
					password
					label="Current password"
					hint="Forgotten it? Sign in with an e-mailed link, then leave this empty."
					autoComplete="current-password"
					enterKeyHint="next"
					value={current}
					onChangeText={setCurrent}
					onSubmitEditing={() => passwordInput.current?.focus()}
					error={save.fields.currentPassword}
				/>
			)}
			<TextField
				password
				ref={passwordInput}
				label="New password"
				hint={`At least ${shortestPassword} characters. A few words are easy to remember.`}
				autoComplete="new-password"
				enterKeyHint="done"
				value={password}
				onChangeText={setPassword}
				onSubmitEditing={handleSave}
				error={save.fields.password}
			/>
			{!!save.error && Object.keys(save.fields).length === 0 && <Message kind="error" text={save.error} />}
		</Sheet>
	)
}
