// Jest runs only what needs React Native's modules, which Vitest cannot load.
export default {
	preset: "jest-expo",
	roots: ["<rootDir>/phone"],
	clearMocks: true,
}
