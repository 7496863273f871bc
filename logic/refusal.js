/** A change that was not made. `phrase` is the key of the message that says why. */
export class Refusal extends Error {
  constructor(phrase, cause) {
    super(phrase, {cause});
    this.phrase = phrase;
  }
}
