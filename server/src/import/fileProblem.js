import { fieldProblem } from '../../../domain/problems.js';

/** A fault of the whole file, which ends the reading. */
export class FileProblem extends Error {
  constructor(code, params) {
    super(code);
    this.entry = { row: null, column: null, ...fieldProblem(code, params) };
  }
}
