export default {
	projects: ["ios", "android"].map((platform) => ({
		displayName: platform,
		preset: `jest-expo/${platform}`,
		rootDir: import.meta.dirname,
		transform: {
			"\\.[jt]sx?$": ["babel-jest", { presets: ["expo"], caller: { name: "metro", bundler: "jest", platform } }],
		},
		setupFiles: ["<rootDir>/nativeMocks.ts"],
	})),
	testTimeout: 240_000,
	// The app never stops trying to reach its server.
	forceExit: true,
}
