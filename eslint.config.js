import expo from "eslint-config-expo/flat.js"
import { defineConfig, globalIgnores } from "eslint/config"
import typescript from "typescript-eslint"

const tooling = ["dev", "test", "bench"]

const workspaces = (...names) => ({
	regex: `^(@musterbell/|(\\.\\./)+)(${names.join("|")})(/|$)`,
	message: "Imports run one way: dev, test, bench → server, mobile → core.",
})
const forbidImports = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] })

export default defineConfig(
	globalIgnores(["**/dist/", "**/.expo/", "**/test-results/", "**/*.scratch.*", "mobile/ios/", "mobile/android/"]),
	typescript.configs.recommended,
	{
		files: ["mobile/**"],
		extends: [expo],
		rules: {
			...forbidImports(workspaces("server", ...tooling)),
			"no-restricted-globals": ["error", { name: "__DEV__", message: "Only an entry point chooses parts." }],
			// TypeScript checks these, and far sooner.
			"import/namespace": "off",
			"import/no-unresolved": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
		},
	},
	{
		rules: {
			eqeqeq: ["error", "smart"],
			"max-lines": ["error", 250],
			"@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
		},
	},
	{
		files: ["{core,server,mobile,dev}/**/*.{ts,tsx}"],
		rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
	},
	{
		files: ["server/**/*.ts"],
		languageOptions: { parserOptions: { projectService: true } },
		rules: {
			...forbidImports(workspaces("mobile", ...tooling)),
			// A query that nobody awaits never runs.
			"@typescript-eslint/no-floating-promises": ["error", { checkThenables: true }],
		},
	},
	{
		files: ["core/**"],
		rules: {
			...forbidImports(workspaces("server", "mobile", ...tooling), {
				regex: "^(?!\\.|zod$|dayjs(/|$))",
				message: "core is pure: no I/O and no React.",
			}),
			"no-restricted-syntax": [
				"error",
				{
					selector: [
						"MemberExpression[object.name='Date'][property.name='now']",
						"MemberExpression[object.name='Math'][property.name='random']",
						":matches(NewExpression, CallExpression)[callee.name=/^(Date|dayjs)$/][arguments.length=0]",
					].join(),
					message: "core has no clock and no chance. Take the value as an argument.",
				},
			],
		},
	},
	{ files: ["test/**", "bench/**"], rules: { "@typescript-eslint/no-explicit-any": "off" } },
)
