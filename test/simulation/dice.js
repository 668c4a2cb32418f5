/** Small choices, drawn from one number that fast-check generated. */
export function diceOf(seed) {
  let state = seed;
  const fraction = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  const below = limit => Math.floor(fraction() * limit);
  return {
    below,
    chance: odds => fraction() < odds,
    pick: options => options[below(options.length)],
  };
}
