import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';

const TOPICS = {
  'What is stored': [
    'Your email address, your profile, and the entries that you make: platelet counts, symptoms, fatigue and mood, treatments, doses and appointments. For each summary that you share, its dates and sections.',
    'If you sign in with Google, the id of your Google account. If you connect activity, your daily steps, active minutes and distance.',
  ],
  Where: [
    'On each device where you are signed in, and on this diary’s server, until you delete it. It is encrypted on the way between them. Whoever runs the server can reach its database.',
    'A half-filled form stays on its device, and is never sent.',
    'Signing out removes the diary from that device. Until then, anyone who uses your browser can open it. The page for deleting an account keeps nothing.',
    'Signing out other devices erases their copies the next time they connect.',
    'If your sign-in runs out, the device hides its copy until you sign in again. Reminders still ring. Anyone with the device can see part of your address and remove the copy.',
  ],
  'Who else sees anything': [
    'No other user can see your entries. There are no adverts, no tracking and no analytics. A summary goes only where you send it.',
    'The server’s mail provider sees your address, in emails that name no condition or medicine. If you look a medicine up online, the server asks ChEMBL for that name and sends nothing about you.',
  ],
  'What deletion does': [
    'It removes your account and every entry from the server at once. A standard server overwrites the last traces in about 10 minutes. In backups, and on a PostgreSQL server, they last as long as its operator keeps them.',
    'Each of your devices clears itself the next time it connects. To tell them, the server keeps a scrambled code that is tied to no name, address or entry.',
    'Files that you have shared or downloaded, and your phone’s own health app, are out of reach.',
  ],
};

export function Privacy(): ReactElement {
  return (
    <Screen title="Privacy">
      {Object.entries(TOPICS).map(([title, paragraphs]) => (
        <Card key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Card>
      ))}
      <Row
        danger
        icon="trash-outline"
        title="Delete an account"
        onPress={() => router.navigate('/delete-account')}
      />
    </Screen>
  );
}
