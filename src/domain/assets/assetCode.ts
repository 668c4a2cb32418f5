import { clipText } from '../input/text';
import type { Asset } from '../records/asset';
import type { Checked } from '../refusal';
import { fleetKeys, type FleetIndex } from './fleetIndex';

export const LONGEST_CODE = 2000;

function endOfUrl(code: string): string | undefined {
  if (!/^([a-z][\w+.-]*:\/\/|[\w-]+(\.[\w-]+)+\/)/i.test(code))
    return undefined;
  const end = code.split(/[/=#]/).filter(Boolean).pop() ?? '';
  try {
    return decodeURIComponent(end);
  } catch {
    return end;
  }
}

function assetsCalled(index: FleetIndex, name: string): Asset[] {
  const lower = name.toLowerCase();
  const { bare } = fleetKeys(name);
  const exact = index.filter(
    ({ asset }) =>
      asset.id === name || asset.fleetNo.trim().toLowerCase() === lower,
  );
  const found = exact.length
    ? exact
    : index.filter(
        each =>
          (bare && each.bare === bare) || each.asset.id.toLowerCase() === lower,
      );
  return found.map(each => each.asset);
}

/** A code is an asset's id, its fleet number, or a URL that ends in one. */
export function readAssetCode(
  index: FleetIndex,
  typed: string,
): Checked<Asset> {
  const code = typed.trim();
  if (!code) return { problem: 'Enter the code on the machine’s label.' };
  if (code.length > LONGEST_CODE) {
    return { problem: 'That is too long to be a machine’s code.' };
  }

  const names = [code, endOfUrl(code.replace(/[?#].*/, '')), endOfUrl(code)];
  const [asset, ...others] = new Set(
    names.flatMap(name => (name ? assetsCalled(index, name) : [])),
  );
  const shown = `“${clipText(code, 60)}”`;
  if (!asset) {
    return { problem: `No machine on this phone has the code ${shown}.` };
  }
  if (others.length) {
    const fleetNos = [asset, ...others].map(each => each.fleetNo).join(', ');
    return {
      problem: `${shown} fits more than one machine: ${clipText(fleetNos, 120)}. Choose yours from the list.`,
    };
  }
  return { value: asset };
}
