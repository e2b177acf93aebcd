import type { Tone } from "@musterbell/core/model/notice"
import type { ComponentType } from "react"
import type { StoreApi } from "zustand/vanilla"
import type { DateFieldProps } from "./dateField"
import type { PushGateway } from "./pushGateway"

export type Unsubscribe = () => void

/** What differs between a phone and a browser. Only an entry point chooses which one the app gets. */
export interface Device {
	kind: "phone" | "browser"
	tokens: TokenStore
	storage: KeyValueStorage
	sounds: Sounds
	speech: Speech
	push: PushGateway
	files: Files
	DateField: ComponentType<DateFieldProps>
	/** Whether someone could be hiding with it, in the app or in its browser. False at a desk. */
	isHandheld(): boolean
	/** A nudge under the finger. A browser gives none. */
	haptic(moment: "press" | "success"): void
	/** Calls back when the app returns to the front, and when the network returns or changes. */
	onForeground(listener: () => void): Unsubscribe
	/** Calls back with the address that opened the app, and with each that arrives later. */
	onLink(listener: (url: string) => void): Unsubscribe
}

export interface KeyValueStorage {
	getItem(key: string): Promise<string | null>
	setItem(key: string, value: string): Promise<void>
	removeItem(key: string): Promise<void>
}

export interface TokenStore {
	/** False where the next person at the device could read it, as in a browser. */
	isPrivate: boolean
	/** Null means signed out. A rejection does not: the keychain may only be locked, so ask again. */
	read(): Promise<string | null>
	write(token: string): Promise<void>
	clear(): Promise<void>
}

export interface Sounds {
	/** Resolves once the sound has ended, failed or been stopped, so that speech always follows. */
	play(tone: Tone, stop: AbortSignal): Promise<void>
	/** Hands the speaker back to other apps, after the last sound and the last word. */
	release(): Promise<void>
	/** False while the system would swallow a sound because the app is not in front. */
	canPlayNow(): boolean
	/** True while a browser holds sound back until the person taps. */
	blocked: StoreApi<boolean>
	/** Works only during a tap. */
	unblock(): void
}

export interface Speech {
	/** Resolves once the words have ended, failed or been stopped. */
	say(text: string, stop: AbortSignal): Promise<void>
}

export interface PickedFile {
	name: string
	/** In bytes, where the platform tells. */
	size: number | undefined
	appendTo(form: FormData, field: string): void
}

export interface TextFile {
	name: string
	mimeType: string
	text: string
}

export interface Files {
	/** Empty when the person backs out. */
	pickDocuments(): Promise<PickedFile[]>
	/** Null when the person backs out. */
	pickImage(): Promise<PickedFile | null>
	/** Files dropped on the window at a desk. Never fires on a phone. */
	onDrop(handler: (files: PickedFile[]) => void): Unsubscribe
	/** Opens the share sheet on a phone, and downloads in a browser. */
	save(file: TextFile): Promise<void>
	print(html: string): Promise<void>
}
