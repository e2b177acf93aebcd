import { planLimits } from "@musterbell/core/contract/plans"
import { useEffect, useState, type ReactElement } from "react"
import { NotLoaded } from "../../components/office/NotLoaded"
import { PlanEditor } from "../../components/planEditor/PlanEditor"
import { SetupPage } from "../../components/setup/SetupPage"
import { ConfirmSheet } from "../../components/ui/ConfirmSheet"
import { BlankSlate } from "../../components/ui/BlankSlate"
import { IconButton } from "../../components/ui/IconButton"
import { LoadingState } from "../../components/ui/LoadingState"
import { Message } from "../../components/ui/Message"
import { useServices } from "../../contexts/ServicesContext"
import { useAction } from "../../hooks/useAction"
import { useDirectory } from "../../hooks/useDirectory"
import { useDroppedFiles } from "../../hooks/useDroppedFiles"
import { useSetupChange } from "../../hooks/useSetupChange"
import type { PickedFile } from "../../services/device"
import { formWith, UPLOAD_TIMEOUT } from "../../services/upload"
import type { ScreenProps } from "../../types/navigation"

export function PlanEditorScreen({ navigation, route }: ScreenProps<"PlanEditor">): ReactElement {
	const { floorId } = route.params
	const { device } = useServices()
	const change = useSetupChange()
	const directory = useDirectory()
	const floor = directory?.floors.find(({ id }) => id === floorId)
	const [replacement, setReplacement] = useState<PickedFile | null>(null)
	useDroppedFiles(([picture]) => handlePicture(picture))
	// On an iPhone, a drag to the right would otherwise go back a screen.
	useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation])

	const upload = useAction(async (picture: PickedFile) => {
		setReplacement(null)
		const form = formWith("plan", [picture], planLimits.uploadMegabytes)
		await change((api, school) => api.put(`${school}/floors/${floorId}/plan`, form, { timeout: UPLOAD_TIMEOUT }))
	})

	function handlePicture(picture: PickedFile | null | undefined): void {
		if (!picture || upload.busy) return
		if (floor?.planImageUrl) setReplacement(picture)
		else void upload.run(picture)
	}

	async function handlePick(): Promise<void> {
		handlePicture(await device.files.pickImage())
	}

	function renderBody(): ReactElement {
		if (upload.busy) return <LoadingState label="Uploading the picture…" />
		if (!directory) return <NotLoaded />
		if (!floor) return <BlankSlate icon="layers-outline" title="This floor has been deleted" />
		if (floor.planImageUrl) return <PlanEditor key={floor.planImageUrl} floor={floor} rooms={directory.rooms} />
		return (
			<BlankSlate
				icon="map-outline"
				title="Add a picture of this floor"
				message="A scan or a photo of the fire-exit map will do, as JPEG, PNG or WebP. Then draw the rooms over it."
				action={{ label: "Choose a picture", icon: "image-outline", onPress: handlePick }}
			/>
		)
	}

	return (
		<SetupPage
			title="Floor plan"
			subtitle={floor?.label}
			scroll={!floor?.planImageUrl}
			right={
				!!floor?.planImageUrl && (
					<IconButton outlined icon="image-outline" label="Replace the picture" onPress={handlePick} />
				)
			}
			strips={!!upload.error && <Message strip kind="error" text={upload.error} />}
		>
			{renderBody()}
			{replacement && (
				<ConfirmSheet
					title="Replace the picture?"
					message={`${replacement.name} takes its place. The rooms that you have drawn are kept, so check that they still line up.`}
					confirmLabel="Replace"
					onConfirm={() => upload.run(replacement)}
					onClose={() => setReplacement(null)}
				/>
			)}
		</SetupPage>
	)
}
