// Expo compiles this file alone, so what it imports needs a loader.
import "tsx/cjs"
import { appConfig } from "../mobile/app.config"

export default appConfig("../mobile/assets")
