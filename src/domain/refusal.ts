/** A value read from what someone typed, or the reason that it cannot be. */
export type Checked<T> =
  { value: T; problem?: undefined } | { value?: undefined; problem: string };

/** An action that a rule forbids. Its message is for the user. */
export class Refusal extends Error {}

export function valueOrRefuse<T>(checked: Checked<T>): T {
  if (checked.problem !== undefined) throw new Refusal(checked.problem);
  return checked.value;
}
