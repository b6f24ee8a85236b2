// What a medical card says. The screen, the sheet and the wallet card show this and nothing else.
import { MAY_BE_PARTIAL } from '../export/rows';
import { diagnosisDate, formatCount, PLATELET_UNIT, type Contact } from '../records';
import { dayOf, describeAge, describeDaysSince, formatDay, formatPartialDate } from '../time';
import { medicineLines } from './medicines';
import { phoneNumbersIn } from './phones';
import type { CardFact, CardLine, CardRequest, MedicalCard } from './types';

function countLines({ latestCount, today }: CardRequest): CardLine[] {
  if (!latestCount) return [];
  const day = dayOf(latestCount.takenAt);
  return [
    {
      lead: `${formatCount(latestCount)} ${PLATELET_UNIT}`,
      detail: `on ${formatDay(day)}`,
      ago: describeDaysSince(day, today),
    },
  ];
}

function contactLines({ name, phone }: Contact = {}): CardLine[] {
  return name || phone ? [{ lead: name, detail: phone, numbers: phoneNumbersIn(phone ?? '') }] : [];
}

function asTyped(text: string | undefined): CardLine[] {
  return text ? [{ detail: text }] : [];
}

function factsOf(request: CardRequest): CardFact[] {
  const { profile, splenectomy } = request;
  const facts: CardFact[] = [
    { topic: 'count', label: 'Latest platelet count', lines: countLines(request) },
    {
      topic: 'splenectomy',
      label: 'Splenectomy',
      lines: splenectomy ? [{ lead: 'Spleen removed', detail: formatPartialDate(splenectomy.date) }] : [],
    },
    { topic: 'allergies', label: 'Allergies', lines: asTyped(profile.allergies) },
    { topic: 'medicines', label: 'Current medicines', lines: medicineLines(request) },
    { topic: 'otherConditions', label: 'Other conditions', lines: asTyped(profile.otherConditions) },
    { topic: 'instructions', label: 'Care team’s instructions', lines: asTyped(profile.careInstructions) },
    { topic: 'careTeam', label: 'Care team', lines: contactLines(profile.careTeam) },
    { topic: 'emergencyContact', label: 'Emergency contact', lines: contactLines(profile.emergencyContact) },
  ];
  return facts.filter(({ lines }) => lines.length > 0);
}

export function buildCard(request: CardRequest): MedicalCard {
  const { profile, today, caveat } = request;
  const { displayName, birthDate } = profile;
  const diagnosed = diagnosisDate(profile);
  return {
    name: displayName,
    age: birthDate && `Age ${describeAge(birthDate, today)}, born ${formatDay(birthDate)}`,
    condition: 'Immune thrombocytopenia (ITP)',
    about: `A bleeding disorder${diagnosed ? `, diagnosed in ${formatPartialDate(diagnosed)}` : ''}`,
    facts: factsOf(request),
    madeOn: formatDay(today),
    provenance: 'Entered by the patient or a carer, not checked by a clinician.',
    caveat: caveat && `${MAY_BE_PARTIAL}. ${caveat}`,
    fileName: `medical-card-${today}`,
  };
}
