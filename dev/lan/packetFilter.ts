import type { Namespace } from './namespace';

export type EndFault = () => Promise<void>;

const HOOK_BY_FAMILY = { bridge: 'forward', inet: 'input' };
let tableCount = 0;

/** Drops the packets that match any of the nftables expressions in `matches`. */
export async function addDropRules(
  namespace: Namespace,
  family: keyof typeof HOOK_BY_FAMILY,
  matches: string[],
): Promise<EndFault> {
  tableCount += 1;
  const table = `${family} fault${tableCount}`;
  const statements = [
    `add table ${table}`,
    `add chain ${table} filtering { type filter hook ${HOOK_BY_FAMILY[family]} priority 0; }`,
    ...matches.map((match) => `add rule ${table} filtering ${match} drop`),
  ];
  await namespace.runCommand('nft', statements.join('; '));
  return async () => {
    await namespace.runCommand('nft', `delete table ${table}`);
  };
}
