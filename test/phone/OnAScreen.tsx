import { OpenSheetsProvider } from "@musterbell/mobile/components/ui/OpenSheets"
import { NavigationContainer } from "@react-navigation/native"
import type { ReactNode } from "react"
import { SafeAreaInsetsContext } from "react-native-safe-area-context"

/** What a component needs around it to open a sheet. */
export function OnAScreen({ children }: { children: ReactNode }) {
	return (
		<SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
			<OpenSheetsProvider Dock={() => null}>
				<NavigationContainer>{children}</NavigationContainer>
			</OpenSheetsProvider>
		</SafeAreaInsetsContext>
	)
}
