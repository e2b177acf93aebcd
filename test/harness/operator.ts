import { execFile } from "node:child_process"
import { fileURLToPath } from "node:url"

const builtCommand = fileURLToPath(new URL("../../server/dist/operator.js", import.meta.url))

/** The built command, as `npm run operator` runs it. No exit code throws. */
export function runOperator(settings: Record<string, string>, command: string, options: Record<string, string> = {}) {
	const words = [...command.split(" "), ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value])]
	return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) => {
		execFile(
			process.execPath,
			[builtCommand, ...words],
			{ env: { ...process.env, ...settings } },
			(error, stdout, stderr) => resolve({ code: Number(error?.code ?? 0), stdout, stderr }),
		)
	})
}
