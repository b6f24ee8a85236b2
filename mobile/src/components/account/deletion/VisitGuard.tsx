import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { DELETION_PAGE, signOut } from '@/stores/account';

/** Ends a visit once its page is left, by whatever way, and also if that happened while the sign-in was under way. */
export function VisitGuard(): null {
  const hasLeft = usePathname() !== DELETION_PAGE;
  useEffect(() => {
    if (hasLeft) void signOut();
  }, [hasLeft]);
  return null;
}
