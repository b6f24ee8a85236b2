import * as z from 'zod/mini';
import type { LookupHit } from '@symptom-diary/core/api';
import { field } from '@symptom-diary/core/records';

/** For both tries together, inside the 15 seconds after which the app gives up. */
const TIMEOUT_MS = 12_000;
/** A server error later than this leaves too little time for a second try. */
const QUICK_FAILURE_MS = 3000;
const MOLECULES_ASKED = 50;
const MOST_HITS = 20;
const MOST_OTHER_NAMES = 8;

const moleculeSchema = z.object({
  molecule_chembl_id: z.string(),
  pref_name: z.nullish(z.string()),
  max_phase: z.nullish(z.union([z.string(), z.number()])),
  molecule_hierarchy: z.nullish(z.object({ parent_chembl_id: z.nullish(z.string()) })),
  molecule_synonyms: z.nullish(
    z.array(z.object({ molecule_synonym: z.nullish(z.string()), syn_type: z.nullish(z.string()) })),
  ),
});
const answerSchema = z.object({ molecules: z.array(moleculeSchema) });

type Molecule = z.output<typeof moleculeSchema>;

/** ChEMBL writes most names in capitals. */
function readable(name: string): string {
  const trimmed = name.trim();
  return trimmed === trimmed.toUpperCase() ? trimmed.charAt(0) + trimmed.slice(1).toLowerCase() : trimmed;
}

function isUsable(name: string | null | undefined): name is string {
  return !!name?.trim() && name.length <= field.TEXT_LIMIT;
}

function brandsOf({ molecule_synonyms: synonyms }: Molecule): (string | null | undefined)[] {
  return (synonyms ?? [])
    .filter((each) => each.syn_type === 'TRADE_NAME')
    .map((each) => each.molecule_synonym);
}

/** Salts are separate hits that share a parent. */
function groupByParent(molecules: Molecule[]): Map<string, Molecule[]> {
  const families = new Map<string, Molecule[]>();
  for (const molecule of molecules.filter((each) => isUsable(each.pref_name))) {
    const parentId = molecule.molecule_hierarchy?.parent_chembl_id ?? molecule.molecule_chembl_id;
    const family = families.get(parentId) ?? [];
    families.set(
      parentId,
      molecule.molecule_chembl_id === parentId ? [molecule, ...family] : [...family, molecule],
    );
  }
  return families;
}

interface RankedHit {
  hit: LookupHit;
  /** 2 if its own name is the one sought, 1 if another of its names is. */
  exactness: number;
  /** 4 means approved. */
  phase: number;
}

function rank(chemblId: string, family: Molecule[], sought: string): RankedHit {
  const names = new Map<string, string>();
  for (const name of [...family.map((each) => each.pref_name), ...family.flatMap(brandsOf)].filter(
    isUsable,
  )) {
    const key = name.trim().toLowerCase();
    if (!names.has(key)) names.set(key, readable(name));
  }
  const [name = '', ...others] = names.values();
  const isSought = (each: string): boolean => each.toLowerCase() === sought;
  const otherNames = others.sort((a, b) => +isSought(b) - +isSought(a)).slice(0, MOST_OTHER_NAMES);
  return {
    hit: { name, otherNames, chemblId },
    exactness: isSought(name) ? 2 : +names.has(sought),
    phase: Math.max(...family.map((each) => Number(each.max_phase) || 0)),
  };
}

/** Exact matches first, then approved medicines; otherwise in ChEMBL's order. */
function toHits(answer: unknown, text: string): LookupHit[] {
  return [...groupByParent(answerSchema.parse(answer).molecules)]
    .map(([parentId, family]) => rank(parentId, family, text.toLowerCase()))
    .sort((a, b) => b.exactness - a.exactness || b.phase - a.phase)
    .slice(0, MOST_HITS)
    .map(({ hit }) => hit);
}

async function fetchWithOneRetry(url: URL): Promise<Response> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const started = performance.now();
  const response = await fetch(url, { signal });
  if (response.status < 500 || performance.now() - started > QUICK_FAILURE_MS) return response;
  await response.body?.cancel();
  return fetch(url, { signal });
}

/** Sends ChEMBL the text and nothing about who asked. */
export async function searchChembl(baseUrl: string, text: string): Promise<LookupHit[]> {
  const url = new URL(`${baseUrl.replace(/\/+$/, '')}/molecule/search.json`);
  url.search = new URLSearchParams({ q: text, limit: String(MOLECULES_ASKED) }).toString();
  const response = await fetchWithOneRetry(url);
  const body = await response.text();
  if (!response.ok) throw Object.assign(new Error('ChEMBL refused.'), { code: `HTTP_${response.status}` });
  return toHits(JSON.parse(body), text);
}
