/** The answer, or `otherwise` if it fails or is late. */
export function within<Answer>(ms: number, answer: Promise<Answer>, otherwise: Answer): Promise<Answer> {
	return new Promise((resolve) => {
		const timer = setTimeout(() => resolve(otherwise), ms)
		void answer.then(resolve, () => resolve(otherwise)).finally(() => clearTimeout(timer))
	})
}
