import { diagnosisDate, PLATELET_UNIT } from '@symptom-diary/core/records';
import { formatPartialDate } from '@symptom-diary/core/time';
import type { ReactElement } from 'react';
import { APP_VERSION } from '@/constants/version';
import { NO_ADVICE_NOTICE } from '@/constants/wording';
import { linkTo } from '@/hooks/navigation';
import { useProfile } from '@/hooks/profile';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { ActivitySettings } from '@/components/trends/activity/ActivitySettings';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Segmented } from '@/components/common/Segmented';
import { showFailure } from '@/components/common/toast';
import { MedicalCardRow } from '@/components/share/card/MedicalCardRow';
import { DataExport } from '@/components/share/DataExport';
import { HomeScreenRow } from '@/components/sync/HomeScreen';
import { HeldSettings } from '@/components/account/held/HeldSettings';
import { ReminderSettings } from '@/components/treatments/reminders/ReminderSettings';
import { askToSignOut } from '@/components/account/askToSignOut';
import { askToSignOutOthers } from '@/components/account/askToSignOutOthers';

const APPEARANCES = { dark: 'Dark', light: 'Light', system: 'System' } as const;

export function SettingsScreen(): ReactElement {
  const profile = useProfile();
  const { displayName, plateletReference, email, emailChange } = profile;
  const diagnosed = diagnosisDate(profile);
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (
    <Screen variant="tab" title="Settings">
      <HeldSettings />
      <Section label="Profile">
        <Row
          icon="person-outline"
          title={displayName ?? 'Your profile'}
          detail={
            diagnosed
              ? `Diagnosed in ${formatPartialDate(diagnosed)}`
              : 'Name, diagnosis, allergies and contacts'
          }
          onPress={linkTo('/settings/profile')}
        />
        <Row
          icon="analytics-outline"
          title="Reference value"
          detail={`${plateletReference} ${PLATELET_UNIT}`}
          onPress={linkTo('/settings/profile')}
        />
        <MedicalCardRow />
      </Section>
      <Section label="Appearance">
        <Segmented
          label="Appearance"
          options={APPEARANCES}
          value={appearance}
          onChange={(chosen) => void setPreferences({ appearance: chosen }).catch(showFailure)}
        />
      </Section>
      <Section label="Reminders">
        <ReminderSettings />
      </Section>
      <Section label="Activity">
        <ActivitySettings />
      </Section>
      <Section label="Your data">
        <HomeScreenRow />
        <Row
          icon="share-outline"
          title="Share summary"
          detail="A PDF and CSV for a clinic visit"
          onPress={linkTo('/share')}
        />
        <Row
          icon="time-outline"
          title="Bring in your history"
          detail="Import counts or an export, and add past treatments"
          onPress={linkTo('/history')}
        />
        <DataExport />
      </Section>
      <Section label="About">
        <Notice tone="quiet" message={NO_ADVICE_NOTICE} />
        <Row icon="lock-closed-outline" title="Privacy" onPress={linkTo('/privacy')} />
        <Row icon="ribbon-outline" title="Licences and credits" onPress={linkTo('/settings/credits')} />
        <Row
          icon="bug-outline"
          title="Problem log"
          detail={`App version ${APP_VERSION}`}
          onPress={linkTo('/problem-log')}
        />
      </Section>
      <Section label="Account">
        <Row
          icon="mail-outline"
          title="Change email address"
          detail={
            emailChange
              ? `Waiting to change to ${emailChange.email}`
              : 'Keep your diary when your mailbox changes'
          }
          onPress={linkTo('/settings/email')}
        />
        <Row
          icon="phone-portrait-outline"
          title="Sign out other devices"
          detail="For a phone that is lost or given away"
          onPress={() => void askToSignOutOthers()}
        />
        <Row icon="log-out-outline" title="Sign out" detail={email} onPress={() => void askToSignOut()} />
      </Section>
      <Section label="Deletion" tone="danger">
        <Row
          danger
          icon="trash-outline"
          title="Delete my data"
          detail="Your account and every entry in it"
          onPress={linkTo('/settings/delete')}
        />
      </Section>
    </Screen>
  );
}
