import { DefaultTheme, NavigationContainer } from "@react-navigation/native"
import type { ReactElement } from "react"
import { SheetNotices } from "../components/notices/SheetNotices"
import { TouchWatch } from "../components/notices/TouchWatch"
import { OpenSheetsProvider } from "../components/ui/OpenSheets"
import { ListsProvider } from "../contexts/ListsProvider"
import { SchoolContext } from "../contexts/SchoolContext"
import { StoresContext } from "../contexts/StoresContext"
import { theme } from "../helpers/theme"
import type { Stores } from "../stores/signedIn"
import { linking } from "./browserHistory"
import { navigationRef } from "./navigationRef"
import { RootStack } from "./RootStack"

const navigationTheme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: theme.colors.canvas } }

export function SignedInApp({ stores }: { stores: Stores }): ReactElement {
	return (
		<StoresContext value={stores}>
			<SchoolContext value={stores.user.schoolId}>
				<ListsProvider>
					<OpenSheetsProvider Dock={SheetNotices}>
						<NavigationContainer
							ref={navigationRef}
							linking={linking}
							theme={navigationTheme}
							documentTitle={{ enabled: false }}
						>
							<TouchWatch>
								<RootStack />
							</TouchWatch>
						</NavigationContainer>
					</OpenSheetsProvider>
				</ListsProvider>
			</SchoolContext>
		</StoresContext>
	)
}
