// Runs in the page before the app does. Each call still reaches the browser's own part.

const { play } = HTMLMediaElement.prototype
HTMLMediaElement.prototype.play = async function () {
	await play.call(this)
	window.tellTest("played", this.src.match(/([a-z]+)[^/]*$/)[1])
}

const { speak } = SpeechSynthesis.prototype
SpeechSynthesis.prototype.speak = function (utterance) {
	speak.call(this, utterance)
	window.tellTest("spoken", utterance.text)
}

window.Notification = class extends Notification {
	constructor(title, options) {
		super(title, options)
		window.tellTest("notified", { title, body: this.body, tag: this.tag })
	}
}

const { print } = window
window.print = () => {
	window.top.tellTest("printed", document.body.textContent)
	print.call(window)
}
