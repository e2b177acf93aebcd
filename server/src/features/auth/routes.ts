import { linkBody, linkRequestBody, loginBody } from "@musterbell/core/contract/auth"
import { publicRoute, route, type Route } from "../../http/route"
import { mailSignInLink } from "./mailSignInLink"
import { signInWithLink, signInWithPassword } from "./signIn"
import { signOut } from "./signOut"

export const authRoutes: Route[] = [
	publicRoute("POST /auth/login", ({ deps, body }) => signInWithPassword(deps, loginBody.parse(body))),
	publicRoute("POST /auth/link/request", ({ deps, body }) => mailSignInLink(deps, linkRequestBody.parse(body).email)),
	publicRoute("POST /auth/link", ({ deps, body }) => signInWithLink(deps, linkBody.parse(body).token)),
	route("POST /auth/logout", ({ deps, actor }) => signOut(deps, actor)),
]
