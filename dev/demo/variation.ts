import { createHash } from 'node:crypto';

/** A number from 0 up to 1 that depends only on `key`, so every run agrees. */
export const chance = (...key: (string | number)[]): number =>
  createHash('sha1').update(key.join('/')).digest().readUInt32BE() / 2 ** 32;

export const oneOf = <T>(
  choices: readonly T[],
  ...key: (string | number)[]
): T => choices[Math.floor(chance(...key) * choices.length)]!;

export const toTenths = (value: number): number => Math.round(value * 10) / 10;
