import { MEDICATIONS, planForm, planName, searchMedications } from '../../src';

const found = (query) => searchMedications(query).map(({ medication }) => medication.code);

test('the list has 45 medicines, each with a code made of its name and form, and no amounts', () => {
  expect(new Set(MEDICATIONS.map(({ code }) => code)).size).toBe(45);
  for (const { code, name, form, chemblId, ...rest } of MEDICATIONS) {
    expect(code).toBe(`${name.toLowerCase().replace(/\W+/g, '-')}-${form}`);
    expect(Object.keys(rest)).toEqual(['otherNames', 'drugClass', 'defaultUnit', 'defaultRoute']);
  }
});

test.each([
  ['eltrombopag', 'eltrombopag-oral'],
  ['  ELTROM ', 'eltrombopag-oral'],
  ['Révolade', 'eltrombopag-oral'],
  ['cyclosporine', 'ciclosporin-oral'],
  ['solumedrol', 'methylprednisolone-infusion'],
  ['anti d', 'anti-d-immunoglobulin-infusion'],
  ['ivig', 'intravenous-immunoglobulin-infusion'],
  ['mofetil', 'mycophenolate-mofetil-oral'],
  ['ritoximab', 'rituximab-infusion'],
  ['rituxmab', 'rituximab-infusion'],
  ['rittuximab', 'rituximab-infusion'],
  ['rituixmab', 'rituximab-infusion'],
])('"%s" finds %s first', (query, code) => expect(found(query)[0]).toBe(code));

test('a match on a brand shows the generic name with that brand', () => {
  expect(searchMedications('npl')).toMatchObject([
    { medication: { name: 'Romiplostim' }, matchedName: 'Nplate' },
  ]);
  expect(searchMedications('romipl')[0].matchedName).toBeUndefined();
});

test('a name typed correctly does not bring up its look-alike', () => {
  expect(found('prednison')).toEqual(['prednisone-oral']);
});

test('two slips, or text in another script, find nothing; no text lists everything', () => {
  expect([found('ritoximob'), found('艾曲泊帕'), found('.*x')]).toEqual([[], [], []]);
  expect(found(' ')).toHaveLength(45);
});

test('a plan takes its name and form from the list, or from what was typed', () => {
  const plans: any = [
    { medicationCode: 'romiplostim-injection' },
    { customName: 'Trial drug', form: 'infusion' },
    { customName: 'Other' },
  ];
  expect(plans.map((plan) => `${planName(plan)} ${planForm(plan)}`)).toEqual([
    'Romiplostim injection',
    'Trial drug infusion',
    'Other oral',
  ]);
});

test.each([
  ['Promacta 50mg', 'Promacta'],
  ['promacta50mg', 'Promacta'],
  ['12,5 MG Revolade film-coated tablets', 'Revolade'],
  ['prednisolone tablets', 'prednisolone'],
  ['prednisolone 5 m', 'prednisolone'],
  ['prednisone tabl', 'prednisone'],
  ['Nplate 250 µg injection', 'Nplate'],
  ['IVIG 1 g/kg', 'IVIG'],
  ['vitamin D3 800 IU capsule', 'vitamin D3'],
  ['ritoximab 375 mg/m2', 'rituximab'],
  ['iron infusion 500 mg', 'iron infusion'],
])('"%s" finds what "%s" does', (query, name) => {
  expect(found(name)).not.toEqual([]);
  expect(searchMedications(query)).toEqual(searchMedications(name));
});

test('a form puts its own entry first, and a strength alone finds nothing', () => {
  expect(found('dexamethasone IV')).toEqual(['dexamethasone-infusion', 'dexamethasone-oral']);
  expect(found('dexamethasone 4mg tablets')).toEqual(['dexamethasone-oral', 'dexamethasone-infusion']);
  expect(found('50 mg')).toEqual([]);
});

test('every listed name still finds its medicine, with or without a strength', () => {
  for (const { code, name, otherNames } of MEDICATIONS)
    for (const typed of [name, ...otherNames]) {
      expect(found(typed)).toContain(code);
      expect(found(`${typed} 50mg`)).toContain(code);
    }
});
