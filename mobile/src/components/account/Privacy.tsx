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
    'Signing out removes the diary from that device. In a browser, anyone who uses the same browser profile can open it until you do. Signing in on the page for deleting an account keeps nothing on the device.',
    'Signing out other devices erases their copies the next time they connect.',
    'If the server itself ends your sign-in, the device holds its copy out of sight, because it may be the only one, and reminders already set still ring. The first screen shows part of your address and lets anyone remove the copy. The app opens it only for a sign-in with that address.',
  ],
  'Who else sees anything': [
    'No other user can see your entries. There are no adverts, no tracking and no analytics. A summary goes only where you send it.',
    'The server’s mail provider sees your address, in emails that name no condition or medicine. If you look a medicine up online, the server asks ChEMBL for that name and sends nothing about you.',
  ],
  'What deletion does': [
    'It removes your account and every entry from the server at once. Traces in the database’s free space are overwritten within about 10 minutes on a standard server; on a PostgreSQL server, and in any backups, they last as long as its operator keeps them.',
    'Each of your devices clears itself the next time it connects, held copies too. So that it can be told to, the server keeps a scrambled form of its sign-in token, which is tied to no name, address or entry.',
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
