import { type ReactElement, useEffect, useState } from "react"
import { ErrorBoundary } from "react-error-boundary"
import { useStore } from "zustand"
import { BrokenApp } from "../components/BrokenApp"
import { LoadingState } from "../components/ui/LoadingState"
import { useServices } from "../contexts/ServicesContext"
import { SignInLinkScreen } from "../screens/SignInLinkScreen"
import { SignInScreen } from "../screens/SignInScreen"
import type { SignedInStores } from "../stores/signedIn"
import { SignedInApp } from "./SignedInApp"

type Props = { signedIn: SignedInStores }

export function Entrance({ signedIn }: Props): ReactElement {
	return (
		<ErrorBoundary FallbackComponent={BrokenApp}>
			<WayIn signedIn={signedIn} />
		</ErrorBoundary>
	)
}

/** Chooses between a mailed link, the sign-in form and the app. */
function WayIn({ signedIn }: Props): ReactElement {
	const { device, session } = useServices()
	const restoring = useStore(session, (state) => state.restoring)
	const { key, stores } = useStore(signedIn)
	const [linkToken, setLinkToken] = useState<string>()

	useEffect(() => device.onLink((url) => setLinkToken(/#token=([\w-]+)/.exec(url)?.[1])), [device])
	// A link that was left unanswered must not hide an alert.
	useEffect(() => stores?.live.onEvent(({ name }) => name === "alert:started" && setLinkToken(undefined)), [stores])

	if (restoring) return <LoadingState />
	if (linkToken) return <SignInLinkScreen key={linkToken} token={linkToken} onDone={() => setLinkToken(undefined)} />
	return stores ? <SignedInApp key={key} stores={stores} /> : <SignInScreen />
}
