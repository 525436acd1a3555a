/** An error whose cause the user is told, with the interface text `errors.<code>`. */
export class UserFacingError extends Error {
  constructor(code, parameters = {}) {
    super(`${code} ${JSON.stringify(parameters)}`);
    this.name = 'UserFacingError';
    this.code = code;
    this.parameters = parameters;
  }
}
