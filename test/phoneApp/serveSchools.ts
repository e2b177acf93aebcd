// A process of its own, since Jest's React Native cannot load the server. It lasts as long as its parent listens.
import { ok } from "../harness/client"
import { formWith, picture } from "../harness/uploads"
import { startWorld } from "../harness/world"

const world = await startWorld()
const schools = await Promise.all(Array.from({ length: 4 }, () => world.school()))
for (const { id, floor, admin } of schools) {
	await ok(admin.put(`/schools/${id}/floors/${floor.id}/plan`, formWith("plan", { "plan.png": picture })))
}
process.send!({ url: world.url, schools })
process.once("disconnect", world.close)
