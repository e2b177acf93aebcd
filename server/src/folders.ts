import { fileURLToPath } from "node:url"

// This file is as deep in src/ as the bundles are in dist/, so these hold for both.
export const migrationsFolder = fileURLToPath(new URL("../migrations", import.meta.url))
export const consoleFolder = fileURLToPath(new URL("../../mobile/dist", import.meta.url))
