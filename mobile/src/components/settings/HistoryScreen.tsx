import type { Collection } from '@symptom-diary/core/records';
import { ALL_DAYS } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { linkTo } from '@/hooks/navigation';
import { useRecordsOfEach } from '@/hooks/records';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';

/** Every way of bringing in what happened before the diary. */
export function HistoryScreen(): ReactElement {
  const held = useRecordsOfEach(['platelets', 'pastTreatments', 'events'], ALL_DAYS);

  function soFar(collection: Collection): string | undefined {
    const count = held?.[collection]?.length;
    return count ? `${count} so far` : undefined;
  }

  return (
    <Screen title="Your history">
      <Text tone="quiet">
        Add as much as you have, in any order. You can come back to this from Settings.
      </Text>
      <Section label="Platelet counts">
        <Row
          icon="download-outline"
          title="Import counts"
          detail="From a spreadsheet, a CSV file or pasted rows"
          onPress={linkTo('/import/counts')}
        />
        <Row
          icon="keypad-outline"
          title="Type old counts"
          detail="One after another, from letters or reports"
          aside={soFar('platelets')}
          onPress={linkTo('/log/platelets?for=history')}
        />
      </Section>
      <Section label="Your story">
        <Row
          icon="medkit-outline"
          title="Past treatments"
          detail="What was tried, roughly when, and why it stopped"
          aside={soFar('pastTreatments')}
          onPress={linkTo('/treatments/past')}
        />
        <Row
          kind="events"
          title="Events"
          detail="A splenectomy, hospital stays, infections, vaccinations"
          aside={soFar('events')}
          onPress={linkTo('/log/event?for=history')}
        />
        <Row
          icon="person-outline"
          title="About you"
          detail="Date of birth, allergies, other conditions and contacts"
          onPress={linkTo('/settings/profile')}
        />
      </Section>
      <Section label="From another account or server">
        <Row
          icon="download-outline"
          title="Import a full export"
          detail="A whole diary, from this app’s JSON file"
          onPress={linkTo('/import/diary')}
        />
      </Section>
    </Screen>
  );
}
