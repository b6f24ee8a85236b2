// What the strips above every screen say.
import { countOf } from '@symptom-diary/core/time';
import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useTimeZoneChanged } from '@/hooks/clock';
import { useEmailChange } from '@/hooks/profile';
import { useStage } from '@/hooks/stage';
import { dismissNotice, useSyncStatus } from '@/hooks/sync';
import { useConventionsKey } from '@/stores/conventions';
import type { SyncStatus } from '@/stores/diary';
import { useNewVersion } from '@/stores/newVersion';
import { useFailingReads } from '@/stores/reading';
import { fetchNewVersion } from '@/web/offline';
import { describeEmailChange } from '@/components/account/email/waitingChange';
import { releaseForms } from '@/components/common/form/useLeaveGuard';
import type { StripProps } from './Strip';

/** A tunnel or a lift is not worth a strip. */
const BRIEF_DROP_MS = 3000;

function useLastingOffline(): boolean {
  const isOffline = useSyncStatus(({ online, blocked }) => !online && !blocked);
  const [lasting, setLasting] = useState(false);
  useEffect(() => {
    if (!isOffline) return;
    const timer = setTimeout(() => setLasting(true), BRIEF_DROP_MS);
    return () => {
      clearTimeout(timer);
      setLasting(false);
    };
  }, [isOffline]);
  return lasting;
}

function describeSpan(minutes: number): string {
  if (minutes < 60) return countOf(Math.round(minutes), 'minute');
  const [size, unit] = minutes < 24 * 60 ? [60, 'hour'] : [24 * 60, 'day'];
  return `${minutes % size === 0 ? '' : 'about '}${countOf(Math.round(minutes / size), unit)}`;
}

function describeClock({ clockAheadMin, early }: SyncStatus): string {
  const way = clockAheadMin > 0 ? 'fast' : 'slow';
  const clock =
    clockAheadMin &&
    `This device’s clock is ${describeSpan(Math.abs(clockAheadMin))} ${way}. Check its date and time.`;
  const waiting =
    early && `${countOf(early, 'entry', 'entries')} dated in the future will be sent when that time comes.`;
  return [clock, waiting].filter(Boolean).join(' ');
}

async function reload(): Promise<void> {
  await fetchNewVersion();
  if (await releaseForms()) window.location.reload();
}

function useVersionStrip(): StripProps | false {
  const blocked = useSyncStatus((status) => status.blocked);
  const isReady = useNewVersion((version) => version.isReady);
  useEffect(() => {
    if (blocked) void fetchNewVersion();
  }, [blocked]);

  const icon = 'arrow-up-circle-outline';
  const action = Platform.OS === 'web' ? { label: 'Reload', run: reload } : undefined;
  if (blocked === 'update_required')
    return {
      icon,
      action,
      message: 'Update the app to sync. Entries are kept here and sent after the update.',
    };
  if (isReady) return { icon, action, message: 'A new version of the app is ready.' };
  return (
    !!blocked && {
      icon,
      message: 'The server needs an update. Entries are kept here and sent once it has had one.',
    }
  );
}

export function useStrips(): StripProps[] {
  useConventionsKey();
  const path = usePathname();
  const isInDiary = useStage() === 'diary';
  const trouble = useSyncStatus((status) => status.trouble);
  const conflicts = useSyncStatus((status) => status.conflicts);
  const notice = useSyncStatus((status) => status.notice);
  const clock = useSyncStatus(describeClock);
  const emailChange = useEmailChange();
  const isReadFailing = useFailingReads(({ reads }) => reads.length > 0);
  const linkTo = (to: Href, label: string): StripProps['action'] =>
    path === to ? undefined : { label, run: async () => router.navigate(to) };
  const seeLog = linkTo('/problem-log', 'See log');

  const strips: (StripProps | false)[] = [
    useLastingOffline() && {
      icon: 'cloud-offline-outline',
      message: 'Offline. Entries are saved here and sent later.',
    },
    useVersionStrip(),
    // It cannot be dismissed, or whoever borrowed the phone could hide it.
    !!emailChange &&
      isInDiary &&
      path !== '/settings/email' && {
        icon: 'mail-outline',
        message: describeEmailChange(emailChange),
        action: linkTo('/settings/email', 'Review'),
      },
    trouble === 'storage' && {
      icon: 'save-outline',
      message:
        'This device could not store or read part of your diary. If its storage is full, free some space.',
    },
    trouble === 'bug' && {
      icon: 'bug-outline',
      message: 'A fault in the app is holding up syncing. Your entries are kept here.',
      action: seeLog,
    },
    isReadFailing && {
      icon: 'alert-circle-outline',
      message: 'Part of your diary could not be read just now. The app keeps trying.',
      action: seeLog,
    },
    !!clock && { icon: 'time-outline', message: clock },
    useTimeZoneChanged() && {
      icon: 'globe-outline',
      message: 'Your time zone has changed. The app restarts into it once you leave this screen.',
    },
    // Today has a card for them.
    conflicts > 0 &&
      isInDiary &&
      !['/', '/conflicts'].includes(path) && {
        icon: 'git-compare-outline',
        message: `${countOf(conflicts, 'change')} clashed with another device.`,
        action: linkTo('/conflicts', 'Review'),
      },
    !!notice && { icon: 'information-circle-outline', message: notice, dismiss: dismissNotice },
  ];
  return strips.filter((strip) => strip !== false);
}
