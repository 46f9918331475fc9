/** Thrown where pasted text cannot be read without a guess. `readPrescription` answers with its `reason`. */
export class Unreadable extends Error {
  constructor(reason) {
    super(`The prescription cannot be read: ${reason}`);
    this.reason = reason;
  }
}
