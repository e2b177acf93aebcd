import { linkRequestBody, loginBody } from "@musterbell/core/contract/auth"
import { type ReactElement, useRef, useState } from "react"
import type { TextInput } from "react-native"
import { useStore } from "zustand"
import { SignInFrame } from "../components/signIn/SignInFrame"
import { Button } from "../components/ui/Button"
import { Message } from "../components/ui/Message"
import { TextField } from "../components/ui/TextField"
import { useServices } from "../contexts/ServicesContext"
import { useAction } from "../hooks/useAction"

type Way = "password" | "link"

export function SignInScreen(): ReactElement {
	const { session } = useServices()
	const expired = useStore(session, (state) => state.expired)
	const passwordInput = useRef<TextInput>(null)
	const [email, setEmail] = useState("")
	const [password, setPassword] = useState("")
	const [tried, setTried] = useState<Way | null>(null)
	const [mailedTo, setMailedTo] = useState<string | null>(null)

	const { run, busy, error, fields } = useAction(async (way: Way) => {
		setTried(way)
		setMailedTo(null)
		if (way === "password") return session.signIn(loginBody.parse({ email, password }))
		const request = linkRequestBody.parse({ email })
		await session.requestLink(request.email)
		setMailedTo(request.email)
	})

	return (
		<SignInFrame footnote="Your school creates your account.">
			{expired && !tried && (
				<Message
					kind="warning"
					title="You were signed out."
					text="Sign in again, or this device will not get alerts."
				/>
			)}
			<TextField
				label="School e-mail"
				icon="mail-outline"
				value={email}
				onChangeText={setEmail}
				error={fields.email}
				inputMode="email"
				autoComplete="username"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="next"
				onSubmitEditing={() => passwordInput.current?.focus()}
			/>
			<TextField
				password
				ref={passwordInput}
				label="Password"
				icon="key-outline"
				value={password}
				onChangeText={setPassword}
				error={fields.password}
				autoComplete="current-password"
				enterKeyHint="go"
				onSubmitEditing={() => !busy && run("password")}
			/>
			{!!error && !fields.email && !fields.password && <Message kind="error" text={error} />}
			{!!mailedTo && (
				<Message kind="success" title="Check your e-mail." text={`We sent a sign-in link to ${mailedTo}.`} />
			)}
			<Button label="Sign in" busy={busy && tried === "password"} onPress={() => run("password")} />
			<Button
				label="E-mail me a sign-in link"
				variant="secondary"
				busy={busy && tried === "link"}
				onPress={() => run("link")}
			/>
		</SignInFrame>
	)
}
