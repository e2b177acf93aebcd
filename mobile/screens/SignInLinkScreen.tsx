import { openURL } from "expo-linking"
import { type ReactElement, useState } from "react"
import { useStore } from "zustand"
import { SignInFrame } from "../components/signIn/SignInFrame"
import { Button } from "../components/ui/Button"
import { Message } from "../components/ui/Message"
import { Text } from "../components/ui/Text"
import { useServices } from "../contexts/ServicesContext"
import { useAction } from "../hooks/useAction"
import { ApiError } from "../services/apiError"

const FOOTNOTE = "A link works once, on one device."

/** Only a tap spends the link: some mail scanners open it in a real browser. */
export function SignInLinkScreen({ token, onDone }: { token: string; onDone: () => void }): ReactElement {
	const { device, session } = useServices()
	const user = useStore(session, (state) => state.user)
	const [spent, setSpent] = useState(false)
	const signIn = useAction(() =>
		session.signInByLink(token).then(onDone, (failure) => {
			setSpent(failure instanceof ApiError && failure.code === "linkSpent")
			throw failure
		}),
	)
	const failed = !!signIn.error && <Message kind="error" text={signIn.error} />
	const stay = user && `Stay as ${user.name}`

	if (spent) {
		return (
			<SignInFrame footnote={FOOTNOTE}>
				{failed}
				<Button label={stay ?? "Get a new link"} onPress={onDone} />
			</SignInFrame>
		)
	}

	const inBrowser = device.kind === "browser"
	const appComesFirst = inBrowser && device.isHandheld()
	const openApp = (
		<Button
			label="Open in the Musterbell app"
			variant={appComesFirst ? "primary" : "secondary"}
			onPress={() => openURL(`musterbell://sign-in#token=${token}`)}
		/>
	)

	return (
		<SignInFrame footnote={FOOTNOTE}>
			<Text variant="heading" role="heading" aria-level={2} center>
				Sign in with your link
			</Text>
			{user && <Message kind="warning" text={`${user.name} is signed in here, and will be signed out.`} />}
			{failed}
			{appComesFirst && openApp}
			<Button
				label={inBrowser ? "Sign in on this browser" : "Sign in"}
				variant={appComesFirst ? "secondary" : "primary"}
				busy={signIn.busy}
				onPress={signIn.run}
			/>
			{inBrowser && !appComesFirst && openApp}
			<Button label={stay ?? "Sign in another way"} variant="quiet" onPress={onDone} />
		</SignInFrame>
	)
}
