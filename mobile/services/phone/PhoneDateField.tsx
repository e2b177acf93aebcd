import { dayjs } from "@musterbell/core/lib/dayjs"
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { type ReactElement, useEffect, useEffectEvent, useState } from "react"
import { Platform, StyleSheet } from "react-native"
import { Button } from "../../components/ui/Button"
import { useOpenSheet } from "../../components/ui/OpenSheets"
import { SelectField } from "../../components/ui/SelectField"
import { Sheet } from "../../components/ui/Sheet"
import { type DateFieldProps, wallFormats } from "../dateField"

interface PickerProps extends Pick<DateFieldProps, "label" | "mode"> {
	first: Date
	onPick: (picked: Date) => void
	onClose: () => void
}

// The picker deals in instants. In a zone with no daylight saving they stand for wall times, wherever the phone is.
const timeZoneName = "GMT"

const looks = {
	date: { icon: "calendar-outline", format: "ddd D MMM YYYY" },
	time: { icon: "time-outline", format: "h:mm A" },
} as const

export function PhoneDateField({ mode, value, onChange, ...field }: DateFieldProps): ReactElement {
	const [picking, setPicking] = useState(false)
	const text = value || dayjs().format(wallFormats[mode])
	const wall = dayjs.utc(mode === "date" ? text : `2000-01-01T${text}`)
	const Picker = Platform.OS === "android" ? SystemDialog : WheelSheet

	function handlePick(picked: Date): void {
		setPicking(false)
		onChange(dayjs.utc(picked).format(wallFormats[mode]))
	}

	const { icon, format } = looks[mode]
	return (
		<>
			<SelectField {...field} icon={icon} value={value ? wall.format(format) : null} onPress={() => setPicking(true)} />
			{picking && (
				<Picker
					label={field.label}
					mode={mode}
					first={wall.toDate()}
					onPick={handlePick}
					onClose={() => setPicking(false)}
				/>
			)}
		</>
	)
}

/** The library's own component would reset the dialog whenever the form draws again. */
function SystemDialog({ mode, first, onPick, onClose }: PickerProps): null {
	const open = useEffectEvent(() =>
		DateTimePickerAndroid.open({
			mode,
			timeZoneName,
			value: first,
			onValueChange: (_event, picked) => onPick(picked),
			onDismiss: onClose,
		}),
	)
	useOpenSheet(onClose)
	useEffect(() => {
		open()
		return () => void DateTimePickerAndroid.dismiss(mode)
	}, [mode])
	return null
}

function WheelSheet({ label, mode, first, onPick, onClose }: PickerProps): ReactElement {
	const [turnedTo, setTurnedTo] = useState(first)
	return (
		<Sheet title={label} onClose={onClose} footer={<Button label="Done" onPress={() => onPick(turnedTo)} />}>
			<DateTimePicker
				mode={mode}
				display="spinner"
				themeVariant="light"
				timeZoneName={timeZoneName}
				value={turnedTo}
				onValueChange={(_event, picked) => setTurnedTo(picked)}
				style={styles.wheels}
			/>
		</Sheet>
	)
}

const styles = StyleSheet.create({
	wheels: { alignSelf: "center" },
})
