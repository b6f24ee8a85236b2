import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { LibraryNotices } from './LibraryNotices';
import { INTER_LICENCE, IONICONS_LICENCE } from './licenceTexts';

const CREDITS: Record<string, Record<string, string>> = {
  'Type and icons': {
    Inter: 'By Rasmus Andersson and the Inter Project Authors. SIL Open Font License 1.1.',
    Ionicons: 'By Ionic. MIT License.',
  },
  'Medicine data': {
    ChEMBL:
      'From the European Bioinformatics Institute (EMBL-EBI, https://www.ebi.ac.uk/chembl/), for the online look-up and the identifiers in the built-in list. Creative Commons Attribution-ShareAlike 3.0: https://creativecommons.org/licenses/by-sa/3.0/',
  },
};

const LICENCES = { 'Licence of Inter': INTER_LICENCE, 'Licence of Ionicons': IONICONS_LICENCE };

export function CreditsScreen(): ReactElement {
  return (
    <Screen title="Licences and credits">
      {Object.entries(CREDITS).map(([group, credits]) => (
        <Card key={group} title={group}>
          {Object.entries(credits).map(([title, detail]) => (
            <Row bare key={title} title={title} detail={detail} />
          ))}
        </Card>
      ))}
      {Object.entries(LICENCES).map(([title, text]) => (
        <Card key={title} title={title}>
          <Text variant="detail" tone="quiet">
            {text}
          </Text>
        </Card>
      ))}
      <LibraryNotices />
    </Screen>
  );
}
